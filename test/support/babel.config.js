module.exports = {
  extends: '../../babel.config.js',
  overrides: [
    {
      // Evaluates each import of the app at its first use, as Metro's inline requires do.
      test: '../../src',
      exclude: /\.test\.tsx?$/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
