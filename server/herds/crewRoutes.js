import { z } from 'zod';
import { ACCOUNT_SCHEMAS } from '../../src/herd/accounts.js';
import { getUser } from '../accounts/users.js';
import { emptyReplySchema, herdParamsSchema, herdSchema, idSchema } from '../schemas.js';
import { listMembers, removeMember } from './crew.js';
import {
  acceptInvitation,
  cancelInvitation,
  declineInvitation,
  inviteHelper,
  listSentInvitations,
} from './invitations.js';
import { authorizeMember, authorizeOwner } from './membership.js';

const invitationIdBody = z.object({ invitationId: idSchema });

const crewSchema = z.object({
  members: z.array(
    z.object({
      userId: idSchema,
      name: z.string(),
      email: z.string(),
      role: z.enum(['owner', 'helper']),
    }),
  ),
  invitations: z
    .array(z.object({ id: idSchema, email: z.string(), expiresAt: z.string() }))
    .describe('Always empty for a helper.'),
});

function authorizeOwnerOrSelf(request) {
  const isSelf = request.params.userId === request.user.id;
  return isSelf ? authorizeMember(request) : authorizeOwner(request);
}

export async function registerCrewRoutes(server) {
  const { services } = server;
  const { pool } = services;

  server.get('/herds/:herdId/crew', {
    onRequest: authorizeMember,
    schema: {
      summary: 'List the herd’s members and open invitations',
      params: herdParamsSchema,
      response: { 200: crewSchema },
    },
    handler: async ({ user, params: { herdId } }) => ({
      members: await listMembers(pool, herdId),
      invitations: user.role === 'owner' ? await listSentInvitations(pool, herdId) : [],
    }),
  });

  server.delete('/herds/:herdId/members/:userId', {
    onRequest: authorizeOwnerOrSelf,
    schema: {
      summary: 'Remove a helper (owner only), or leave the herd',
      params: herdParamsSchema.extend({ userId: idSchema }),
      response: { 200: emptyReplySchema },
    },
    async handler({ user, params }) {
      await removeMember(pool, { ...params, removedBy: user.id });
      return {};
    },
  });

  server.post('/herds/:herdId/invitations', {
    onRequest: authorizeOwner,
    schema: {
      summary: 'Invite a helper by e-mail (owner only)',
      params: herdParamsSchema,
      body: ACCOUNT_SCHEMAS.emailOnly,
      response: { 200: emptyReplySchema },
    },
    async handler({ user, params, body }) {
      await inviteHelper(services, { ...params, ...body, owner: await getUser(pool, user.id) });
      return {};
    },
  });

  server.delete('/herds/:herdId/invitations/:invitationId', {
    onRequest: authorizeOwner,
    schema: {
      summary: 'Cancel an invitation (owner only)',
      params: herdParamsSchema.extend({ invitationId: idSchema }),
      response: { 200: emptyReplySchema },
    },
    async handler({ params }) {
      await cancelInvitation(pool, params);
      return {};
    },
  });

  server.post('/invitations/accept', {
    schema: {
      summary: 'Accept an invitation that was sent to the user’s e-mail',
      body: invitationIdBody,
      response: { 200: z.object({ herd: herdSchema }) },
    },
    handler: async ({ user, body }) => ({
      herd: await acceptInvitation(pool, { ...body, user: await getUser(pool, user.id) }),
    }),
  });

  server.post('/invitations/decline', {
    schema: {
      summary: 'Decline an invitation that was sent to the user’s e-mail',
      body: invitationIdBody,
      response: { 200: emptyReplySchema },
    },
    async handler({ user, body }) {
      await declineInvitation(pool, { ...body, user: await getUser(pool, user.id) });
      return {};
    },
  });
}
