const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'bench/ui/**', 'playwright.config.ts'];

const restrictedImports = {
  dev: { group: ['**/dev/**', '**/test/**'], message: 'Production code must not import dev tooling.' },
  framework: {
    group: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*/*'],
    allowTypeImports: true,
    message: 'This layer must not depend on React or Expo.',
  },
  adapters: { group: ['**/services/device/**'], message: 'Use the service interface that App receives.' },
  screens: { group: ['**/screens/**'], message: 'Only navigation and App import screens.' },
  ui: { group: ['**/components/**', '**/hooks/**', '**/theme/**'], message: 'This layer must not import the UI.' },
  stores: { group: ['**/stores/**'], message: 'This layer must not import stores.' },
  io: { group: ['**/services/**', '**/storage/**'], message: 'The domain layer performs no I/O.' },
  rawText: { group: ['react-native'], importNames: ['Text'], message: 'Use AppText, which sets font and direction.' },
};

function restrictImports(files, restrictionNames) {
  const patterns = restrictionNames.map((name) => restrictedImports[name]);
  return { files, ignores: TEST_FILES, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'test-results', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    // tsc checks these, and the import plugin parses every dependency to do the same.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  restrictImports(['index.ts', 'src/services/**'], ['dev', 'screens', 'ui', 'stores']),
  restrictImports(['src/*.tsx', 'src/screens/**', 'src/navigation/**'], ['dev', 'adapters', 'rawText']),
  restrictImports(['src/components/**', 'src/hooks/**', 'src/theme/**'], ['dev', 'adapters', 'screens', 'rawText']),
  restrictImports(['src/components/AppText.tsx'], ['dev', 'adapters', 'screens']),
  restrictImports(['src/stores/**'], ['dev', 'adapters', 'framework', 'screens', 'ui']),
  restrictImports(['src/storage/**'], ['dev', 'adapters', 'framework', 'screens', 'ui', 'stores']),
  restrictImports(['src/domain/**', 'src/content/**'], ['dev', 'framework', 'screens', 'ui', 'stores', 'io']),
]);
