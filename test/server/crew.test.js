import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createEmail, startTestServer } from '../support/testServer.js';

const backend = await startTestServer();
const { sendRequest } = backend;
after(backend.stop);

function inviteHelper({ owner, herd }, email) {
  return sendRequest(`POST /herds/${herd.id}/invitations`, { user: owner, body: { email } });
}

async function getCrew(herd, user) {
  return (await sendRequest(`GET /herds/${herd.id}/crew`, { user })).body;
}

async function listInvitations(user) {
  return (await sendRequest('GET /herds', { user })).body.invitations;
}

async function setUpInvitation() {
  const { owner, herd } = await backend.addHerd();
  const invitee = await backend.addUser({ name: 'Helper' });
  await inviteHelper({ owner, herd }, invitee.email);
  const [invitation] = await listInvitations(invitee);
  return { owner, herd, invitee, invitation };
}

function answerInvitation(answer, invitation, user) {
  return sendRequest(`POST /invitations/${answer}`, {
    user,
    body: { invitationId: invitation.id },
  });
}

function removeMember(herd, member, user) {
  return sendRequest(`DELETE /herds/${herd.id}/members/${member.id}`, { user });
}

test('an invitation names the herd and its owner', async () => {
  const { owner, invitation } = await setUpInvitation();
  const expected = { herdName: 'Willow Creek', ownerName: 'Owner', ownerEmail: owner.email };
  assert.deepEqual(invitation, { ...expected, id: invitation.id });
});

test('an invitation gives no access until it is accepted', async () => {
  const { herd, invitee } = await setUpInvitation();
  assert.equal((await getCrew(herd, invitee)).code, 'not_member');
});

test('accepting an invitation makes the user a helper', async () => {
  const { owner, herd, invitee, invitation } = await setUpInvitation();
  assert.deepEqual((await answerInvitation('accept', invitation, invitee)).body, { herd });
  assert.deepEqual(await getCrew(herd, owner), {
    members: [
      { userId: owner.id, name: 'Owner', email: owner.email, role: 'owner' },
      { userId: invitee.id, name: 'Helper', email: invitee.email, role: 'helper' },
    ],
    invitations: [],
  });
});

test('another user can neither accept nor decline an invitation', async () => {
  const { invitee, invitation } = await setUpInvitation();
  const { owner: outsider } = await backend.addHerd();
  assert.equal((await answerInvitation('accept', invitation, outsider)).status, 404);
  await answerInvitation('decline', invitation, outsider);
  assert.deepEqual(await listInvitations(invitee), [invitation]);
});

test('an owner cannot cancel an invitation of another herd through their own', async () => {
  const { invitee, invitation } = await setUpInvitation();
  const { owner, herd } = await backend.addHerd();
  await sendRequest(`DELETE /herds/${herd.id}/invitations/${invitation.id}`, { user: owner });
  assert.deepEqual(await listInvitations(invitee), [invitation]);
});

const INVITATION_ENDINGS = {
  declined: ({ invitation, invitee }) => answerInvitation('decline', invitation, invitee),
  cancelled: ({ herd, invitation, owner }) =>
    sendRequest(`DELETE /herds/${herd.id}/invitations/${invitation.id}`, { user: owner }),
  '30 days old': () =>
    backend.pool.query("UPDATE invitations SET expires_at = expires_at - interval '30 days'"),
};

for (const [ending, endInvitation] of Object.entries(INVITATION_ENDINGS)) {
  test(`an invitation that is ${ending} is closed`, async () => {
    const { owner, herd, invitee, invitation } = await setUpInvitation();
    await endInvitation({ owner, herd, invitee, invitation });
    assert.deepEqual(await listInvitations(invitee), []);
    assert.deepEqual((await getCrew(herd, owner)).invitations, []);
    assert.equal((await answerInvitation('accept', invitation, invitee)).status, 404);
  });
}

test('inviting an address twice leaves one invitation', async () => {
  const { owner, herd, invitee, invitation } = await setUpInvitation();
  await inviteHelper({ owner, herd }, invitee.email.toUpperCase());
  assert.deepEqual(await listInvitations(invitee), [invitation]);
});

test('a member cannot be invited', async () => {
  const { owner, herd } = await backend.addHerd();
  const { body } = await inviteHelper({ owner, herd }, owner.email);
  assert.deepEqual(body.fieldErrors, { email: 'That person is already in the crew' });
});

test('only the owner sees open invitations', async () => {
  const { owner, herd } = await backend.addHerd();
  await inviteHelper({ owner, herd }, createEmail());
  assert.equal((await getCrew(herd, owner)).invitations.length, 1);
  assert.deepEqual((await getCrew(herd, await backend.addHelper(herd))).invitations, []);
});

test('a removed helper loses access at once', async () => {
  const { owner, herd } = await backend.addHerd();
  const helper = await backend.addHelper(herd);
  const { accessToken } = await backend.signIn(helper);
  await removeMember(herd, helper, owner);
  const { body } = await sendRequest(`GET /sync/pull?herdId=${herd.id}`, { accessToken });
  assert.equal(body.code, 'not_member');
});

test('a helper can leave', async () => {
  const { herd } = await backend.addHerd();
  const helper = await backend.addHelper(herd);
  await removeMember(herd, helper, helper);
  assert.deepEqual((await sendRequest('GET /herds', { user: helper })).body.herds, []);
});

test('the owner cannot leave', async () => {
  const { owner, herd } = await backend.addHerd();
  assert.equal((await removeMember(herd, owner, owner)).body.code, 'owner_cannot_leave');
  assert.equal((await getCrew(herd, owner)).members.length, 1);
});
