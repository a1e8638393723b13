// A zone west of UTC with daylight saving exposes date code that assumes UTC or 24-hour days.
process.env.TZ = 'America/New_York';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  // Metro bundles this source. The worklets of the CommonJS build fail once fake timers advance.
  '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
};

/** Babel must compile these: the bottom sheet contains worklets, and the rest are ES modules. */
const COMPILED_PACKAGES =
  '@gorhom|pbf|htmlparser2|entities|domhandler|domutils|domelementtype|dom-serializer';

/** Tests of code that branches on `Platform.OS` run under both presets, and all others once. */
const CROSS_PLATFORM_TESTS = [
  '<rootDir>/test/{acceptance,platform}/**/*.test.tsx',
  '<rootDir>/src/services/**/*.test.ts',
];

function createPlatformProject(platform, testMatch) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-platform.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${COMPILED_PACKAGES}|`),
    ),
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
      transformIgnorePatterns: [`/node_modules/(?!(${COMPILED_PACKAGES})/)`],
      moduleNameMapper,
    },
    createPlatformProject('ios', [...CROSS_PLATFORM_TESTS, '<rootDir>/{src,test}/**/*.test.tsx']),
    createPlatformProject('android', CROSS_PLATFORM_TESTS),
  ],
};
