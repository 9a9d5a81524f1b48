import { expect } from '@playwright/test';
import { addDays, getToday } from '../../src/herd/dates.js';

export function getPastDay(dayCount) {
  return addDays(getToday(), -dayCount);
}

export async function openCowDetail(phone, tag) {
  await phone.openTab('Cows');
  await phone.getByTestId(`cow-${tag}`).click();
  await expect(phone.getByTestId('cow-card')).toBeVisible();
}

export async function openCalfDetail(phone, tag) {
  await phone.openTab('Calves');
  await phone.getByTestId(`calf-${tag}`).click();
  await expect(phone.getByTestId('calf-card')).toBeVisible();
}

/** Opens the Calving form from the dam's page, and fills its tag and sex. */
export async function fillCalving(phone, { damTag, tag, sex = 'Heifer' }) {
  await openCowDetail(phone, damTag);
  await phone.tapButton('Add calving');
  if (tag) await phone.fillField('Calf tag', tag);
  await phone.selectChoice('Sex', sex);
}

export async function submitCalving(phone) {
  await phone.tapButton('Save');
  await expect(phone.getByTestId('calf-card')).toBeVisible();
}
