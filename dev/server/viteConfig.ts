import path from 'node:path';
import type { InlineConfig } from 'vite';
import { createWorkletsPlugin } from './createWorkletsPlugin';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** `.web.*` selects the web builds of libraries; the project has no such file. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const workletsPlugin = createWorkletsPlugin(PROJECT_DIRECTORY);

export const VITE_CONFIG: InlineConfig = {
  configFile: false,
  root: path.join(PROJECT_DIRECTORY, 'dev/browser'),
  cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
  logLevel: 'warn',
  plugins: [workletsPlugin],
  // React Native defines these globals, and libraries read them.
  define: { __DEV__: 'true', global: 'globalThis', 'process.env': '{}' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      plugins: [workletsPlugin],
      // react-native-markdown-display ships JSX in `.js` files.
      moduleTypes: { '.js': 'jsx' },
    },
  },
  build: { rolldownOptions: { moduleTypes: { '.js': 'jsx' } } },
};
