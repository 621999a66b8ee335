import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { version as workletsVersion } from 'react-native-worklets/package.json';
import type { Plugin } from 'vite';

function transformWorklets(code: string, filename: string, projectDirectory: string): string {
  const result = transformSync(code, {
    filename,
    cwd: projectDirectory,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
    // Browsers run worklets on the main thread and need no serialized copy of their code.
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    sourceMaps: true,
  });
  return JSON.stringify({ code: result?.code, map: result?.map });
}

/**
 * Without this transform, Reanimated's hooks have no dependency lists and animations never update.
 * It takes most of a build's time, so its results are cached on disk.
 */
export function createWorkletsPlugin(projectDirectory: string): Plugin {
  const cacheDirectory = path.join(projectDirectory, 'node_modules/.cache/worklets');
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: /['"]worklet['"]|react-native-reanimated|Gesture\./ },
      handler(code, filename) {
        const key = createHash('sha256').update(workletsVersion + filename + code);
        const cachePath = path.join(cacheDirectory, key.digest('hex'));
        if (!existsSync(cachePath)) {
          // The rename keeps an interrupted write out of the cache.
          const temporaryPath = path.join(cacheDirectory, randomUUID());
          mkdirSync(cacheDirectory, { recursive: true });
          writeFileSync(temporaryPath, transformWorklets(code, filename, projectDirectory));
          renameSync(temporaryPath, cachePath);
        }
        return JSON.parse(readFileSync(cachePath, 'utf8'));
      },
    },
  };
}
