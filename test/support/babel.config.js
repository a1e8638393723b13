/** Evaluates each import at its first use, as Metro's inline requires do. */
const lazyImports = () => true;

module.exports = {
  extends: '../../babel.config.js',
  inputSourceMap: false,
  overrides: [
    {
      test: ['../../src', '../../node_modules/@gorhom'],
      exclude: /\.test\.tsx?$/,
      presets: [['babel-preset-expo', { lazyImports }]],
    },
    {
      // Under Jest these packages run on the JavaScript thread, so their worklets stay plain functions.
      test: [
        '../../node_modules/react-native-reanimated',
        '../../node_modules/react-native-worklets',
      ],
      presets: [['babel-preset-expo', { lazyImports, worklets: false, reanimated: false }]],
    },
  ],
};
