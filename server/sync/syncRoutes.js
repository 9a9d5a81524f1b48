import { MAX_PUSH_BYTES } from '../../src/herd/limits.js';
import { resolveHerdId } from '../herds/membership.js';
import { createChangeFeed } from './changeFeed.js';
import { pullRecords } from './pull.js';
import { pushChanges } from './push.js';
import { pullSchema, pushSchema, waitSchema } from './syncSchemas.js';
import { loadShortPages, waitForChanges } from './wait.js';

export async function registerSyncRoutes(server) {
  const { pool, settings } = server.services;
  const changeFeed = createChangeFeed(settings.databaseUrl, (error) => server.log.error(error));
  server.addHook('preClose', () => changeFeed.close());

  async function addCaller(parameters, user) {
    const herdId = await resolveHerdId(pool, parameters.herdId, user.id);
    return { ...parameters, herdId, userId: user.id };
  }

  server.post(
    '/sync/push',
    // The response schema only documents the reply: checking 5,000 verdicts against it is slow.
    { schema: pushSchema, bodyLimit: MAX_PUSH_BYTES, serializerCompiler: () => JSON.stringify },
    async ({ body, user }) => {
      const outcome = await pushChanges(pool, await addCaller(body, user));
      return { ...outcome, serverTime: Date.now() };
    },
  );

  server.get('/sync/pull', { schema: pullSchema }, async ({ query, user }, reply) => {
    const json = await pullRecords(pool, await addCaller(query, user));
    // Fastify sends a buffer as it is, without the response schema's serializer.
    return reply.type('application/json').send(json);
  });

  server.post('/sync/wait', { schema: waitSchema }, async ({ body, user }, reply) => {
    const query = { ...body, userId: user.id };
    const changedHerdIds = await waitForChanges(pool, changeFeed, query);
    const pages = await loadShortPages(pool, changedHerdIds, query);
    // A connection that is kept alive after this reply would hold up the shutdown.
    if (changeFeed.isClosed()) reply.header('Connection', 'close');
    return { changedHerdIds, pages };
  });
}
