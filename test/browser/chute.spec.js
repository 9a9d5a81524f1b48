import {
  buildPastVaccination,
  enterWeight,
  expectLastSave,
  getDayBefore,
  selectLot,
  startJob,
  tapKeys,
  typeAndSubmit,
} from '../support/browserChute.js';
import { expect, test } from '../support/browserTest.js';
import { buildCalf, buildCow, buildStockedLot } from '../support/records.js';

const ELECTRONIC_IDS = ['840003123456781', '840003123456782', '840003123456783'];
const birthDate = getDayBefore(200);
const cows = ['10', '101', '101A', '7'].map((tag) => buildCow(tag));
const calves = [
  buildCalf(cows[0], { tag: '501', birthDate, electronicId: ELECTRONIC_IDS[0] }),
  buildCalf(cows[1], { tag: '502', birthDate, electronicId: ELECTRONIC_IDS[1] }),
  buildCalf(cows[2], { tag: '502', birthDate }),
];
const records = [...cows, ...calves, buildPastVaccination(cows[2], { date: getDayBefore(1) })];

test('a repeated tag is saved only after the user chooses the calf', async ({ openHerd }) => {
  const phone = await openHerd({ records });
  await startJob(phone, 'Weaning weights');
  await tapKeys(phone, '502');
  await phone.getField('Weight (lb)').click();
  await tapKeys(phone, '548');
  await phone.tapButton('Save and next');
  await expect(phone.getText('Not saved. Tap the right animal first.')).toBeVisible();
  await phone.getByTestId('calf-502').filter({ hasText: '101A' }).click();
  await phone.tapButton('Save and next');
  await phone.tapButton('Day’s list, 1 of 3');
  await phone.selectChoice('Show', 'Not through 2');
  await expect(phone.getByTestId('calf-502')).not.toContainText('101A');
});

test('a weight that is entered for an unknown tag is not added to that tag', async ({
  openHerd,
}) => {
  const phone = await openHerd({ records });
  await startJob(phone, 'Weaning weights');
  await enterWeight(phone, '9', '548');
  await expect(phone.getText('Not saved. Check the tag.')).toBeVisible();
  await expect(phone.getField('Tag')).toHaveValue('9');
  await expect(phone.getField('Weight (lb)')).toHaveValue('548');
});

test('a correction from the day’s list can be undone', async ({ openHerd }) => {
  const phone = await openHerd({ records });
  await startJob(phone, 'Weaning weights');
  await enterWeight(phone, '501', '548');
  await phone.tapButton('Day’s list, 1 of 3');
  await phone.getByTestId('entry-501').click();
  await phone.tapButton('Correct it');
  await tapKeys(phone, '584');
  await phone.tapButton('Save and next');
  await expectLastSave(phone, '501 saved: 584 lb');
  await phone.tapButton('Undo');
  await expectLastSave(phone, 'Undid 501. 501 saved: 548 lb');
});

test('a tag read after Undo goes to the tag field', async ({ openHerd }) => {
  const phone = await openHerd({ records });
  await startJob(phone, 'Pregnancy check');
  for (const tag of ['7', '10']) {
    await tapKeys(phone, tag);
    await phone.tapButton('Open');
    await expectLastSave(phone, `${tag} saved`);
  }
  await phone.tapButton('Undo');
  await expectLastSave(phone, 'Undid 10. 7 saved');
  await typeAndSubmit(phone, '101');
  await expect(phone.getField('Tag')).toHaveValue('101');
  await expectLastSave(phone, '7 saved');
});

test('a tag read neither discards a typed weight nor moves it', async ({ openHerd }) => {
  const phone = await openHerd({ records });
  await startJob(phone, 'Weaning weights');
  await typeAndSubmit(phone, ELECTRONIC_IDS[0]);
  await expect(phone.getField('Tag')).toHaveValue('501');
  await tapKeys(phone, '548');
  await typeAndSubmit(phone, ELECTRONIC_IDS[1]);
  await expect(phone.getText('Save this animal, then read the next tag again.')).toBeVisible();
  await phone.tapButton('Save and next');
  await expectLastSave(phone, '501 saved: 548 lb');
  await typeAndSubmit(phone, ELECTRONIC_IDS[0]);
  await expect(phone.getByTestId('calf-501')).toContainText('Already through: 548 lb');
});

