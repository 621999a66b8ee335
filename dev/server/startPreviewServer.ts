import type { RequestListener } from 'node:http';
import { startLoopbackServer } from '../../test/fakeProvider/loopbackServer';
import type { DemoBackend } from './DemoBackend';
import { serveDevRoute } from './devRoutes';

/** Serves the routes under `/dev/`, and passes every other request to `serveApp`. */
export function startPreviewServer(backend: DemoBackend, serveApp: RequestListener, port = 0) {
  return startLoopbackServer((request, response) => {
    if (request.url?.startsWith('/dev/')) {
      void serveDevRoute(backend, request, response);
    } else {
      serveApp(request, response);
    }
  }, port);
}
