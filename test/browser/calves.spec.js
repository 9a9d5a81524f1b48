import { getPastDay, openCalfDetail, openCowDetail } from '../support/animalScreens.js';
import { expect, test } from '../support/browserTest.js';
import { buildCalf, buildCow } from '../support/records.js';

const dam = buildCow('101');

function buildRecords(calfFields) {
  return [dam, buildCalf(dam, { tag: '601', birthDate: getPastDay(200), ...calfFields })];
}

async function addWeaningWeight(phone, tag, weight) {
  await openCalfDetail(phone, tag);
  await phone.tapButton(/^Add weaning weight/);
  await phone.fillField('Weaning weight (lb)', weight);
  await phone.tapButton('Save');
  await expect(phone.getText(`Weaning weight ${weight} lb`)).toBeVisible();
}

test('check 5: born at 80 lb and weaned at 200 days weighing 560 lb shows 572', async ({
  openHerd,
}) => {
  const phone = await openHerd({ plan: 'basic', records: buildRecords({ birthWeight: 80 }) });
  await addWeaningWeight(phone, '601', 560);
  await expect(phone.getByTestId('figure-Adjusted 205-day weight')).toContainText('572 lb');
});

test('check 6: heifers adjusted to 500, 550 and 600 have ratios 91, 100 and 109', async ({
  openHerd,
}) => {
  const heifers = [
    { tag: '601', weight: 500, expectedRatio: '91' },
    { tag: '602', weight: 550, expectedRatio: '100' },
    { tag: '603', weight: 600, expectedRatio: '109' },
  ];
  const records = heifers.flatMap(({ tag }) => {
    const cow = buildCow(`D${tag}`);
    return [cow, buildCalf(cow, { tag, birthDate: getPastDay(205), birthWeight: 70 })];
  });
  const phone = await openHerd({ plan: 'basic', records });
  for (const { tag, weight } of heifers) await addWeaningWeight(phone, tag, weight);
  for (const { tag, expectedRatio } of heifers) {
    await openCalfDetail(phone, tag);
    await expect(phone.getByTestId('figure-Weaning ratio')).toContainText(expectedRatio);
  }
});

test('a calf weaned at 150 days with no birth weight shows an estimate and a warning', async ({
  openHerd,
}) => {
  const records = buildRecords({ weanDate: getPastDay(50), weanWeight: 400 });
  const phone = await openHerd({ records });
  await openCalfDetail(phone, '601');
  await expect(phone.getByTestId('figure-Adjusted 205-day weight')).toHaveText(/521 lb.*Estimated/);
  await expect(phone.getText('Weighed at 150 days, outside 160–250 days')).toBeVisible();
});

test('a yearling from the ready list is weighed on its suggested date', async ({ openHerd }) => {
  const records = buildRecords({
    birthDate: getPastDay(370),
    weanDate: getPastDay(165),
    weanWeight: 560,
  });
  const phone = await openHerd({ records });
  await phone.openTab('Calves');
  await phone.tapButton('1 calf ready for a yearling weight');
  await phone.getByTestId('calf-601').click();
  await phone.tapButton(/^Add yearling weight/);
  await phone.fillField('Yearling weight (lb)', 900);
  await phone.tapButton(/^Use the suggested date/);
  await phone.tapButton('Save');
  await expect(phone.getByTestId('figure-Adjusted 365-day weight')).toContainText('900 lb');
  await phone.tapButton('Back');
  await expect(phone.getText('No calves are ready to weigh')).toBeVisible();
});

test('a list of calves ready to wean leads to the chute', async ({ openHerd }) => {
  const phone = await openHerd({ records: buildRecords() });
  await phone.openTab('Calves');
  await phone.selectFromDropdown('Show', 'Ready to wean');
  await phone.tapButton('Weigh them at the chute');
  await expect(phone.getButton(/^Weaning weights/)).toBeVisible();
});

test('a bull calf becomes a steer in one tap', async ({ openHerd }) => {
  const phone = await openHerd({ records: buildRecords({ sex: 'bull' }) });
  await openCalfDetail(phone, '601');
  await phone.tapButton('Change to steer');
  await expect(phone.getByTestId('calf-card')).toContainText('Steer');
});

test('a grafted calf keeps its dam, and is listed for its foster cow', async ({ openHerd }) => {
  const phone = await openHerd({ records: [...buildRecords(), buildCow('102')] });
  await openCalfDetail(phone, '601');
  await phone.tapButton('Graft to a foster cow');
  await phone.pickAnimal('cow', '102');
  await expect(phone.getByTestId('calf-card')).toHaveText(/Grafted.*Dam: 101/);
  await openCowDetail(phone, '102');
  await expect(phone.getByTestId('calf-601')).toBeVisible();
});

test('adding a heifer whose tag is in use to the cows asks for a new tag', async ({ openHerd }) => {
  const phone = await openHerd({ plan: 'plus', records: buildRecords({ tag: '101' }) });
  await openCalfDetail(phone, '101');
  await phone.tapButton('Add calf to cows list');
  await phone.fillField('Her tag as a cow', '101P');
  await phone.tapButton('Save');
  await expect(phone.getButton('In the cows list as 101P')).toBeVisible();
});

test('a calf can be marked sold', async ({ openHerd }) => {
  const phone = await openHerd({ records: buildRecords() });
  await openCalfDetail(phone, '601');
  await phone.tapButton('Sold or died');
  await phone.selectChoice('Status', 'Sold');
  await phone.tapButton('Save');
  await expect(phone.getByTestId('calf-card')).toHaveText(/Sold.*Left: /);
});

test('an Undo toast does not follow the user to a new screen', async ({ openHerd }) => {
  const phone = await openHerd({ records: buildRecords() });
  await openCalfDetail(phone, '601');
  await phone.tapButton('Delete calf 601');
  await phone.tapButton('Delete');
  await expect(phone.getButton('Undo')).toBeVisible();
  await phone.openTab('Cows');
  // Shorter than the toast's own duration.
  await expect(phone.getButton('Undo')).not.toBeInViewport({ timeout: 5000 });
});

test('deleting a calf can be undone', async ({ openHerd }) => {
  const phone = await openHerd({ records: buildRecords() });
  await openCalfDetail(phone, '601');
  await phone.tapButton('Delete calf 601');
  await phone.tapButton('Delete');
  await expect(phone.getText('No calves yet')).toBeVisible();
  await phone.tapButton('Undo');
  await expect(phone.getByTestId('calf-601')).toBeVisible();
});
