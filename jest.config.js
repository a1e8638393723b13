const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  restoreMocks: false,
};

module.exports = {
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
    },
  ],
};
