import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { PROJECT_DIRECTORY, VITE_CONFIG } from '../../../dev/server/viteConfig';

const BUNDLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/preview');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
};

export async function buildPreviewBundle(mode: 'development' | 'production') {
  process.env.NODE_ENV = mode;
  const { build, mergeConfig } = await import('vite');
  await build(
    mergeConfig(VITE_CONFIG, {
      mode,
      define: { __DEV__: String(mode === 'development') },
      logLevel: 'error',
      build: {
        outDir: BUNDLE_DIRECTORY,
        emptyOutDir: true,
        minify: false,
        reportCompressedSize: false,
      },
    }),
  );
}

/** Playwright's global setup. It builds for development, so that React reports its errors. */
export default function buildTestBundle() {
  return buildPreviewBundle('development');
}

export async function servePreviewBundle(request: IncomingMessage, response: ServerResponse) {
  const { pathname } = new URL(request.url!, 'http://preview');
  const filePath = path.join(BUNDLE_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
  try {
    const content = await readFile(filePath);
    response.writeHead(200, {
      'content-type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
      'cache-control': 'max-age=3600',
    });
    response.end(content);
  } catch {
    response.writeHead(404).end();
  }
}
