const pathAliases = {
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@(domain|application|infrastructure|presentation)/(.*)$': '<rootDir>/src/$1/$2',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Returns the project that runs component and adapter tests under the preset of `platform`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/infrastructure/device/**/*.test.ts'],
    moduleNameMapper: pathAliases,
  };
}

module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/infrastructure/device/'],
      moduleNameMapper: pathAliases,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
