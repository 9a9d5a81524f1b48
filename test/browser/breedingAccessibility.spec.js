import { addDays, getToday } from '../../src/herd/dates.js';
import { startBreeding } from '../support/breedingSteps.js';
import { expect, test } from '../support/browserTest.js';
import { buildGroup, buildGroupBreeding } from '../support/groupRecords.js';
import { buildBreeding, buildBull, buildCow, buildStockedLot } from '../support/records.js';

function buildRecords() {
  const today = getToday();
  const [exposedCow, overdueCow, heatWatchCow] = ['101', '102', '103'].map((tag) => buildCow(tag));
  const bull = buildBull('B1');
  const group = buildGroup(bull, { start: addDays(today, -300), end: addDays(today, -240) });
  return [
    exposedCow,
    overdueCow,
    heatWatchCow,
    bull,
    group,
    buildGroupBreeding(group, exposedCow),
    buildBreeding(overdueCow, { date: addDays(today, -284) }),
    buildBreeding(heatWatchCow, { date: addDays(today, -20) }),
    ...buildStockedLot(-1),
  ];
}

/** Checks the screen once `locator`, which marks its content as loaded, is visible. */
async function expectAccessibleWith(phone, locator) {
  await expect(locator).toBeVisible();
  await phone.expectAccessible();
}

for (const colorScheme of ['light', 'dark']) {
  test(`Home and the breeding lists are accessible in the ${colorScheme} theme`, async ({
    openHerd,
  }) => {
    const phone = await openHerd({ records: buildRecords() }, { colorScheme });
    await expectAccessibleWith(phone, phone.getByTestId('heat-103'));
    await phone.openTab('Breeding');
    await expectAccessibleWith(phone, phone.getByTestId('breeding-101'));
    for (const [buttonLabel, testId] of [
      ['Calendar', 'due-101'],
      ['Due list', 'due-102'],
      ['Watch for heat', 'heat-103'],
    ]) {
      await phone.tapButton(buttonLabel);
      await expectAccessibleWith(phone, phone.getByTestId(testId));
      await phone.tapButton('Back');
    }
    await phone.tapButton('Breeding groups');
    await expectAccessibleWith(phone, phone.getByTestId('group-North pasture'));
    await phone.getByTestId('group-North pasture').click();
    await expectAccessibleWith(phone, phone.getByTestId('breeding-101'));
    await phone.tapButton('Edit group');
    await expectAccessibleWith(phone, phone.getField('Group name'));
    await phone.tapButton('Cows: 1 cow');
    await expectAccessibleWith(phone, phone.getByTestId('cow-101'));
  });

  test(`the tank and the Breeding form are accessible in the ${colorScheme} theme`, async ({
    openHerd,
  }) => {
    const phone = await openHerd({ records: buildRecords() }, { colorScheme });
    const lotCard = phone.getByTestId('lot-Ridge Line');
    await phone.openTab('Semen Tank');
    await expectAccessibleWith(phone, lotCard);
    await lotCard.click();
    await expectAccessibleWith(phone, phone.getByTestId('movement'));
    for (const buttonLabel of ['Adjust', 'Edit lot']) {
      await phone.tapButton(buttonLabel);
      await expectAccessibleWith(phone, phone.getButton('Save'));
      await phone.tapButton('Back');
    }
    await startBreeding(phone, { tag: '103', method: 'AI' });
    await phone.tapButton(/^Semen lot: /);
    await expectAccessibleWith(phone, lotCard);
    await lotCard.click();
    await phone.tapButton('Save');
    await expectAccessibleWith(phone, phone.getButton('Correct the count'));
  });
}