test('an unknown tag and an unknown electronic id are resolved at the chute', async ({
  openHerd,
}) => {
  const phone = await openHerd({ records });
  await startJob(phone, 'Pregnancy check');
  await tapKeys(phone, '99B');
  await phone.tapButton('Add cow');
  await phone.tapButton('Save');
  await phone.tapButton('Open');
  await expectLastSave(phone, '99B saved: Open');
  await typeAndSubmit(phone, ELECTRONIC_IDS[2]);
  await phone.tapButton('Give it to a cow');
  await phone.pickAnimal('cow', '7');
  await phone.tapButton('Save');
  await phone.tapButton('Pregnant');
  await expectLastSave(phone, '7 saved: Pregnant');
});

test('an AI continues without a lot once the straws run out', async ({ openHerd }) => {
  const phone = await openHerd({ records: [...records, ...buildStockedLot(1)] });
  await startJob(phone, 'AI', () => selectLot(phone, 'Ridge Line'));
  await tapKeys(phone, '10');
  await phone.tapButton('Save and next');
  await expect(phone.getText('0 straws left')).toBeVisible();
  await tapKeys(phone, '101A');
  await expect(phone.getByTestId('cow-101A')).toContainText('Withdrawal until');
  await phone.tapButton('Save and next');
  await phone.tapButton('Save without a lot');
  await expectLastSave(phone, '101A saved: Bred to Ridge Line');
});

test('a half-typed entry survives a restart', async ({ openHerd }) => {
  const phone = await openHerd({ records });
  await startJob(phone, 'Weaning weights');
  await tapKeys(phone, '501');
  await expect(phone.getByTestId('calf-501')).toBeVisible();
  await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  // The day's list is read through the same queue as the write, so the write has committed.
  await phone.tapButton(/^Day’s list/);
  await expect(phone.getText('None through yet')).toBeVisible();
  await phone.restartApp();
  await phone.tapButton('Work cattle');
  await expect(phone.getField('Tag')).toHaveValue('501');
});

test('a job from an earlier day asks which date to continue with', async ({ openHerd }) => {
  const phone = await openHerd({ records });
  await startJob(phone, 'Weaning weights');
  await enterWeight(phone, '501', '548');
  await expectLastSave(phone, '501 saved');
  await phone.goOffline();
  await phone.page.clock.setSystemTime(`${getDayBefore(-2)}T12:00:00`);
  await phone.restartApp();
  await phone.tapButton('Continue, dated today');
  await tapKeys(phone, '502');
  await expect(phone.getByTestId('calf-502').first()).toContainText('202 days old');
});

for (const plan of ['basic', 'plus']) {
  test(`treatments at the chute are locked on ${plan}`, async ({ openHerd }) => {
    const phone = await openHerd({ records, plan });
    await phone.tapButton('Work cattle');
    await expect(phone.getButton(/^Treatment, .*locked, needs Premier$/)).toBeVisible();
    await phone.tapButton(/^Weaning weights, /);
    await expect(
      phone.getByRole('checkbox', 'Also treat each calf, locked, needs Premier'),
    ).toBeVisible();
  });
}

for (const colorScheme of ['light', 'dark']) {
  test(`the chute screens are accessible on a small phone in the ${colorScheme} theme`, async ({
    openHerd,
  }) => {
    const phone = await openHerd(
      { records },
      { colorScheme, viewport: { width: 320, height: 568 } },
    );
    await phone.tapButton('Work cattle');
    await expect(phone.getButton(/^AI, /)).toBeVisible();
    await phone.expectAccessible();
    await phone.tapButton(/^Weaning weights, /);
    await expect(phone.getButton('Start')).toBeVisible();
    await phone.expectAccessible();
    await phone.tapButton('Start');
    await enterWeight(phone, '501', '548');
    await tapKeys(phone, '501');
    await expect(phone.getText('Already through')).toBeInViewport({ ratio: 1 });
    await expect(phone.getByTestId('keypad')).toBeInViewport({ ratio: 1 });
    await phone.expectAccessible();
    await tapKeys(phone, 'X');
    await phone.tapButton('Add calf');
    await phone.expectAccessible();
    await phone.tapButton('Back');
    await phone.tapButton(/^Day’s list/);
    await expect(phone.getByTestId('entry-501')).toBeVisible();
    await phone.expectAccessible();
  });
}

test('a whole electronic id fits the tag field on a narrow screen', async ({ openHerd }) => {
  const phone = await openHerd({ records }, { viewport: { width: 320, height: 640 } });
  await startJob(phone, 'Weaning weights');
  await phone.page.keyboard.type(ELECTRONIC_IDS[2]);
  const getHiddenWidth = (input) => input.scrollWidth - input.clientWidth;
  expect(await phone.getField('Tag').evaluate(getHiddenWidth)).toBe(0);
});
