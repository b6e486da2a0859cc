module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/test/unit', '<rootDir>/src'],
  // Global lookups are slow inside Jest's sandbox, and the detectors call Math in hot loops.
  sandboxInjectedGlobals: ['Math'],
  // The icons' React Native entry is .mjs, which the preset does not transform.
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  setupFiles: ['<rootDir>/test/support/nativeMocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testTimeout: 120_000,
};
