import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_SOURCE = ['App.tsx', 'index.web.tsx', 'store.ts', '{models,src}/**/*.{ts,tsx}'];
const OFFICE_SOURCE = ['{office,client}/src/**/*.{ts,tsx}'];
const SERVER_SOURCE = ['server/src/**/*.ts'];
const CONTRACT_SOURCE = ['contract/src/**/*.ts'];

const WORKSPACE_BOUNDARY = {
  regex:
    '^(\\.{1,2}/)+(dev|test|bench|server/src|office/src|contract|client)/|^(\\.\\./)+src/|^@seamlane/(server|office)',
  message: 'Shipped code imports only its own workspace, @seamlane/contract and @seamlane/client.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {'no-restricted-imports': ['error', {patterns: [WORKSPACE_BOUNDARY, ...patterns]}]},
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    'android/',
    'ios/',
    '.data/',
    '.expo/',
    'test-results/',
    'playwright-report/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {files: ['*.config.js', 'test/app/**'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: [...APP_SOURCE, ...OFFICE_SOURCE, ...SERVER_SOURCE, ...CONTRACT_SOURCE],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {parserOptions: {projectService: true, tsconfigRootDir: import.meta.dirname}},
    rules: {
      'max-lines': ['error', 300],
      'no-console': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': ['error', {checksVoidReturn: {attributes: false}}],
    },
  },
  {
    files: [...APP_SOURCE, ...OFFICE_SOURCE],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  restrictImports([
    'index.js',
    ...APP_SOURCE,
    ...OFFICE_SOURCE,
    ...SERVER_SOURCE,
    ...CONTRACT_SOURCE,
  ]),
  restrictImports(['src/components/**'], {
    regex: '^react-redux$|/(store|features/.*|services/\\w+Api)$',
    message: 'Shared components take props, never the store.',
  }),
);
