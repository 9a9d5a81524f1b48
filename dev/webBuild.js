import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { runExpo } from './expo.js';

const BUILD_DIRECTORY = fileURLToPath(new URL('dist', import.meta.url));

/** Builds the production bundle of the dev entry. */
export function buildWebApp() {
  return runExpo(['export', 'dev', '--platform', 'web']);
}

/** Serves the built app on loopback, and passes every other path to the Fastify `apiServer`. */
export async function serveWebApp(apiServer) {
  const serveFile = sirv(BUILD_DIRECTORY, { etag: true });
  const server = createServer((request, response) =>
    serveFile(request, response, () => apiServer.routing(request, response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function close() {
    server.close();
    server.closeAllConnections();
  }

  return { url: `http://127.0.0.1:${server.address().port}`, close };
}
