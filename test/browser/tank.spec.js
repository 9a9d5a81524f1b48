import { openBreeding, pickSemenLot, startBreeding } from '../support/breedingSteps.js';
import { expect, test } from '../support/browserTest.js';
import { buildCow, buildStockedLot } from '../support/records.js';

const COWS = [buildCow('101'), buildCow('102')];
const BULL_LABEL = 'Ridge Line';

async function saveAiFromLot(phone, tag) {
  await startBreeding(phone, { tag, method: 'AI' });
  await pickSemenLot(phone, BULL_LABEL);
  await phone.tapButton('Save');
}

async function openLot(phone) {
  await phone.openTab('Semen Tank');
  await phone.getByTestId(`lot-${BULL_LABEL}`).click();
}

async function expectOnHand(phone, count) {
  await expect(phone.getByTestId('figure-On hand')).toHaveText(`${count}On hand`);
}

test('check 4: an AI takes the last straw, and the next breeding from that lot is refused', async ({
  openHerd,
}) => {
  const phone = await openHerd({ plan: 'basic', records: COWS });
  await phone.openTab('Semen Tank');
  await phone.tapButton('Add lot');
  await phone.tapButton(/^Bull: /);
  await phone.fillField('Find or type a name', BULL_LABEL);
  await phone.tapButton(`Use “${BULL_LABEL}”`);
  await phone.fillField('Canister', 2);
  await phone.fillField('Count', 1);
  await phone.fillField('Cost per unit ($)', 25);
  await phone.tapButton('Save');
  await expect(phone.getByRole('heading', 'Canister 2')).toBeVisible();
  await expect(phone.getByTestId('figure-Value on hand')).toContainText('$25');

  await saveAiFromLot(phone, '101');
  await expect(phone.getByTestId('breeding-101')).toContainText(`Sire: ${BULL_LABEL}`);
  await openLot(phone);
  await expectOnHand(phone, 0);
  await expect(phone.getByTestId('movement')).toHaveText([/Used on cow 101/, /Received/]);

  await saveAiFromLot(phone, '102');
  await expect(phone.getText('No straws left in this lot')).toBeVisible();
  await expect(phone.getButton('Cow: 102')).toBeVisible();
});

test('a breeding refused for an empty lot can be saved without the lot', async ({ openHerd }) => {
  const phone = await openHerd({ records: [...COWS, ...buildStockedLot(0)] });
  await saveAiFromLot(phone, '101');
  await phone.tapButton('Save without a lot');
  await expect(phone.getByTestId('breeding-101')).toContainText(`Sire: ${BULL_LABEL}`);
});

test('a breeding refused for an empty lot saves once the count is corrected', async ({
  openHerd,
}) => {
  const phone = await openHerd({ records: [...COWS, ...buildStockedLot(0)] });
  await saveAiFromLot(phone, '101');
  await phone.tapButton('Correct the count');
  await phone.fillField('Count', 5);
  await phone.tapButton('Save');
  await expect(phone.getText('5 straws left')).toBeVisible();
  await phone.tapButton('Save');
  await openLot(phone);
  await expectOnHand(phone, 4);
});

test('deleting a breeding gives its straw back', async ({ openHerd }) => {
  const phone = await openHerd({ records: [...COWS, ...buildStockedLot(1)] });
  await saveAiFromLot(phone, '101');
  await openBreeding(phone, '101');
  await phone.tapButton('Delete breeding');
  await phone.tapButton('Delete');
  await expect(phone.getText('No breedings yet')).toBeVisible();
  await openLot(phone);
  await expectOnHand(phone, 1);
});

test('two offline phones that use the last straw keep both breedings and get a recount', async ({
  openHerd,
  openPhone,
}) => {
  const phone = await openHerd({ records: [...COWS, ...buildStockedLot(1)] });
  const secondPhone = await openPhone({ user: phone.owner, herd: phone.herd });
  await Promise.all([phone.goOffline(), secondPhone.goOffline()]);
  await Promise.all([saveAiFromLot(phone, '101'), saveAiFromLot(secondPhone, '102')]);
  await Promise.all([
    phone.expectSyncStatus('pending 1'),
    secondPhone.expectSyncStatus('pending 1'),
  ]);
  await Promise.all([phone.goOnline(), secondPhone.goOnline()]);
  await expect(phone.getByTestId(/^breeding-/)).toHaveCount(2);

  await openLot(phone);
  await expectOnHand(phone, 0);
  await phone.tapButton(/Recount it/);
  await phone.fillField('Count', 3);
  await phone.tapButton('Save');
  await expectOnHand(phone, 3);
});
