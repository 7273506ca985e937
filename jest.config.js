const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};

/** Prefixes of the packages that ship ES modules, Flow or TypeScript. */
const untranspiledPackages = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'flatqueue',
  'kdbush',
  'rbush',
  'quickselect',
];
const transformIgnorePatterns = [
  `/node_modules/(?!${untranspiledPackages.join('|')})`,
  '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
];

function createPlatformProject(platform, testDirectories) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.ts'],
    transform: {
      ...preset.transform,
      '\\.(tiles|bin)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns,
    moduleNameMapper: {
      ...moduleNameMapper,
      // The compiled builds of these two lose their worklets under Jest.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transformIgnorePatterns,
      moduleNameMapper,
    },
    createPlatformProject('ios', ['acceptance', 'native', 'integration']),
    createPlatformProject('android', ['acceptance', 'native']),
  ],
};
