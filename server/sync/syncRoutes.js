import { MAX_PUSH_BYTES } from '../../src/herd/limits.js';
import { requireSession } from '../accounts/sessions.js';
import { resolveHerdId } from '../herds/membership.js';
import { createChangeFeed } from './changeFeed.js';
import { pullRecords } from './pull.js';
import { pushChanges } from './push.js';
import { pullSchema, pushSchema, waitSchema } from './syncSchemas.js';
import { waitForChanges } from './wait.js';

// See `authenticateRequest`.
const CALLER_CONFIG = { checksOwnSession: true };

// A response schema then only documents the reply: checking thousands of items against it is slow.
const UNCHECKED_SERIALIZER = { serializerCompiler: () => JSON.stringify };

export async function registerSyncRoutes(server) {
  const { pool, settings } = server.services;
  const changeFeed = createChangeFeed(settings.databaseUrl, (error) => server.log.error(error));
  server.addHook('preClose', () => changeFeed.close());

  async function addCaller(parameters, user) {
    if (!parameters.herdId) await requireSession(pool, user.sessionId);
    const herdId = await resolveHerdId(pool, parameters.herdId, user.id);
    return { ...parameters, herdId, userId: user.id, sessionId: user.sessionId };
  }

  server.post(
    '/sync/push',
    {
      ...UNCHECKED_SERIALIZER,
      schema: pushSchema,
      config: CALLER_CONFIG,
      bodyLimit: MAX_PUSH_BYTES,
    },
    async ({ body, user }) => {
      const outcome = await pushChanges(pool, await addCaller(body, user));
      return { ...outcome, serverTime: Date.now() };
    },
  );

  server.get(
    '/sync/pull',
    { schema: pullSchema, config: CALLER_CONFIG },
    async ({ query, user }, reply) => {
      const json = await pullRecords(pool, await addCaller(query, user));
      // Fastify sends a buffer as it is, without the response schema's serializer.
      return reply.type('application/json').send(json);
    },
  );

  server.post(
    '/sync/wait',
    { ...UNCHECKED_SERIALIZER, schema: waitSchema, config: CALLER_CONFIG },
    async ({ body, user }, reply) => {
      const query = { ...body, userId: user.id, sessionId: user.sessionId };
      const changes = await waitForChanges(pool, changeFeed, query);
      // A connection that is kept alive after this reply would hold up the shutdown.
      if (changeFeed.isClosed()) reply.header('Connection', 'close');
      return changes;
    },
  );
}
