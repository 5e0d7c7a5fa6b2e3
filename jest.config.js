const ESM_ONLY_PACKAGES = ['kysely', 'ofx-js', '@noble', '@shopify/flash-list'];
const REACT_NATIVE_PACKAGES = ['react-native', '@react-native', 'expo', '@expo', 'standard-navigation'];

function ignoreAllExcept(packageNames) {
  return `/node_modules/(?!(${packageNames.join('|')}))`;
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,dev,scripts}/**/*.test.ts'],
      transformIgnorePatterns: [ignoreAllExcept(ESM_ONLY_PACKAGES)],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/test/setUpScreenTests.ts'],
      transformIgnorePatterns: [
        ignoreAllExcept([...ESM_ONLY_PACKAGES, ...REACT_NATIVE_PACKAGES]),
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};
