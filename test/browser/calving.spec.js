import {
  fillCalving,
  getPastDay,
  openCalfDetail,
  openCowDetail,
  submitCalving,
} from '../support/animalScreens.js';
import { expect, test } from '../support/browserTest.js';
import { buildBreeding, buildCalf, buildCow } from '../support/records.js';
import { countTaps } from '../support/tapCounter.js';

const dueCow = buildCow('101', { breed: 'Hereford' });
const calvedCow = buildCow('300');
const unbredCow = buildCow('214');
const previousCalf = buildCalf(calvedCow, {
  tag: 'WC-40',
  birthDate: getPastDay(0),
  birthWeight: 75,
});
const aiBreeding = buildBreeding(dueCow, {
  date: getPastDay(280),
  sireName: 'Ridge Line',
  status: 'confirmed',
  checkDate: getPastDay(200),
});
const records = [dueCow, calvedCow, unbredCow, previousCalf, aiBreeding];

async function enterSexAndWeight(phone) {
  await phone.selectChoice('Sex', 'Heifer');
  await phone.fillField('Birth weight (lb)', '78');
  await submitCalving(phone);
}

test('check 9: Create calving prefills the form, and the breeding then shows as calved', async ({
  openHerd,
}) => {
  const phone = await openHerd({ plan: 'premier', records });
  await phone.openTab('Breeding');
  await expect(phone.getByTestId('breeding-101')).toContainText('Confirmed');
  await phone.tapButton('Create calving');
  await expect(phone.getButton('Dam: 101')).toBeVisible();
  await expect(phone.getButton('Sire: Ridge Line')).toBeVisible();
  await expect(phone.getButton('Breed: Hereford')).toBeVisible();
  await enterSexAndWeight(phone);
  await phone.tapButton('Back');
  await expect(phone.getByTestId('breeding-101')).toContainText('Calved');
});

test('check 12: "Add calf to cows list" makes a cow with the same tag, linked from the calf', async ({
  openHerd,
}) => {
  const phone = await openHerd({ plan: 'plus', records });
  await fillCalving(phone, { damTag: '101', tag: '601' });
  await phone.getByRole('checkbox', 'Add calf to cows list').click();
  await submitCalving(phone);
  await phone.tapButton('In the cows list as 601');
  await expect(phone.getByTestId('cow-card')).toContainText('Dam: 101');
  await phone.openTab('Cows');
  await expect(phone.getByTestId('cow-601')).toBeVisible();
});

test('taps: calving of a cow shown as due, from Home, with sex and weight (budget 6)', async ({
  openHerd,
}) => {
  const phone = await openHerd({ plan: 'basic', records });
  const tapCount = await countTaps(phone.page, async () => {
    await phone.getByTestId('due-101').click();
    await enterSexAndWeight(phone);
  });
  expect(tapCount).toBe(5);
  await expect(phone.getByTestId('calf-card')).toHaveText(/WC-41.*78 lb.*Dam: 101.*Ridge Line/);
});

test('taps: calving of any other cow, from Home, with sex and weight (budget 10)', async ({
  openHerd,
}) => {
  const phone = await openHerd({ plan: 'basic', records });
  const tapCount = await countTaps(phone.page, async () => {
    await phone.tapButton('Add calving');
    await expect(phone.getField('Search by tag')).toBeFocused();
    await phone.pickAnimal('cow', '214');
    await enterSexAndWeight(phone);
  });
  expect(tapCount).toBe(9);
  await expect(phone.getByTestId('calf-card')).toHaveText(/WC-41.*78 lb.*Dam: 214/);
});

test('a change of dam updates the suggestions, but not what the user entered', async ({
  openHerd,
}) => {
  const phone = await openHerd({ records });
  await fillCalving(phone, { damTag: '214' });
  await phone.tapButton('Same as dam');
  await phone.tapButton(/^Sire: /);
  await phone.fillField('Find or type a name', 'North Fork');
  await phone.tapButton('Use “North Fork”');
  await phone.tapButton('Dam: 214');
  await phone.pickAnimal('cow', '101');
  await expect(phone.getButton('Breed: Hereford')).toBeVisible();
  await expect(phone.getButton('Sire: North Fork')).toBeVisible();
  await expect(phone.getField('Calf tag')).toHaveValue('214');
});

test('a twin takes one tap beyond its own sex', async ({ openHerd }) => {
  const phone = await openHerd({ records });
  await fillCalving(phone, { damTag: '101' });
  await phone.tapButton('Save and add a twin');
  await expect(phone.getField('Calf tag')).toHaveValue('WC-42');
  await phone.selectChoice('Sex', 'Bull');
  await submitCalving(phone);
  await expect(phone.getButton('Twin WC-41')).toBeVisible();
});

test('a stillborn calf does not use up the suggested tag', async ({ openHerd }) => {
  const phone = await openHerd({ records });
  await fillCalving(phone, { damTag: '101' });
  await phone.getByRole('checkbox', 'Stillborn').click();
  await submitCalving(phone);
  await expect(phone.getByTestId('calf-card')).toHaveText(/^No tag.*Stillborn/);
});

test('an embryo calf takes an outside donor and a recipient', async ({ openHerd }) => {
  const phone = await openHerd({ plan: 'plus', records });
  await phone.tapButton('Add calving');
  await phone.fillField('Search by tag', 'X9');
  await phone.tapButton('Use “X9” as an outside donor');
  await phone.tapButton(/^Recipient cow: /);
  await phone.pickAnimal('cow', '214');
  await enterSexAndWeight(phone);
  await expect(phone.getByTestId('calf-card')).toHaveText(/Embryo.*Dam: X9/);
  await expect(phone.getButton('Recipient cow 214')).toBeVisible();
});

test('a refused weight shows its reason and keeps the entries', async ({ openHerd }) => {
  const phone = await openHerd({ records });
  await fillCalving(phone, { damTag: '101', tag: '601' });
  await phone.fillField('Birth weight (lb)', '0');
  await phone.tapButton('Save');
  await expect(phone.getText('Weight must be greater than 0')).toBeVisible();
  await expect(phone.getField('Calf tag')).toHaveValue('601');
});

test('editing the dam of a calf keeps its tag and moves the calving', async ({ openHerd }) => {
  const phone = await openHerd({ records });
  await openCalfDetail(phone, 'WC-40');
  await phone.tapButton('Edit calf');
  await phone.tapButton('Dam: 300');
  await phone.pickAnimal('cow', '101');
  await submitCalving(phone);
  await openCowDetail(phone, '101');
  await expect(phone.getByRole('group', 'Productivity')).toContainText('WC-40');
});
