import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/test/**', '**/__tests__/**', 'app/jest.*.js'];
const PRODUCTION_WORKSPACES = ['app', 'server', 'backoffice', 'domain'];
const NON_SHARED_WORKSPACES = ['app', 'server', 'backoffice', 'dev', 'e2e', 'bench'];

const workspaceZones = PRODUCTION_WORKSPACES.map((workspace) => ({
  target: workspace,
  from: NON_SHARED_WORKSPACES.filter((name) => name !== workspace),
  message: 'Production code imports only its own workspace and domain.',
}));

const appLayerZones = [
  { target: 'app/hooks', from: ['app/screens', 'app/components'] },
  { target: 'app/components', from: ['app/screens', 'app/redux', 'app/services'] },
  { target: 'app/redux', from: ['app/screens', 'app/components', 'app/hooks'] },
  { target: 'app/services', from: ['app/screens', 'app/components', 'app/hooks', 'app/redux'] },
  { target: 'app/screens', from: ['app/redux', 'app/services'] },
].map((zone) => ({ ...zone, message: 'Imports run screens → hooks → redux and services.' }));

const axiosImport = { name: 'axios', message: 'Only services/api imports axios.' };
const platformImports = [
  '@react-native-community/netinfo',
  'expo-camera',
  'expo-file-system',
  'expo-location',
  'expo-secure-store',
  'react-native-passkey',
].map((name) => ({ name, message: 'Only services/platform imports this module.' }));

const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

export default [
  { ignores: ['**/dist/', '**/.expo/', 'output/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx}'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.js', '.jsx', '.json', '.ts', '.tsx'] }),
      ],
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/namespace': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': 'error',
    },
  },
  {
    files: PRODUCTION_WORKSPACES.map((workspace) => `${workspace}/**/*.{js,jsx}`),
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...workspaceZones, ...appLayerZones] },
      ],
    },
  },
  {
    files: ['*.js', '{server,dev,e2e,bench,.ci}/**', '**/*.config.{js,cjs}', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['backoffice/src/**', 'dev/{app,console}/**', 'e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['app/**'],
    languageOptions: { globals: { ...globals['shared-node-browser'], process: 'readonly' } },
  },
  { files: ['app/__tests__/**', 'app/jest.*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['{app,backoffice,dev}/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['{app,domain}/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'Iterator'],
      'no-restricted-imports': ['error', axiosImport, ...platformImports],
      'no-restricted-properties': [
        'error',
        ...missingInHermes,
        { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Use absoluteFill.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
  {
    files: ['app/services/api/**'],
    rules: { 'no-restricted-imports': ['error', ...platformImports] },
  },
  {
    files: ['app/services/platform/**'],
    rules: { 'no-restricted-imports': ['error', axiosImport] },
  },
];
