import { getToday } from '../../src/herd/dates.js';
import { createId } from '../../src/herd/ids.js';
import { saveBreeding } from '../../src/store/commands/breedings.js';
import { saveCalf } from '../../src/store/commands/calvings.js';
import { saveCow } from '../../src/store/commands/cows.js';
import { openCowDetail } from '../support/animalScreens.js';
import { test as browserTest, expect } from '../support/browserTest.js';
import { buildBreeding, buildCalf, buildCow, buildStockedLot } from '../support/records.js';
import { openTwoPhoneHerd } from '../support/twoPhoneHerd.js';

const cow = buildCow('101', { name: 'Ada' });
const calfValues = buildCalf(cow, { tag: '501', birthDate: getToday() }).fields;

const test = browserTest.extend({
  /** Two offline phones each run `command`. After they sync, the app opens at Needs attention. */
  async openConflict({ backend, openPhone }, provide) {
    await provide(async ({ records, command, values }) => {
      const { owner, herd, ownerPhone, helperPhone, syncPhones } = await openTwoPhoneHerd(
        backend,
        records,
      );
      await ownerPhone.runCommand(command, { id: createId(), values });
      await helperPhone.runCommand(command, { id: createId(), values });
      await syncPhones();
      const phone = await openPhone({ user: owner, herd });
      await phone.tapButton('1 thing needs attention');
      return phone;
    });
  },
});

function expectNoConflicts(phone) {
  return expect(phone.getByRole('heading', 'Nothing needs attention')).toBeVisible();
}

async function renameCowOffline(phone, name) {
  await phone.goOffline();
  await openCowDetail(phone, '101');
  await phone.tapButton('Edit cow');
  await phone.fillField('Name', name);
  await phone.tapButton('Save');
  await expect(phone.getButton(/Last changed by you.*not synced yet/)).toBeVisible();
}

test('an overdrawn lot is settled by a recount', async ({ openConflict }) => {
  const [lot, receipt] = buildStockedLot(1);
  const values = buildBreeding(cow, { lotId: lot.id }).fields;
  const phone = await openConflict({ records: [cow, lot, receipt], command: saveBreeding, values });
  await expect(phone.getByTestId('conflict')).toContainText('1 more straw than this lot had');
  await phone.tapButton('Enter the count');
  await phone.fillField('Count', 0);
  await phone.tapButton('Save');
  await expectNoConflicts(phone);
});

test('one tag on two cows is settled by a new tag', async ({ openConflict }) => {
  const phone = await openConflict({ command: saveCow, values: { tag: '7' } });
  await phone.tapButton('Edit record 2');
  await phone.fillField('Tag', '8');
  await phone.tapButton('Save');
  await expectNoConflicts(phone);
});

const CALF_RESOLUTIONS = [
  { title: 'a merge', buttonNames: ['It is the same calf', 'Merge records 1 and 2'], calfCount: 1 },
  { title: 'confirming twins', buttonNames: ['They are twins'], calfCount: 2 },
];

for (const { title, buttonNames, calfCount } of CALF_RESOLUTIONS) {
  test(`a calf recorded twice is settled by ${title}`, async ({ openConflict }) => {
    const phone = await openConflict({ records: [cow], command: saveCalf, values: calfValues });
    for (const buttonName of buttonNames) await phone.tapButton(buttonName);
    await expectNoConflicts(phone);
    await phone.tapButton('Back');
    await expect(phone.getButton(`Calves this season: ${calfCount}`)).toBeVisible();
  });
}

test('a value that lost a conflict is in the history and can be put back', async ({
  backend,
  openHerd,
  openPhone,
}) => {
  const ownerPhone = await openHerd({ records: [cow] });
  const { herd } = ownerPhone;
  const helperPhone = await openPhone({ user: await backend.addHelper(herd), herd });
  await renameCowOffline(helperPhone, 'Hazel');
  await renameCowOffline(ownerPhone, 'Sage');
  await ownerPhone.goOnline();
  await expect(ownerPhone.getButton(/not synced yet/)).toBeHidden();
  await helperPhone.goOnline();

  await helperPhone.tapButton(/Last changed by Owner/);
  await expect(helperPhone.getText('a later change had already set it to Sage')).toBeVisible();
  await helperPhone.tapButton('Put back Hazel: Name');
  await expect(ownerPhone.getByTestId('cow-card')).toContainText('Hazel');
});
