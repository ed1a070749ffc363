import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const hermesMessage = 'Hermes does not implement this API.';
const barrelImports = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath, because Metro does not tree-shake.',
}));
const devImports = { group: ['**/dev/**'], message: 'Release code must not import from dev/.' };

export default defineConfig(
  globalIgnores(['**/build/', '**/.venv/', '**/generated/', 'apps/mobile/{android,ios}/']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  { files: ['apps/api/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: 'TextDecoder', message: hermesMessage }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: hermesMessage },
        { property: 'groupBy', message: hermesMessage },
      ],
      'no-restricted-imports': ['error', { paths: barrelImports, patterns: [devImports] }],
    },
  },
  {
    files: ['apps/mobile/src/components/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrelImports,
          patterns: [
            devImports,
            {
              group: ['../api/**', '../screens/**', '../services', '../store/**'],
              message: 'Base components depend only on the theme.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}', 'apps/mobile/test/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
);
