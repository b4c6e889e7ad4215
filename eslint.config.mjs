import { readdirSync } from 'node:fs';

import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'bench/**'];

// Imports run one way. A layer may use only those after it.
const APP_LAYERS = ['app', 'components', 'hooks', 'context', 'services'];

const forbidImports = (files, group) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message: 'Imports run one way.' }] }] },
});

const layersAbove = (index) =>
  APP_LAYERS.slice(0, index).flatMap((layer) => [`@/${layer}/*`, `../**/${layer}/*`]);
const CALLS = ['@/services/entities/*', '@/services/core/httpApi', 'axios'];

const NOT_ON_SERVER = ['react*', 'expo', 'expo-*', '@/*', '@cbq/mobile/*', '**/mobile/*'];
const SERVER_BASE = ['db', 'plugins', 'resources'];
const SERVER_FEATURES = readdirSync(new URL('server', import.meta.url))
  .filter((name) => !name.includes('.') && !SERVER_BASE.includes(name))
  .map((name) => `../**/${name}/*`);

// What works in a browser and fails on a phone. docs/phone.md gives the reasons.
const NOT_ON_HERMES = [
  { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
  { property: 'localeCompare', message: 'Hermes builds a collator for each call. Use compareText.' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message: 'Hermes lacks it.',
  })),
];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage', 'crypto'];
const WRAPPED = { Modal: 'Overlay', KeyboardAvoidingView: 'AboveKeyboard', TextInput: 'BareInput' };

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'mobile/expo-env.d.ts'] },
  expo,
  {
    // The compiler already checks what these rules would, and much faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.mjs', '**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['mobile/test/setup.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { typed: typescript.plugin },
    rules: {
      'typed/no-explicit-any': 'error',
      'typed/no-non-null-assertion': 'error',
      'typed/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/{app,components}/**/*.tsx'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Text belongs in locales/.' },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours belong in styles/theme.ts.',
        },
      ],
    },
  },
  {
    files: ['{domain,mobile}/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-properties': ['error', ...NOT_ON_HERMES],
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Phones lack it. Use a .web twin.' })),
      ],
    },
  },
  {
    files: ['mobile/**/*.tsx'],
    ignores: [...TESTS, '**/*.web.*', `**/{${Object.values(WRAPPED)}}.tsx`],
    rules: {
      'react/forbid-elements': [
        'error',
        { forbid: Object.entries(WRAPPED).map(([element, own]) => ({ element, message: `use ${own}` })) },
      ],
    },
  },
  forbidImports(['domain/**'], ['node:*', 'react*', 'expo*', '@/*', '@cbq/*', '**/server/*', '**/mobile/*']),
  forbidImports(['server/**'], NOT_ON_SERVER),
  forbidImports([`server/{${SERVER_BASE}}/**`], [...NOT_ON_SERVER, ...SERVER_FEATURES]),
  ...APP_LAYERS.map((layer, index) =>
    forbidImports(
      [`mobile/${layer}/**`],
      ['@cbq/server/*', ...layersAbove(index), ...(index < 2 ? CALLS : [])],
    ),
  ),
  forbidImports(['mobile/{styles,utils,locales}/**'], ['@cbq/server/*', ...layersAbove(APP_LAYERS.length)]),
]);
