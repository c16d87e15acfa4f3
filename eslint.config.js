const js = require('@eslint/js');
const reactNative = require('@react-native/eslint-config/flat');
const prettier = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const tseslint = require('typescript-eslint');

const TESTS = ['**/*.{spec,test,e2e,e2e-spec}.{ts,tsx}', '**/test/**', '**/__tests__/**'];

const STAND_INS = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'The source never imports stand-ins: an entry point hands them in.',
};
const UI_LAYERS = ['screens', 'components', 'navigation', 'theme', 'hooks'];
const NATIVE = { group: ['**/device/native/**'], message: 'Use the device that App was handed.' };
const HERMES_LACKS = 'Hermes and React Native lack this.';
const REACT = { group: ['react', 'react-native', 'react-native-*'], message: 'No React here.' };

/** Keeps a layer of the app from importing the layers named. */
function layer(folders, forbidden, ...patterns) {
  const arrows = { group: forbidden.map(name => `../**/${name}/**`), message: 'Wrong direction.' };
  return {
    files: folders.map(folder => `mobile/src/${folder}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [STAND_INS, NATIVE, arrows, ...patterns] }],
    },
  };
}

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.cache/', '**/.data/', 'mobile/{android,ios,vendor}/']),
  { files: ['mobile/**/*.{ts,tsx}', '{dev,test}/**/*.tsx'], extends: [reactNative] },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['backend/src/**/*.ts'],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.js'],
    extends: [js.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['{mobile,backend,contract,sheets,catalog}/**'],
    ignores: [...TESTS, '**/jest.*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [STAND_INS] }] },
  },
  layer(['domain'], ['storage', 'api', 'device', 'store', 'locales', ...UI_LAYERS], REACT),
  layer(['storage', 'api'], ['store', ...UI_LAYERS], REACT),
  layer(['device'], ['storage', 'api', 'store', 'screens', 'navigation']),
  layer(['store'], UI_LAYERS, REACT),
  layer(UI_LAYERS, ['storage', 'api']),
  {
    // Node and Chromium have these, so only a phone would show the crash.
    files: ['{mobile,contract,sheets}/src/**', 'mobile/App.tsx'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'structuredClone',
          'TextDecoder',
          'Buffer',
          'crypto',
          'Iterator',
          'FinalizationRegistry',
          'SharedArrayBuffer',
          'WebAssembly',
        ].map(name => ({ name, message: HERMES_LACKS })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'throwIfAborted' },
          { object: 'AbortSignal' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
        ].map(rule => ({ ...rule, message: HERMES_LACKS })),
        { property: 'source', message: "A phone's bundle rewrites regex literals: join strings." },
        { property: 'localeCompare', message: 'Very slow on Hermes: compare plain keys.' },
      ],
    },
  },
  prettier,
  { rules: { curly: ['error', 'all'], 'no-void': 'off' } },
);
