const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const JEST_FILES = ['**/*.test.js', 'frontend/test/**'];
const TEXT_PROPS =
  '^(?!enterKeyHint)(aria-label|placeholder|.*([Ll]abel|[Tt]itle|[Hh]int|[Mm]essage|[Nn]ote))$';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', '**/test-results', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['frontend/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/dev/**', '@pannio/dev'], message: 'The app must not import dev/.' },
          ],
        },
      ],
    },
  },
  {
    files: ['frontend/App.js', 'frontend/src/**/*.js'],
    ignores: JEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/${TEXT_PROPS}/] > Literal[value=/[A-Za-z]{2}/]`,
          message: 'Translate user-visible text with t().',
        },
      ],
    },
  },
  { files: JEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['e2e/**', 'scripts/**', '**/*.config.js'], languageOptions: { globals: globals.node } },
  // Playwright's fixtures destructure their first argument and call a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
