/** A Babel plugin. Metro compiles `import()` for the app; Jest's CommonJS loader needs it done too. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [source] = call.node.arguments;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${source}))`);
    },
  },
});
