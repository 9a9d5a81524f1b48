import { range } from 'es-toolkit';
import { expectLastSave, getDayBefore, startJob, typeAndSubmit } from '../support/browserChute.js';
import { expect, test } from '../support/browserTest.js';
import { buildCalf, buildCow } from '../support/records.js';

const WEIGHINGS = range(100).map((index) => ({ tag: String(700 + index), weight: 450 + index }));

async function enterWeighings(phone, weighings) {
  for (const { tag, weight } of weighings) {
    await typeAndSubmit(phone, tag);
    await typeAndSubmit(phone, weight);
    await expectLastSave(phone, `${tag} saved: ${weight} lb`);
  }
}

test('100 calves weighed offline across a restart reach a second phone', async ({
  openHerd,
  openPhone,
}) => {
  test.slow();
  const records = WEIGHINGS.flatMap(({ tag }) => {
    const dam = buildCow(`D${tag}`);
    return [dam, buildCalf(dam, { tag, birthDate: getDayBefore(200) })];
  });
  const phone = await openHerd({ records });
  await phone.goOffline();
  await startJob(phone, 'Weaning weights');
  await enterWeighings(phone, WEIGHINGS.slice(0, 50));
  await phone.restartApp();
  await expect(phone.getButton('Day’s list, 50 of 100')).toBeVisible();
  await enterWeighings(phone, WEIGHINGS.slice(50));
  await phone.tapButton('Day’s list, 100 of 100');
  await phone.tapButton('Finish job');
  await phone.expectSyncStatus('pending 100');
  await phone.goOnline();
  await phone.expectSyncStatus('synced');

  const secondPhone = await openPhone({ user: phone.owner, herd: phone.herd });
  await startJob(secondPhone, 'Weaning weights');
  for (const { tag, weight } of WEIGHINGS) {
    await secondPhone.fillField('Tag', tag);
    await expect(secondPhone.getByTestId(`calf-${tag}`)).toContainText(
      `Already weighed: ${weight} lb`,
    );
  }
});
