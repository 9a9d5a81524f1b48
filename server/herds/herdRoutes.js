import { z } from 'zod';
import { ACCOUNT_SCHEMAS } from '../../src/herd/accounts.js';
import { createId } from '../../src/herd/ids.js';
import { PLANS } from '../../src/herd/plans.js';
import { getUser } from '../accounts/users.js';
import { herdParamsSchema, herdSchema, idSchema } from '../schemas.js';
import { createHerd, listHerds } from './herds.js';
import { listRecordEdits, MAX_HISTORY_EDITS } from './history.js';
import { listReceivedInvitations } from './invitations.js';
import { authorizeMember, authorizeOwner } from './membership.js';
import { applyPurchase } from './plans.js';

const MAX_RECEIPT_LENGTH = 100_000;

const newHerdBody = ACCOUNT_SCHEMAS.newHerd.extend({
  id: idSchema.optional().describe('Repeating a request with the same id creates no second herd.'),
});

const invitationSchema = z.object({
  id: idSchema,
  herdName: z.string(),
  ownerName: z.string(),
  ownerEmail: z.string(),
});

const editSchema = z.looseObject({
  userId: idSchema.nullable(),
  editedAt: z.number().describe('Epoch milliseconds.'),
  fields: z.looseObject({}),
  previousFields: z.looseObject({}),
  lostFieldNames: z.array(z.string()).describe('Fields for which a later edit had already won.'),
});

export async function registerHerdRoutes(server) {
  const { services } = server;
  const { pool } = services;

  server.get('/herds', {
    schema: {
      summary: 'List the user’s herds and open invitations',
      response: {
        200: z.object({ herds: z.array(herdSchema), invitations: z.array(invitationSchema) }),
      },
    },
    handler: async ({ user }) => ({
      herds: await listHerds(pool, user.id),
      invitations: await listReceivedInvitations(pool, user.id),
    }),
  });

  server.post('/herds', {
    schema: {
      summary: 'Create a herd on the Basic plan',
      body: newHerdBody,
      response: { 200: z.object({ herd: herdSchema }) },
    },
    async handler({ user, body }) {
      const { id = createId(), ...settings } = body;
      return { herd: await createHerd(pool, await getUser(pool, user.id), { id, settings }) };
    },
  });

  server.post('/herds/:herdId/purchases', {
    onRequest: authorizeOwner,
    schema: {
      summary: 'Set the plan from an app store receipt (owner only)',
      params: herdParamsSchema,
      body: z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
      response: { 200: z.object({ plan: z.enum(PLANS) }) },
    },
    handler: async ({ user, params, body }) => ({
      plan: await applyPurchase(services, { ...params, ...body, userId: user.id }),
    }),
  });

  server.get('/herds/:herdId/history/:recordId', {
    onRequest: authorizeMember,
    schema: {
      summary: `List a record’s last ${MAX_HISTORY_EDITS} edits, newest first`,
      params: herdParamsSchema.extend({ recordId: idSchema }),
      response: { 200: z.object({ edits: z.array(editSchema) }) },
    },
    handler: async ({ params }) => ({ edits: await listRecordEdits(pool, params) }),
  });
}
