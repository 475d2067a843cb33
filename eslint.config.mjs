import eslintReact from '@eslint-react/eslint-plugin';
import js from '@eslint/js';
import prettier from 'eslint-config-prettier/flat';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import importRules from './eslint.imports.mjs';

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'src/generated']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [tseslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['test/**', 'playwright.config.ts'],
    extends: [
      tseslint.configs.recommendedTypeChecked,
      eslintReact.configs['recommended-typescript'],
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  // A log line could carry file text or a file name off the device.
  { files: ['{src,webview}/**/*.{ts,tsx}'], rules: { 'no-console': 'error' } },
  {
    files: ['**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXText[value=/^ +$/]',
          message:
            'This space is a text node, which React Native rejects outside Text.',
        },
      ],
    },
  },
  importRules,
  prettier,
);
