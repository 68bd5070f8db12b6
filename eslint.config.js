const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const TOOLING_IMPORTS = [
  '@test/*',
  '**/test/*',
  '**/dev/*',
  '**/bench/*',
  '**/scripts/*',
  'node:*',
];
const UI_IMPORTS = ['react', 'react-native*', 'expo-*'];

/** Returns a config that forbids `layerImports` and all tooling imports in `files`. */
function restrictImports(files, layerImports) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...TOOLING_IMPORTS, ...layerImports] }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
    settings: {
      'import/internal-regex': '^@(application|assets|domain|infrastructure|presentation|test)/',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      // The compiler checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      // React Navigation's route types are declared by merging into a global interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      // Metro loads a module lazily only through require().
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      // Node or a browser has these, so tests pass, but Hermes lacks them or runs them slowly.
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'localeCompare'].map((property) => ({ property })),
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'Buffer',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
    },
  },
  restrictImports(['src/**', 'index.ts'], []),
  restrictImports(
    ['src/domain/**'],
    ['@application/*', '@infrastructure/*', '@presentation/*', ...UI_IMPORTS],
  ),
  restrictImports(['src/application/**'], ['@infrastructure/*', '@presentation/*', ...UI_IMPORTS]),
  restrictImports(['src/infrastructure/**'], ['@application/*', '@presentation/*']),
  restrictImports(['src/presentation/**'], ['@infrastructure/*']),
]);
