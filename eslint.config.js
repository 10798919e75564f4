import javascript from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Forbids imports of the given directories, and of dev/ and test/, from the given product code. */
function restrictImports(files, forbiddenDirectories) {
  const directories = ['dev', 'test', ...forbiddenDirectories].join('|');
  const pattern = {
    regex: `^(@/|(\\.\\./)+)(${directories})/`,
    message: 'This import runs against the direction in docs/architecture.md.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/', '**/public/vendor/']),
  javascript.configs.recommended,
  { files: ['expo-app/**'], extends: [expo] },
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    // The type checker already resolves imports, and these rules parse every dependency again.
    files: ['expo-app/**'],
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['expo-app/{app,components}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', 'title', 'subtitle', 'message', 'placeholder', 'hint'],
          },
          callees: { include: ['showToast'] },
          words: { exclude: [/^\P{L}*$/u] },
        },
      ],
    },
  },
  {
    files: ['expo-app/{components,hooks}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportSpecifier[imported.name=/^(useDeferredValue|useTransition|startTransition)$/]',
          message: 'FlashList throws when a row is measured during a deferred render that shortens its data.',
        },
      ],
    },
  },
  restrictImports(['shared/src/**'], ['server', 'expo-app']),
  restrictImports(['server/src/**'], ['expo-app']),
  restrictImports(['server/src/managers/**'], ['routes', 'realtime']),
  restrictImports(['server/src/{services,database}/**'], ['routes', 'realtime', 'managers']),
  restrictImports(['expo-app/*.{ts,tsx}', 'expo-app/app/**'], ['server']),
  restrictImports(['expo-app/components/**'], ['server', 'app']),
  restrictImports(['expo-app/hooks/**'], ['server', 'app', 'components']),
  restrictImports(['expo-app/{services,store,utils,constants}/**'], ['server', 'app', 'components', 'hooks']),
);
