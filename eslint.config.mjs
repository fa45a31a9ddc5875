import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_CALLS = ['fetch', 'downloadFile', 'uploadFiles', 'openURL'];
const OFFLINE = 'Canebook opens no network connection.';

const NETWORK = [
  { group: ['expo/fetch'], message: OFFLINE },
  {
    regex: '^(@reduxjs|react-native-fs)',
    importNames: ['fetchBaseQuery', 'downloadFile', 'uploadFiles'],
    message: OFFLINE,
  },
];
const OUTSIDE_SRC = {
  regex: '^(\\.\\./)+(dev|test)/',
  message: 'The app ships without dev/ and test/.',
};
const ADAPTERS = {
  regex: 'providers/(device|database)',
  message: 'Only entry points choose adapters.',
};
const FRAMEWORKS = {
  regex: '^(react|@react|@reduxjs|expo)',
  message: 'This layer knows neither React nor Redux.',
};

const UI = ['components', 'screens', 'navigation'];
const ABOVE_OPERATIONS = [...UI, 'store', 'providers', 'theme'];

function above(...folders) {
  return { regex: `^(\\.\\./)+(${folders.join('|')})(/|$)`, message: 'Imports point one way.' };
}

function layer(folder, ...forbidden) {
  return {
    files: [`${folder}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...NETWORK, OUTSIDE_SRC, ADAPTERS, ...forbidden] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_CALLS.map((property) => ({ property, message: OFFLINE })),
      ],
    },
  },
  // Playwright reads what a fixture depends on from the pattern of its first parameter.
  {
    files: ['test/browser/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['dev/bench/*.js'], languageOptions: { globals: globals.browser } },
  layer('src'),
  layer('src/screens', above('navigation')),
  layer('src/components', above('screens', 'navigation')),
  layer('src/store', above(...UI)),
  layer('src/providers', above(...UI, 'store')),
  layer('src/operations', FRAMEWORKS, above(...ABOVE_OPERATIONS)),
  layer('src/queries', FRAMEWORKS, above(...ABOVE_OPERATIONS, 'operations')),
  layer('src/helpers', FRAMEWORKS, above(...ABOVE_OPERATIONS, 'operations', 'queries')),
  layer('src/types', above(...ABOVE_OPERATIONS, 'operations', 'queries', 'helpers')),
);
