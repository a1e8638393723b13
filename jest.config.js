// A zone west of UTC with daylight saving exposes date code that assumes UTC or 24-hour days.
process.env.TZ = 'America/New_York';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  // Metro bundles this source. The worklets of the CommonJS build fail once fake timers advance.
  '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
};

/** Screens (`.test.tsx`) and Expo services run once per platform. */
function createPlatformProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-platform.ts'],
    // The bottom sheet contains worklets, which Babel must compile.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@gorhom|'),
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
      moduleNameMapper,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
