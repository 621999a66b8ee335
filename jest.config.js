const ESM_PACKAGES = ['@?react-native', '@react-navigation', '@gorhom', '@noble', '@exodus'];

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/reference/'],
    },
    {
      ...sharedOptions,
      displayName: 'reference',
      testMatch: ['<rootDir>/test/reference/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'ui',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setupLibraryMocks.js'],
      // Metro loads `src`. The compiled builds lose their worklets or throw on a re-render.
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
        '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
  ],
};
