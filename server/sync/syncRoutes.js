import { z } from 'zod';
import { MAX_PUSH_BYTES, MAX_PUSH_CHANGES, PULL_PAGE_SIZE } from '../../src/herd/limits.js';
import { resolveHerdId } from '../herds/membership.js';
import { idSchema } from '../schemas.js';
import { createChangeFeed } from './changeFeed.js';
import { pullRecords } from './pull.js';
import { pushChanges } from './push.js';
import { waitForChanges } from './wait.js';

const receiptParameter = z.coerce.number().int().nonnegative().default(0);

// Only the envelope is checked here. A bad change gets a verdict, so that it holds up no other.
const changeSchema = z.object({
  actionId: idSchema,
  id: z.string(),
  table: z.string(),
  fields: z.record(z.string(), z.unknown()),
  updatedAt: z.int().nonnegative(),
  create: z.boolean().optional(),
});

const pushBody = z.object({
  herdId: idSchema.optional(),
  lastReceipt: receiptParameter,
  changes: z.array(changeSchema).max(MAX_PUSH_CHANGES),
});

const waitQuery = z.object({ herdId: idSchema.optional(), since: receiptParameter });

const pullQuery = waitQuery.extend({
  lastReceipt: receiptParameter,
  limit: z.coerce.number().int().min(1).max(PULL_PAGE_SIZE).optional(),
});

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
    { schema: { body: pushBody }, bodyLimit: MAX_PUSH_BYTES },
    async ({ body, user }) => {
      const verdicts = await pushChanges(pool, await addCaller(body, user));
      return { verdicts, serverTime: Date.now() };
    },
  );

  server.get(
    '/sync/pull',
    { schema: { querystring: pullQuery } },
    async ({ query, user }, reply) => {
      const json = await pullRecords(pool, await addCaller(query, user));
      return reply.type('application/json').send(json);
    },
  );

  server.get('/sync/wait', { schema: { querystring: waitQuery } }, async ({ query, user }) => ({
    hasChanges: await waitForChanges(pool, changeFeed, await addCaller(query, user)),
  }));
}
