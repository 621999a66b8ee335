const toPaths = names => names.map(name => `./src/${name}`);

const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'context', 'hooks', 'theme', 'i18n'];
const FEATURE_DIRECTORIES = ['account', 'library', 'imports', 'article', 'billing', 'settings'];
const BASE_DIRECTORIES = ['api', 'storage', 'platform'];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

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
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', '/screenshots/', '/test-results/'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/ignore': ['node_modules'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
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
      files: ['runtime', ...FEATURE_DIRECTORIES, ...BASE_DIRECTORIES].map(name => `src/${name}/**`),
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: ['react', 'zustand'],
            patterns: ['react-*', '@react-*/*', 'styled-components*'],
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
