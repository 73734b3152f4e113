module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    env: {
      // Rewrites Paper imports so that only the components in use are bundled.
      production: { plugins: ['react-native-paper/babel'] },
      // Jest runs modules as CommonJS, where import() does not exist.
      test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
  };
};
