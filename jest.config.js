// These packages ship ES modules or worklets, which Babel must transform.
const TRANSFORMED_PACKAGES = [
  '@shopify/flash-list',
  'sonner-native',
  '@formatjs',
  'react-error-boundary',
  '@gorhom',
  'country-to-currency',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: [
      // The automatic cleanup yields to the event loop before it unmounts, so the timers of
      // navigators and lists update state outside act(). resetAppState.ts unmounts at once.
      '@testing-library/react-native/dont-cleanup-after-each',
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/mockNativeModules.ts',
    ],
    // In this order, a warning that unmounting prints also fails the test.
    setupFilesAfterEnv: ['<rootDir>/test/resetAppState.ts', '<rootDir>/test/failOnConsole.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.ts',
      // A worklet of the package's CommonJS build captures all of react-native. Metro also uses src.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also transforms the modules that React Native requires lazily.
  testTimeout: 120_000,
};
