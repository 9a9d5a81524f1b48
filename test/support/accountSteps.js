import { expect } from '@playwright/test';
import { PASSWORD } from './testServer.js';

export async function submitSignIn(phone, { email }, password = PASSWORD) {
  await phone.fillField('E-mail', email);
  await phone.fillField('Password', password);
  await phone.tapButton('Sign in');
}

/** Opens Settings from a tab's first screen, and taps the button `name`. */
export async function tapInSettings(phone, name) {
  await phone.tapButton(/^Sync status: /);
  await phone.tapButton(name);
}

export async function addCow(phone, tag) {
  await phone.openTab('Cows');
  await phone.getButton('Add cow').first().click();
  await phone.fillField('Tag', tag);
  await phone.tapButton('Save');
  await expect(phone.getByTestId(`cow-${tag}`)).toBeVisible();
}

/** Returns `[tag, id of the last editor]` for each cow on the server in the only herd of `owner`. */
export async function listServerCows(backend, owner) {
  const { records } = (await backend.sendRequest('GET /sync/pull', { user: owner })).body;
  return records
    .filter(({ table }) => table === 'cows')
    .map(({ fields, updatedBy }) => [fields.tag, updatedBy]);
}
