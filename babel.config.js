module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin turns its one large import into an import for each component in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
