import { INVITATION_LIFETIME_DAYS } from '../../src/herd/accounts.js';
import { runTransaction } from '../database.js';
import { HttpError } from '../errors.js';
import { deliverMail } from '../mail.js';
import { openHerdWriter } from '../sync/herdWriter.js';
import { listMembers } from './crew.js';
import { addMember, getMemberHerd } from './herds.js';

export async function listSentInvitations(pool, herdId) {
  const { rows } = await pool.query(
    'SELECT * FROM invitations WHERE herd_id = $1 AND expires_at > now() ORDER BY email',
    [herdId],
  );
  return rows.map((row) => ({
    id: row.id,
    email: row.email,
    expiresAt: row.expires_at.toISOString(),
  }));
}

export async function listReceivedInvitations(pool, userId) {
  const { rows } = await pool.query(
    `SELECT invitations.id, records.body, owner.name, owner.email FROM users
     JOIN invitations ON invitations.email = users.email AND expires_at > now()
     JOIN records ON records.herd_id = invitations.herd_id AND records.id = invitations.herd_id
     JOIN members ON members.herd_id = invitations.herd_id AND role = 'owner'
     JOIN users AS owner ON owner.id = members.user_id
     WHERE users.id = $1 ORDER BY expires_at`,
    [userId],
  );
  return rows.map((row) => ({
    id: row.id,
    herdName: JSON.parse(row.body).fields.name,
    ownerName: row.name,
    ownerEmail: row.email,
  }));
}

function composeInvitationMail({ owner, herd, email }) {
  // On one line, so that a herd's name cannot pass for a paragraph of ours.
  const herdName = herd.name.replace(/[\p{Cc}\s]+/gu, ' ');
  return {
    to: email,
    subject: 'You are invited to help with a herd in Calfside',
    paragraphs: [
      `${owner.name} (${owner.email}) has invited you to help keep the records of “${herdName}”.`,
      `Open the Calfside app, and sign in or create an account as ${email}. The invitation is under “Your herds” for the next ${INVITATION_LIFETIME_DAYS} days.`,
      'If you do not know this person, you can ignore this e-mail.',
    ],
  };
}

/** Inviting an address again sends the mail again and renews its invitation. */
export async function inviteHelper({ pool, mailer, rateLimits }, { herdId, owner, email }) {
  if ((await listMembers(pool, herdId)).some((member) => member.email === email)) {
    const message = 'That person is already in the crew';
    throw new HttpError(409, 'already_member', message, { fieldName: 'email' });
  }
  await rateLimits.countAttempt({ invitationsByUser: owner.id, invitationsByEmail: email });
  const herd = await getMemberHerd(pool, herdId, owner.id);
  // Mailed first, so that an error reply always means that nobody was invited.
  await deliverMail(mailer, composeInvitationMail({ owner, herd, email }));
  await pool.query(
    `INSERT INTO invitations (herd_id, email, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))
     ON CONFLICT (herd_id, email) DO UPDATE SET expires_at = excluded.expires_at`,
    [herdId, email, INVITATION_LIFETIME_DAYS],
  );
}

export async function cancelInvitation(pool, { herdId, invitationId }) {
  await pool.query('DELETE FROM invitations WHERE id = $1 AND herd_id = $2', [
    invitationId,
    herdId,
  ]);
}

export async function declineInvitation(pool, { user, invitationId }) {
  await pool.query('DELETE FROM invitations WHERE id = $1 AND email = $2', [
    invitationId,
    user.email,
  ]);
}

/** Makes `user` a helper, and returns the herd. */
export function acceptInvitation(pool, { user, invitationId }) {
  return runTransaction(pool, async (client) => {
    const { rows } = await client.query(
      'DELETE FROM invitations WHERE id = $1 AND email = $2 AND expires_at > now() RETURNING herd_id',
      [invitationId, user.email],
    );
    if (rows.length === 0) {
      const message = 'That invitation is no longer open. Ask the herd’s owner for a new one.';
      throw new HttpError(404, 'no_invitation', message);
    }
    const writer = await openHerdWriter(client, rows[0].herd_id, user.id);
    await addMember(writer, user, 'helper');
    await writer.flush();
    return getMemberHerd(client, writer.herdId, user.id);
  });
}
