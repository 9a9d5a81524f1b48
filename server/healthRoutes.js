import { z } from 'zod';
import { HttpError } from './errors.js';

export async function registerHealthRoutes(server) {
  server.get('/health', {
    logLevel: 'error',
    schema: {
      summary: 'Check that the server can reach its database',
      security: [],
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    async handler() {
      await server.services.pool.query('SELECT').catch((cause) => {
        throw new HttpError(503, 'database_unavailable', 'The database is unreachable.', { cause });
      });
      return { status: 'ok' };
    },
  });
}
