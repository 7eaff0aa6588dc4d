import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_FILES = ['mobile/**/*.{ts,tsx}', 'dev/client/**/*.{ts,tsx}'];
const UNTYPED_FILES = ['**/*.test.*', '**/test/**', 'e2e/**', '**/*.{js,mjs,cjs,mts}'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/expo-env.d.ts', '**/*.local.*']),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: {
      globals: globals.node,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: APP_FILES,
    extends: [reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { project: './dev/client/tsconfig.json' } },
  },
  {
    files: ['mobile/{app,features,components}/**'],
    ignores: UNTYPED_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Name colours in lib/theme.',
        },
        { selector: 'JSXText[value=/[a-z]{2}/i]', message: 'Text for users goes through i18next.' },
      ],
    },
  },
  { files: ['mobile/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: UNTYPED_FILES, extends: [typescript.configs.disableTypeChecked] },
);
