const { readdirSync } = require('node:fs');

const toPaths = names => names.map(name => `./src/${name}`);

const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'context', 'hooks', 'theme', 'i18n'];
const FEATURE_DIRECTORIES = ['account', 'library', 'imports', 'article', 'billing', 'settings'];
const BASE_DIRECTORIES = ['api', 'storage', 'platform'];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

const SCREEN_DIRECTORIES = readdirSync(`${__dirname}/src/screens`);

/** Each has an adapter in src/native, which an entry point passes in. */
const DEVICE_PACKAGES = [
  '@preeternal/react-native-cookie-manager',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-share',
  'react-native-store-review',
  'react-native-webview',
];

const importZones = [
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./dev', './test', './benchmarks', './scripts'],
    message: 'Release code must not import development code.',
  },
  {
    target: [
      ...toPaths([...UI_DIRECTORIES, 'runtime', ...FEATURE_DIRECTORIES, ...BASE_DIRECTORIES]),
      './App.tsx',
    ],
    from: './src/native',
    message: 'Only entry points import src/native.',
  },
  {
    target: toPaths([...FEATURE_DIRECTORIES, ...BASE_DIRECTORIES]),
    from: toPaths([...UI_DIRECTORIES, 'runtime']),
    message: 'Features must not import UI code or the runtime.',
  },
  {
    target: './src/runtime',
    from: toPaths(UI_DIRECTORIES.filter(name => name !== 'i18n')),
    message: 'The runtime must not import UI code, except the strings.',
  },
  {
    target: toPaths([...BASE_DIRECTORIES, 'components', 'theme']),
    from: toPaths([...FEATURE_DIRECTORIES, 'runtime', 'screens']),
    message: 'This directory must not import a feature or a screen.',
  },
  {
    target: toPaths(['components', 'theme']),
    from: toPaths(['navigation', 'context', 'hooks', 'api', 'storage']),
    message: "The design system takes the app's data as props.",
  },
  {
    target: toPaths(['context', 'hooks', 'i18n']),
    from: './src/screens',
    message: 'Shared UI code must not import a screen.',
  },
  ...SCREEN_DIRECTORIES.map(name => ({
    target: `./src/screens/${name}`,
    from: './src/screens',
    except: [...new Set([name, 'shared'])],
    message: 'Screens must not import each other. Move the module to src/screens/shared.',
  })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', '/build/', '/screenshots/', '/test-results/'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/ignore': ['node_modules'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'no-restricted-syntax': [
      'error',
      {
        selector: "CallExpression[callee.property.name='mock'] > Literal[value=/^\\./]",
        message: "Pass a fake in, instead of mocking one of the project's modules.",
      },
    ],
    // `void` marks a promise that is deliberately not awaited.
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
        // A log line could contain a cookie or the user's text.
        'no-console': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector: 'TemplateElement[value.raw=/\\sgap: \\w+ /]',
            message: 'React Native ignores a gap with two values. Use row-gap and column-gap.',
          },
          {
            selector: ":matches(Program, ExportNamedDeclaration) > VariableDeclaration[kind='let']",
            message: 'State belongs in an object that the entry point creates.',
          },
          {
            selector:
              'JSXText[value=/\\w/], JSXAttribute[name.name=/^(aria-label|label|message|placeholder|title)$/] > Literal',
            message: 'Text that users see comes from src/i18n.',
          },
          {
            selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
            message: 'A workaround for the browser preview belongs in dev/.',
          },
        ],
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'structuredClone', 'crypto', 'Buffer'].map(name => ({
            name,
            message: 'Hermes does not provide it.',
          })),
          ...['fetch', 'XMLHttpRequest'].map(name => ({ name, message: 'Use HttpClient.' })),
          ...['URL', 'URLSearchParams'].map(name => ({
            name,
            message: 'Import it from whatwg-url-minimum; React Native’s is not a URL parser.',
          })),
        ],
      },
    },
    {
      files: ['App.tsx', ...UI_DIRECTORIES.map(name => `src/${name}/**`)],
      excludedFiles: TEST_FILES,
      rules: { 'no-restricted-imports': ['error', { patterns: DEVICE_PACKAGES }] },
    },
    {
      files: ['runtime', ...FEATURE_DIRECTORIES, ...BASE_DIRECTORIES].map(name => `src/${name}/**`),
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: ['zustand', 'zustand/shallow'],
            patterns: ['react', 'react-*', '@react-*/*', '@gorhom/*', 'styled-components*'],
          },
        ],
      },
    },
    { files: ['test/*.js'], env: { jest: true } },
    {
      // Playwright has its own `test` and `expect`.
      files: ['test/e2e/**', 'test/screenshots/**'],
      rules: { 'jest/no-disabled-tests': 'off', 'jest/valid-expect': 'off' },
    },
  ],
};
