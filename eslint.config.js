const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

/** From top to bottom. A directory imports from its own layer and those below it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks', 'contexts', 'stores'],
  ['services'],
  ['models', 'utils'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(['navigation', ...LAYERS.slice(0, index + 1).flat()]),
  message: 'Imports run downward: screens, components, hooks and stores, services, models.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'test-results/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.tsx'], from: ['./dev', './test', './scripts'] },
            {
              target: toSourcePaths(['App.tsx', 'navigation', ...LAYERS.flat()]),
              from: './src/native',
              message: 'Only entry points import native adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // TypeScript checks these, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      // `require` defers a data file until its first use.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^@assets/'] }],
    },
  },
  {
    files: ['index.tsx', '{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/{services,models,utils}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', 'node:*'] },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
