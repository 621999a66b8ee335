import type { RequestListener } from 'node:http';
import { ADD_OPERATIONS } from '../../test/fakeProvider/faults';
import { DemoBackend } from './DemoBackend';
import { startPreviewServer } from './startPreviewServer';
import { VITE_CONFIG } from './viteConfig';

const DEFAULT_PORT = 5173;

async function startDevServer(): Promise<void> {
  const { createServer } = await import('vite');
  const backend = new DemoBackend({
    getLatencyMs: operation => (ADD_OPERATIONS.includes(operation) ? 900 : 150),
    processingDelayMs: 1_500,
  });

  // Vite needs the HTTP server for its WebSocket, so the server starts first.
  const serveApp: RequestListener = async (request, response) =>
    (await viteStartup).middlewares(request, response);
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const { server, origin } = await startPreviewServer(backend, serveApp, port);
  const viteStartup = createServer({
    ...VITE_CONFIG,
    server: { middlewareMode: true, hmr: { server } },
  });
  await viteStartup;
  console.log(`Sheaf preview: ${origin}/`);
}

startDevServer().catch((error: NodeJS.ErrnoException) => {
  console.error(error.code === 'EADDRINUSE' ? `${error.message}. Set PORT to a free port.` : error);
  process.exit(1);
});
