import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const APP = 'apps/mobile/src';
const TESTS = ['**/test/**', '**/*.{test,spec}.{ts,tsx}'];

const BELOW_STORE = ['storage', 'backend', 'theme'];
/** What each folder of the app may import from the others. */
const LAYERS = {
  app: ['features', 'components', 'store', 'i18n', ...BELOW_STORE],
  features: ['components', 'store', 'i18n', ...BELOW_STORE],
  components: ['i18n', 'theme'],
  store: BELOW_STORE,
  i18n: ['storage'],
  backend: ['storage'],
  storage: ['backend'],
  theme: [],
};

const NO_TEST_CODE = {
  regex: '^@earthworks/(?!shared$)|(^|/)test/',
  message: 'Product code shares @earthworks/shared and nothing else, and imports no test code.',
};
const NO_LINKING = { name: 'expo-linking', message: 'Navigate with expo-router.' };
const NO_ALERT = {
  name: 'react-native',
  importNames: ['Alert'],
  message: 'Alert does nothing on the web. Use the kit’s dialog.',
};
const DEVICE_STORAGE = {
  group: ['@react-native-async-storage/*', 'expo-secure-store'],
  message: 'Only storage/ touches the device’s storage.',
};

const ON_PHONES = [`${APP}/**`, 'packages/shared/src/**'];
const IN_BROWSERS_ONLY = [`${APP}/**/*.web.{ts,tsx}`, `${APP}/storage/browser/**`];
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...[
    'supportedValuesOf',
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'crypto' },
  { object: 'globalThis', property: 'crypto' },
].map((missing) => ({ ...missing, message: 'Hermes, which runs the app on phones, lacks this.' }));

function layerConfig([layer, allowed]) {
  const barred = Object.keys(LAYERS).filter((other) => other !== layer && !allowed.includes(other));
  const wrongWay = {
    regex: `^(@/|(\\.\\./)+(src/)?)(${barred.join('|')})(/|$)`,
    message: `Imports run one way: ${layer}/ may use ${[...allowed, 'shared'].join(', ')}.`,
  };
  const isStorage = layer === 'storage';
  const patterns = [
    NO_TEST_CODE,
    ...(barred.length ? [wrongWay] : []),
    ...(isStorage ? [] : [DEVICE_STORAGE]),
  ];
  return {
    files: [`${APP}/${layer}/**`],
    rules: {
      'no-restricted-imports': ['error', { paths: [NO_LINKING, NO_ALERT], patterns }],
      'no-restricted-globals': isStorage
        ? 'off'
        : ['error', { name: 'localStorage', message: DEVICE_STORAGE.message }],
    },
  };
}

/** The server's folders. Each may import only those before it. */
const API_FOLDERS = 'db http mail auth company sync reports points integration backup meta'.split(' ');

function apiFolderConfig(folder, index) {
  const later = API_FOLDERS.slice(index + 1);
  const wrongWay = {
    regex: `^(\\.\\./)+(src/)?(${later.join('|')})(/|$)`,
    message: `Imports run one way: ${folder}/ may not use ${later.join(', ')}.`,
  };
  const patterns = [NO_TEST_CODE, ...(later.length ? [wrongWay] : [])];
  return {
    files: [`apps/api/src/${folder}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/test-results/',
    '**/expo-env.d.ts',
    'data/',
    'apps/mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  Object.entries(LAYERS).map(layerConfig),
  {
    files: ON_PHONES,
    ignores: IN_BROWSERS_ONLY,
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  { files: ['apps/api/src/**'], rules: { 'no-restricted-imports': ['error', { patterns: [NO_TEST_CODE] }] } },
  API_FOLDERS.map(apiFolderConfig),
  {
    files: ['packages/shared/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            NO_TEST_CODE,
            {
              regex: '^(?!\\.|(zod|date-fns|date-fns-tz|lodash\\.deburr|punycode)(/|$))',
              message: 'The shared rules run on the phone and the server alike: no React, database or Node.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'process', 'performance', 'Buffer', 'window'],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'MemberExpression[object.name="Date"][property.name="now"]',
            'NewExpression[callee.name="Date"][arguments.length=0]',
            'CallExpression[callee.name="Date"]',
          ].join(', '),
          message: 'The shared rules read no clock. Take the time as a parameter.',
        },
      ],
    },
  },
  {
    // Browser tests keep the type-aware rules, which catch a missing await.
    files: [...TESTS, '**/*.js', '**/*.config.{ts,mts}'],
    ignores: ['e2e/**'],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: [...TESTS, '**/*.js'], rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
);
