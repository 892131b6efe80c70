function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup-jest.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // On a cold cache, the first test of a file also waits for Babel to transform React Native.
  testTimeout: 120_000,
};
