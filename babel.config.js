module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Keeps the Paper components that the app does not use out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
    // Metro handles import() itself, and Jest does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
