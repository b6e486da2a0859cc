const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const FILE_WRITING_METHODS = ['capturePhotoToFile', 'saveToFileAsync', 'saveToTemporaryFileAsync'];
const IMAGE_EXPORT_METHODS = ['toDataURL', 'toBlob', 'createObjectURL'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const STORAGE_AND_NETWORK_PACKAGES = [
  'expo-camera',
  'expo-file-system',
  'expo-image',
  'react-native-nitro-web-image',
].map((name) => ({ name, message: 'This package writes files or uses the network.' }));

const createZone = (target, from) => ({
  target: `./${target}`,
  from: from.map((path) => `./${path}`),
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            createZone('index.ts', ['dev', 'test', 'benchmark']),
            createZone('src', ['dev', 'test', 'benchmark']),
            createZone('src/hooks', ['src/components']),
            createZone('src/services', ['src/components', 'src/hooks']),
            createZone('src/db', ['src/components', 'src/hooks', 'src/services']),
            createZone('src/utils', ['src/components', 'src/hooks', 'src/services', 'src/db']),
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement:not([openingElement.name.name="AppText"]) > JSXExpressionContainer > Literal',
          message: 'A phone rejects text outside <AppText>, which a browser renders silently.',
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network call.' })),
      ],
      'no-restricted-imports': ['error', { paths: STORAGE_AND_NETWORK_PACKAGES }],
      'no-restricted-properties': [
        'error',
        ...[...FILE_WRITING_METHODS, ...IMAGE_EXPORT_METHODS].map((property) => ({
          property,
          message: 'The frame must stay in memory that captureStore can release.',
        })),
      ],
    },
  },
  {
    files: ['src/utils/**', 'src/services/vision/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'utils and services/vision also run in Node and in the Hermes CLI.',
            },
          ],
        },
      ],
    },
  },
]);
