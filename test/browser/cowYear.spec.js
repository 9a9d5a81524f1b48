import { pickSemenLot, startBreeding } from '../support/breedingSteps.js';
import { expect, test } from '../support/browserTest.js';
import { buildBull, buildCow, buildStockedLot } from '../support/records.js';

async function expectHomeCounts(
  phone,
  { cowCount = 1, openCount = 0, calfCount = 0, dueCount = 0 },
) {
  await phone.openTab('Home');
  await expect(phone.getByTestId(/^count-/)).toContainText([
    `${cowCount}Cows`,
    `${openCount}Open cows`,
    `${calfCount}Calves this season`,
    `${dueCount}Due in 30 days`,
  ]);
}

async function openAnimal(phone, tabName, testId) {
  await phone.openTab(tabName);
  await phone.getByTestId(testId).click();
}

test('a cow’s year, from her AI to her heifer’s first breeding', async ({ openHerd }) => {
  test.slow();
  const phone = await openHerd({
    records: [
      buildCow('101', { birthDate: '2019-03-01' }),
      buildBull('B1', { name: 'North Fork' }),
      ...buildStockedLot(5),
    ],
  });
  // The store keeps the `Date.now` that it starts with, so the app restarts on the test's clock.
  await phone.page.clock.install();
  await phone.restartApp();
  const getBreedingCard = (text) => phone.getByTestId(/^breeding-/).filter({ hasText: text });

  function runStepOn(day, title, runStep) {
    return test.step(`${day}: ${title}`, async () => {
      await phone.page.clock.setSystemTime(new Date(`${day}T12:00:00`));
      await runStep();
    });
  }

  await runStepOn('2024-05-01', 'AI', async () => {
    await startBreeding(phone, { tag: '101', method: 'AI' });
    await pickSemenLot(phone, 'Ridge Line');
    await phone.tapButton('Save');
    await expect(getBreedingCard('Ridge Line')).toContainText('Projected calving: Feb 8, 2025');
    await expectHomeCounts(phone, { dueCount: 0 });
  });

  await runStepOn('2024-05-21', 'the clean-up bull, during her heat watch', async () => {
    await startBreeding(phone, { tag: '101', method: 'Natural' });
    await phone.pickDate('End of exposure', '2024-07-15');
    await phone.tapButton(/^Sire: /);
    await phone.tapButton(/^North Fork/);
    await phone.tapButton('Save');
    await expectHomeCounts(phone, { dueCount: 0 });
    await expect(phone.getByTestId('heat-101')).toContainText('Day 20');
  });

  await runStepOn('2024-10-01', 'the pregnancy check', async () => {
    await openAnimal(phone, 'Cows', 'cow-101');
    await phone.tapButton(/^AI, May 1, 2024/);
    await phone.selectChoice('Pregnancy check', 'Confirmed');
    await phone.tapButton('Save');
    await expect(phone.getByTestId('cow-card')).toContainText('Pregnant');
    await expectHomeCounts(phone, { dueCount: 0 });
  });

  await runStepOn('2025-02-06', 'twins', async () => {
    await phone.restartApp();
    await expectHomeCounts(phone, { dueCount: 1 });
    await phone.getByTestId('due-101').click();
    await expect(phone.getButton('Sire: Ridge Line')).toBeVisible();
    for (const [title, tag, buttonLabel] of [
      ['Add calving', '501', 'Save and add a twin'],
      ['Add twin', '502', 'Save'],
    ]) {
      await expect(phone.getByRole('heading', title)).toBeVisible();
      await phone.fillField('Calf tag', tag);
      await phone.selectChoice('Sex', 'Heifer');
      await phone.fillField('Birth weight (lb)', 80);
      await phone.tapButton(buttonLabel);
    }
    await openAnimal(phone, 'Cows', 'cow-101');
    await expect(phone.getByTestId('cow-card')).toContainText('Active');
    await expect(getBreedingCard('Ridge Line')).toContainText('Calved');
    await expect(getBreedingCard('North Fork')).toContainText('Closed');
    await expectHomeCounts(phone, { calfCount: 2 });
  });

  await runStepOn('2025-03-01', 'a treatment', async () => {
    await openAnimal(phone, 'Cows', 'cow-101');
    await phone.tapButton('Add health event');
    await phone.selectChoice('Type', 'Treatment');
    await phone.fillField('Product', 'Oxytetracycline');
    await phone.fillField('Withdrawal days', 28);
    await phone.tapButton('Save');
    await expect(phone.getByTestId('cow-card')).toContainText('Withdrawal until Mar 29, 2025');
    await expectHomeCounts(phone, { calfCount: 2 });
  });

  await runStepOn('2025-08-25', 'weaning', async () => {
    await openAnimal(phone, 'Calves', 'calf-501');
    await phone.tapButton(/^Add weaning weight/);
    await phone.fillField('Weaning weight (lb)', 560);
    await phone.tapButton('Save');
    await expect(phone.getText('572').first()).toBeVisible();
    await expectHomeCounts(phone, { calfCount: 2 });
  });

  await runStepOn('2025-12-01', 'her heifer joins the cows', async () => {
    await openAnimal(phone, 'Calves', 'calf-501');
    await phone.tapButton('Add calf to cows list');
    await expect(phone.getText('Added cow 501')).toBeVisible();
    await expectHomeCounts(phone, { cowCount: 2, calfCount: 2 });
  });

  await runStepOn('2026-04-01', 'next year’s breeding', async () => {
    for (const tag of ['101', '501']) {
      await startBreeding(phone, { tag, method: 'AI' });
      await phone.tapButton('Save');
    }
    await expectHomeCounts(phone, { cowCount: 2 });
    await expect(phone.getByTestId(/^due-/)).toContainText(['Jan 9, 2027', 'Jan 9, 2027']);
  });

  await runStepOn('2026-06-01', 'the heifer is checked open', async () => {
    await openAnimal(phone, 'Cows', 'cow-501');
    await phone.tapButton(/^AI, Apr 1, 2026/);
    await phone.selectChoice('Pregnancy check', 'Open');
    await phone.tapButton('Save');
    await expectHomeCounts(phone, { cowCount: 2, openCount: 1 });
    await expect(phone.getByTestId(/^due-/)).toHaveText([/^101/]);
  });

  await phone.expectSyncStatus('synced');
});
