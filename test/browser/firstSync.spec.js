import { noop, range } from 'es-toolkit';
import { submitSignIn } from '../support/accountSteps.js';
import { expect, test } from '../support/browserTest.js';
import { buildCow } from '../support/records.js';

const PULL_URL_PATTERN = /\/sync\/pull/;

/** Opens a herd of 30 cows, and passes each pull after a first page of 20 to `handleLaterPage`. */
async function startFirstSync({ backend, openPhone }, handleLaterPage) {
  const records = range(1, 31).map((tag) => buildCow(String(tag)));
  const { owner, herd } = await backend.addHerd({ records });
  const phone = await openPhone();
  await phone.page.route(PULL_URL_PATTERN, (route) => {
    const url = new URL(route.request().url());
    if (url.searchParams.get('since') !== '0') return handleLaterPage(route);
    url.searchParams.set('limit', '20');
    return route.continue({ url: url.href });
  });
  await submitSignIn(phone, owner);
  await phone.page.getByRole('button', { name: herd.name }).click();
  return phone;
}

test('a first sync shows its progress and lists cows, and counts them at its end', async ({
  backend,
  openPhone,
}) => {
  const heldRoutes = [];
  const phone = await startFirstSync({ backend, openPhone }, (route) => heldRoutes.push(route));
  await expect(phone.getByRole('progressbar', 'Getting your records')).toBeVisible();
  await expect(phone.getButton('Cows, still counting')).toBeVisible();
  await phone.expectAccessible();
  await phone.openTab('Calves');
  await expect(phone.getText('Nothing to show so far')).toBeVisible();
  await phone.openTab('Cows');
  await phone.getByTestId('cow-1').click();
  await expect(phone.getByTestId('cow-card')).toBeVisible();

  await heldRoutes.at(-1).continue();
  await phone.openTab('Home');
  await expect(phone.getButton('Cows: 30')).toBeVisible();
});

test('an interrupted first sync says that the herd is partial', async ({ backend, openPhone }) => {
  const phone = await startFirstSync({ backend, openPhone }, (route) => route.abort());
  await expect(phone.getText(/^Only part of this herd/)).toBeVisible();
});

test('an inner screen also says that the herd is partial', async ({ backend, openPhone }) => {
  const phone = await startFirstSync({ backend, openPhone }, (route) => route.abort());
  await phone.openTab('Cows');
  await phone.getByTestId('cow-1').click();
  await expect(phone.getByTestId('cow-card')).toBeVisible();
  await expect(phone.getText(/^Only part of this herd/)).toBeVisible();
});

test('reports wait until an interrupted first sync has finished', async ({
  backend,
  openPhone,
}) => {
  const phone = await startFirstSync({ backend, openPhone }, (route) => route.abort());
  await phone.openTab('Reports');
  await expect(phone.getText('Not ready yet')).toBeVisible();
  await phone.expectAccessible();
  await phone.page.unroute(PULL_URL_PATTERN);
  await expect(phone.getButton('Sync status: synced')).toBeVisible();
  await expect(phone.getText('Not ready yet')).toBeHidden();
});

test('a list that is empty during a first sync keeps its Add button', async ({
  backend,
  openPhone,
}) => {
  const phone = await startFirstSync({ backend, openPhone }, noop);
  for (const [tabName, buttonName] of [
    ['Calves', 'Add calving'],
    ['Breeding', 'Add breeding'],
    ['Semen Tank', 'Add lot'],
  ]) {
    await phone.openTab(tabName);
    await expect(phone.getText('Nothing to show so far')).toBeVisible();
    await expect(phone.getButton(buttonName)).toBeVisible();
  }
});
