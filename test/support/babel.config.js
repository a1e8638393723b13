module.exports = {
  extends: '../../babel.config.js',
  overrides: [
    {
      // Evaluates each import of the app at its first use, as Metro's inline requires do.
      test: '../../src',
      exclude: /\.test\.tsx?$/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
    {
      // Under Jest these packages run on the JavaScript thread, so their worklets stay plain functions.
      test: /node_modules[\\/]react-native-(reanimated|worklets)[\\/]/,
      presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    },
  ],
};
