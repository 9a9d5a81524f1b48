import { formatDay } from '../../src/herd/dates.js';
import { getPastDay, openCowDetail } from '../support/animalScreens.js';
import { expect, test } from '../support/browserTest.js';
import { buildBreeding, buildCalf, buildCow } from '../support/records.js';
import { buildCalfCrop } from '../support/weanedCalves.js';

async function addCow(phone, tag) {
  await phone.tapButton('Add cow');
  await phone.fillField('Tag', tag);
  await phone.tapButton('Save');
}

test('check 2: a second cow with tag 101 is refused with a duplicate-tag message', async ({
  openHerd,
}) => {
  const phone = await openHerd({ plan: 'basic' });
  await phone.openTab('Cows');
  await expect(phone.getText('No cows yet')).toBeVisible();
  await addCow(phone, '101');
  await expect(phone.getByTestId('cow-101')).toBeVisible();
  await addCow(phone, '101');
  await expect(phone.getText('Tag 101 is already used by a cow in this herd')).toBeVisible();
  await expect(phone.getField('Tag')).toHaveValue('101');
  await phone.tapButton('Back');
  await phone.tapButton('Discard');
  await expect(phone.getByTestId('cow-101')).toHaveCount(1);
});

test('a bred cow’s card says when she is due', async ({ openHerd }) => {
  const cow = buildCow('101');
  const phone = await openHerd({ records: [cow, buildBreeding(cow, { date: getPastDay(280) })] });
  await openCowDetail(phone, '101');
  await expect(phone.getByTestId('cow-card')).toContainText(/Due: .* \(in 3 days\)/);
});

test('a cow is culled from her page', async ({ openHerd }) => {
  const phone = await openHerd({ records: [buildCow('101')] });
  await openCowDetail(phone, '101');
  await phone.tapButton('Sold, culled or died');
  await phone.selectChoice('Status', 'Culled');
  await phone.fillField('Reason', 'Bad udder');
  await phone.expectAccessible();
  await phone.tapButton('Save');
  await expect(phone.getByTestId('cow-card')).toContainText(/Culled.*Reason: Bad udder/);
});

test('"Save and add another" opens an empty Cow form', async ({ openHerd }) => {
  const phone = await openHerd();
  await phone.openTab('Cows');
  await phone.tapButton('Add cow');
  await phone.fillField('Tag', '1');
  await phone.tapButton('Save and add another');
  await expect(phone.getText('Cow 1 is saved.')).toBeVisible();
  await phone.fillField('Tag', '2');
  await phone.tapButton('Save');
  await expect(phone.getByTestId(/^cow-/)).toHaveText([/^1/, /^2/]);
});

test('Cows narrows by pasture and search, and offers to search departed cows', async ({
  openHerd,
}) => {
  const phone = await openHerd({
    records: [
      buildCow('10', { pasture: 'North' }),
      buildCow('2', { pasture: 'Creek' }),
      buildCow('77', { status: 'sold' }),
    ],
  });
  const cards = phone.getByTestId(/^cow-/);
  await phone.openTab('Cows');
  await expect(cards).toHaveText([/^2/, /^10/]);
  await phone.selectFromDropdown('Pasture', 'North');
  await expect(cards).toHaveText([/^10/]);
  await phone.fillField('Search by tag', '77');
  await phone.tapButton('Look in all cows');
  await expect(cards).toHaveText([/^77/]);
});

test('a sold cow shows the date and the reason she left', async ({ openHerd }) => {
  const phone = await openHerd({ records: [buildCow('101')] });
  await openCowDetail(phone, '101');
  await phone.tapButton('Edit cow');
  await phone.selectFromDropdown('Status', 'Sold');
  await phone.selectChoice('Date left', 'Yesterday');
  await phone.fillField('Reason she left', 'Bad udder');
  await phone.tapButton('Save');
  await expect(phone.getByTestId('cow-card')).toContainText(`Left: ${formatDay(getPastDay(1))}`);
  await expect(phone.getByTestId('cow-card')).toContainText('Reason: Bad udder');
});

test('Cow detail shows her productivity, and explains a figure on a tap', async ({ openHerd }) => {
  const { cows, records } = buildCalfCrop([{ weanWeight: 550 }, { weanWeight: 450 }]);
  const earlierCalf = buildCalf(cows[0], { tag: 'B1', birthDate: '2022-03-04' });
  const phone = await openHerd({ records: [...records, earlierCalf] });
  await openCowDetail(phone, '101');
  await expect(phone.getByTestId('figure-Avg weaning ratio')).toContainText('110');
  await expect(phone.getByTestId('figure-Calving interval')).toContainText('362 days');
  await expect(phone.getByTestId('bar-2023')).toContainText('110');
  await expect(phone.getByRole('group', 'Productivity')).toContainText(
    ['2023', 'C1', 'H', '80', '550', '110', '—'].join(''),
  );
  await phone.getByTestId('figure-MPPA').click();
  await expect(phone.page.getByRole('dialog')).toContainText(/\(110[.0]* − 100\) = 104\.0/);
});
