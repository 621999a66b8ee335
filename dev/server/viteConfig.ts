import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** `.web.*` selects the web builds of libraries; the project has no such file. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Without it, Reanimated's hooks have no dependency lists and animations never update. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /['"]worklet['"]|react-native-reanimated|Gesture\./ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: PROJECT_DIRECTORY,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        // Browsers run worklets on the main thread and need no serialized copy of their code.
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        sourceMaps: true,
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

export const VITE_CONFIG: InlineConfig = {
  configFile: false,
  root: path.join(PROJECT_DIRECTORY, 'dev/browser'),
  cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
  logLevel: 'warn',
  plugins: [workletsPlugin],
  define: { __DEV__: 'true', global: 'globalThis' },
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
