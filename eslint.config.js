const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', '__tests__/**', '__mocks__/**'];

// Imports point down this list, and no layer imports dev/.
const LAYERS = ['app', 'components', 'store', 'services', 'utils'];
const layerZones = LAYERS.map((layer, index) => ({
  target: `./${layer}`,
  from: [...LAYERS.slice(0, index), 'dev', 'e2e', 'bench'].map((directory) => `./${directory}`),
}));

module.exports = defineConfig([
  globalIgnores(['build/', 'android/', 'ios/', '**/.expo/', 'server/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './index.js', from: './dev' }] },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'import/no-restricted-paths': 'off' },
  },
  {
    files: ['scripts/**', 'e2e/**', 'bench/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
    rules: {
      'no-console': 'off',
      'expo/no-env-var-destructuring': 'off',
      // Playwright reads a fixture's dependencies from its first parameter, which may be `{}`.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
]);
