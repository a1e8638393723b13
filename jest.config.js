// A zone west of UTC with daylight saving exposes date code that assumes UTC or 24-hour days.
process.env.TZ = 'America/New_York';
// Workers inherit this. Babel and React allocate many short-lived objects, which a larger young
// generation collects far less often.
process.env.NODE_OPTIONS = `--max-semi-space-size=128 ${process.env.NODE_OPTIONS ?? ''}`;

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  // Metro bundles this source. The worklets of the CommonJS build fail once fake timers advance.
  '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
};

/** Babel must compile these: the bottom sheet contains worklets, and the rest are ES modules. */
const COMPILED_PACKAGES =
  '@gorhom|pbf|htmlparser2|entities|domhandler|domutils|domelementtype|dom-serializer';

/** These files are already CommonJS, although the presets would compile them. */
const PRECOMPILED_PATTERNS = [
  '/node_modules/expo-router/(build|vendor)/.+\\.js$',
  '/node_modules/.+/lib/commonjs/.+\\.js$',
];

/** Reading a global is slow in Jest's `vm` context, so each module receives these as parameters. */
const sandboxInjectedGlobals = [
  'Array',
  'Error',
  'Math',
  'Number',
  'Object',
  'String',
  'Uint8Array',
];

/** Tests of code that branches on `Platform.OS` run under both presets, and all others once. */
const CROSS_PLATFORM_TESTS = [
  '<rootDir>/test/{acceptance,platform}/**/*.test.tsx',
  '<rootDir>/src/services/**/*.test.ts',
];

function createCommonOptions(platform) {
  return {
    transform: {
      '\\.[jt]sx?$': [require.resolve('./test/support/babel-transformer.js'), { platform }],
    },
    moduleNameMapper,
    sandboxInjectedGlobals,
  };
}

function createPlatformProject(platform, testMatch) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...createCommonOptions(platform),
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch,
    // The mocks of native components would otherwise retain the props of every rendered tree.
    clearMocks: true,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-platform.ts'],
    transformIgnorePatterns: [
      ...transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${COMPILED_PACKAGES}|`),
      ),
      ...PRECOMPILED_PATTERNS,
    ],
  };
}

module.exports = {
  filter: require.resolve('./test/support/filter-batched-tests.js'),
  // Each worker loads and optimizes Babel again, and the iOS batch takes as long as all the rest.
  maxWorkers: 2,
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...createCommonOptions('ios'),
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
      transformIgnorePatterns: [`/node_modules/(?!(${COMPILED_PACKAGES})/)`],
    },
    createPlatformProject('ios', [
      ...CROSS_PLATFORM_TESTS,
      '<rootDir>/{src,test}/**/*.test.tsx',
      '!**/android-batch.test.tsx',
    ]),
    createPlatformProject('android', CROSS_PLATFORM_TESTS),
  ],
};
