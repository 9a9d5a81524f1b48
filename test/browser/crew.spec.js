import { addCow, listServerCows, tapInSettings } from '../support/accountSteps.js';
import { expect, test } from '../support/browserTest.js';
import { buildCow } from '../support/records.js';
import { createEmail } from '../support/testServer.js';

async function inviteHelper(phone, email) {
  await phone.tapButton('Invite a helper');
  await phone.fillField('Helper’s e-mail', email);
  await phone.tapButton('Send invitation');
  await expect(phone.getButton(`Cancel invitation to ${email}`)).toBeVisible();
}

test('an invited helper joins, and their record reaches the owner’s phone', async ({
  backend,
  openHerd,
  openPhone,
}) => {
  const ownerPhone = await openHerd();
  const helper = await backend.addUser({ name: 'Helper' });
  await tapInSettings(ownerPhone, 'Crew');
  await inviteHelper(ownerPhone, helper.email);

  const helperPhone = await openPhone({ user: helper });
  await helperPhone.tapButton('Join Willow Creek');
  await addCow(helperPhone, '7');
  await ownerPhone.openTab('Cows');
  await expect(ownerPhone.getByTestId('cow-7')).toBeVisible();
});

test('a removed helper keeps unsent work, and sends it when invited back', async ({
  backend,
  openHerd,
  openPhone,
}) => {
  const ownerPhone = await openHerd();
  const { owner, herd } = ownerPhone;
  const helper = await backend.addHelper(herd);
  const helperPhone = await openPhone({ user: helper, herd });
  await helperPhone.goOffline();
  await addCow(helperPhone, '7');

  await tapInSettings(ownerPhone, 'Crew');
  await ownerPhone.tapButton('Remove Helper');
  await ownerPhone.tapButton('Remove from crew');
  await expect(ownerPhone.getText('Removed Helper')).toBeVisible();
  await helperPhone.goOnline();
  await expect(helperPhone.getText('You are no longer in this herd’s crew')).toBeVisible();
  expect(await listServerCows(backend, owner)).toEqual([]);

  await inviteHelper(ownerPhone, helper.email);
  await tapInSettings(helperPhone, 'Switch herd');
  await helperPhone.tapButton('Join Willow Creek');
  await helperPhone.expectSyncStatus('synced');
  expect(await listServerCows(backend, owner)).toEqual([['7', helper.id]]);
});

test('a helper leaves a herd and erases it from the phone', async ({ backend, openPhone }) => {
  const { herd } = await backend.addHerd({ records: [buildCow('101')] });
  const phone = await openPhone({ user: await backend.addHelper(herd), herd });
  await tapInSettings(phone, 'Crew');
  await phone.tapButton('Leave this herd');
  await phone.tapButton('Leave');
  await phone.tapButton('Erase Willow Creek from this phone');
  await phone.tapButton('Erase');
  await expect(phone.getText('Create your first herd')).toBeVisible();
});

test('the owner cancels an invitation', async ({ openHerd }) => {
  const phone = await openHerd();
  const email = createEmail();
  await tapInSettings(phone, 'Crew');
  await inviteHelper(phone, email);
  await phone.tapButton(`Cancel invitation to ${email}`);
  await expect(phone.getText(email)).toBeHidden();
});

test('an invitation can be declined', async ({ backend, openPhone }) => {
  const { owner, herd } = await backend.addHerd();
  const user = await backend.addUser();
  await backend.sendRequest(`POST /herds/${herd.id}/invitations`, {
    user: owner,
    body: { email: user.email },
  });
  const phone = await openPhone({ user });
  await phone.tapButton('Decline Willow Creek');
  await phone.tapButton('Decline invitation');
  await expect(phone.getText('Create your first herd')).toBeVisible();
});
