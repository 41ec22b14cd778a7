/** A Babel plugin. Metro compiles `import()` for the app; Jest's CommonJS loader needs it done too. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [source] = call.node.arguments;
      // As in Metro, a module that is not an ES module (a JSON file) becomes the default export.
      call.replaceWith(template.expression.ast`
        Promise.resolve()
          .then(() => require(${source}))
          .then((loaded) => (loaded.__esModule ? loaded : { default: loaded }))`);
    },
  },
});
