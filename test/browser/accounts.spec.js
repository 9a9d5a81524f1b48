import { addCow, listServerCows, submitSignIn, tapInSettings } from '../support/accountSteps.js';
import { expect, test } from '../support/browserTest.js';
import { buildCow } from '../support/records.js';
import { createEmail, findCode, PASSWORD } from '../support/testServer.js';

const NEW_PASSWORD = 'a new long password';

async function resetPassword(phone, backend, { email }) {
  await phone.tapButton('Forgot password?');
  await phone.tapButton('Send code');
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.fillField('Code', findCode(backend.findLastMail(email)));
  await phone.tapButton('Set new password');
}

test('check 1: a new user signs up, creates a first herd and sees "No cows yet"', async ({
  backend,
  openPhone,
}) => {
  const email = createEmail();
  const phone = await openPhone();
  await phone.tapButton('Create account');
  await phone.fillField('Your name', 'Owner');
  await phone.fillField('E-mail', email);
  await phone.fillField('Password', PASSWORD);
  await phone.tapButton('Send code');
  await expect(phone.getField('Code')).toBeVisible();
  await phone.fillField('Code', findCode(backend.findLastMail(email)));
  await phone.tapButton('Create account');

  await expect(phone.getText('Create your first herd')).toBeVisible();
  await phone.fillField('Herd name', 'Dry Fork');
  await phone.tapButton('Create herd');
  await expect(phone.getByRole('heading', 'Dry Fork')).toBeVisible();
  await phone.openTab('Cows');
  await expect(phone.getText('No cows yet')).toBeVisible();
});

test('a refused or unreachable sign-in says why and keeps what was typed', async ({
  backend,
  openPhone,
}) => {
  const user = await backend.addUser();
  const phone = await openPhone();
  await submitSignIn(phone, user, 'a wrong password');
  await expect(phone.getText('That e-mail or password is not right')).toBeVisible();
  await phone.goOffline();
  await phone.tapButton('Sign in');
  await expect(phone.getText('Calfside could not be reached')).toBeVisible();
  await expect(phone.getField('E-mail')).toHaveValue(user.email);
});

test('after the first sign-in the app and the herd picker open with no network', async ({
  backend,
  openPhone,
}) => {
  const { owner } = await backend.addHerd({ records: [buildCow('101')] });
  const phone = await openPhone();
  await submitSignIn(phone, owner);
  await phone.tapButton(/^Willow Creek/);
  await phone.expectSyncStatus('synced');

  await phone.goOffline();
  await phone.restartApp();
  await phone.expectSyncStatus('offline');
  await tapInSettings(phone, 'Switch herd');
  await phone.tapButton(/^Willow Creek/);
  await phone.openTab('Cows');
  await expect(phone.getByTestId('cow-101')).toBeVisible();
});

test('a forgotten password is reset with a mailed code', async ({ backend, openPhone }) => {
  const { owner } = await backend.addHerd();
  const phone = await openPhone();
  await phone.fillField('E-mail', owner.email);
  await resetPassword(phone, backend, owner);
  await expect(phone.getButton(/^Willow Creek/)).toBeVisible();
});

test('a password reset from inside a herd returns to Settings, still syncing', async ({
  backend,
  openHerd,
}) => {
  const phone = await openHerd();
  await tapInSettings(phone, 'Change password');
  await resetPassword(phone, backend, phone.owner);
  await expect(phone.getByRole('heading', 'Settings')).toBeVisible();
  await addCow(phone, '7');
  await expect.poll(() => listServerCows(backend, phone.owner)).toHaveLength(1);
});

test('after a password change another phone goes on recording, and sends it on signing in again', async ({
  backend,
  openHerd,
  openPhone,
}) => {
  const phone = await openHerd();
  const { owner, herd } = phone;
  const otherPhone = await openPhone({ user: owner, herd });
  await tapInSettings(phone, 'Change password');
  await phone.fillField('Current password', PASSWORD);
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.tapButton('Change password');
  await expect(phone.getText('Password changed')).toBeVisible();

  await addCow(otherPhone, '7');
  await otherPhone.expectSyncStatus('pending 1');
  await otherPhone.tapButton(/Sign in again/);
  await submitSignIn(otherPhone, owner, NEW_PASSWORD);
  await otherPhone.expectSyncStatus('synced');
  expect(await listServerCows(backend, owner)).toEqual([['7', owner.id]]);
});

test('a second user on one phone never sends the first user’s work', async ({
  backend,
  openHerd,
}) => {
  const phone = await openHerd();
  const { owner, herd } = phone;
  const helper = await backend.addHelper(herd);
  await phone.goOffline();
  await addCow(phone, '7');
  await tapInSettings(phone, 'Sign out');
  await expect(phone.getText('1 change has not been sent yet')).toBeVisible();
  await phone.tapButton('Sign out anyway');
  await expect(phone.getByRole('heading', 'Calfside')).toBeVisible();
  await phone.goOnline();

  await submitSignIn(phone, helper);
  await phone.tapButton(/^Willow Creek/);
  await phone.expectSyncStatus('synced');
  expect(await listServerCows(backend, owner)).toEqual([]);

  await tapInSettings(phone, 'Sign out');
  await phone.tapButton('Yes, sign out');
  await submitSignIn(phone, owner);
  await phone.expectSyncStatus('synced');
  expect(await listServerCows(backend, owner)).toEqual([['7', owner.id]]);
});

test('deleting an account says what happens to each herd, and signs out', async ({
  backend,
  openPhone,
}) => {
  const { herd: helpedHerd } = await backend.addHerd({ settings: { name: 'Dry Fork' } });
  const { owner: user, herd } = await backend.addHerd({
    owner: await backend.addHelper(helpedHerd),
  });
  const phone = await openPhone({ user, herd });
  await tapInSettings(phone, 'Delete account');
  await expect(phone.getText('This herd and all its records are erased')).toBeVisible();
  await expect(phone.getText('You leave the crew')).toBeVisible();
  await expect(phone.getButton('Save a full copy')).toHaveCount(2);

  await phone.fillField('Password', PASSWORD);
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete for good');
  await expect(phone.getText('Your account was deleted')).toBeVisible();
  await submitSignIn(phone, user);
  await expect(phone.getText('That e-mail or password is not right')).toBeVisible();
});
