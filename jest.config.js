const PATH_ALIASES = {
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@(domain|application|infrastructure|presentation)/(.*)$': '<rootDir>/src/$1/$2',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Returns the project that runs screen and adapter tests under the preset of `platform`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/{src,test}/**/*.test.tsx',
      '<rootDir>/src/infrastructure/device/**/*.test.ts',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/set-up-platform.ts'],
    transform: {
      // Tests run the same memoized components as the app.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|@gorhom|@shopify|standard-navigation)',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...PATH_ALIASES,
      // Metro bundles these sources. The worklet plugin misses callbacks in their CommonJS builds.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
  };
}

module.exports = {
  // The first screen test of a file also compiles React Native's lazily required modules.
  testTimeout: 120_000,
  // A worker retains memory from each screen test file, and a large one is too slow to exit.
  workerIdleMemoryLimit: '700MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/infrastructure/device/'],
      moduleNameMapper: PATH_ALIASES,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
