import { expect, test } from '../support/browserTest.js';
import { buildCow } from '../support/records.js';
import { backUpHerd, readServerRecords, restoreHerd } from '../support/serverHerd.js';
import { buildCreateAction, signInClient } from '../support/syncClient.js';

/** React Native's AppState follows the document's visibility in a browser. */
function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('on coming to the foreground, a phone puts back what a restored server lost', async ({
  backend,
  openHerd,
}) => {
  const phone = await openHerd();
  const { owner, herd } = phone;
  const backup = await backUpHerd(backend.pool, herd.id);
  const cow = buildCow('101');
  const client = await signInClient(backend, owner, herd);
  await client.pushActions(buildCreateAction(cow));
  await expect(phone.getButton('Cows: 1')).toBeVisible();

  await setVisibility(phone.page, 'hidden');
  await restoreHerd(backend.pool, herd.id, backup);
  await setVisibility(phone.page, 'visible');

  await expect
    .poll(() => readServerRecords(backend.pool, herd.id))
    .toMatchObject({ [cow.id]: cow.fields });
  await phone.expectSyncStatus('synced');
  await expect(phone.getButton('Cows: 1')).toBeVisible();
});

test('a save behind a captive portal is sent by a retry once the portal is gone', async ({
  openHerd,
}) => {
  const phone = await openHerd({ records: [buildCow('101')] });
  const apiPattern = /\/(auth|sync)\//;
  await phone.page.route(apiPattern, (route) =>
    route.fulfill({ status: 401, contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  await phone.openTab('Cows');
  await phone.tapButton('Add cow');
  await phone.fillField('Tag', '102');
  await phone.tapButton('Save');
  await phone.expectSyncStatus('pending 1');

  await phone.page.unroute(apiPattern);
  await phone.expectSyncStatus('synced');
});
