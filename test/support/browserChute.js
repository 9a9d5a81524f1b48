import { expect } from '@playwright/test';
import { addDays, getToday } from '../../src/herd/dates.js';
import { buildRecord } from './records.js';

export function getDayBefore(dayCount) {
  return addDays(getToday(), -dayCount);
}

/** Makes "7-way" a product that was used before. */
export function buildPastVaccination(animal, fields) {
  return buildRecord('healthEvents', {
    animalId: animal.id,
    date: getDayBefore(100),
    type: 'vaccination',
    product: '7-way',
    dose: '2 mL',
    withdrawalDays: 21,
    ...fields,
  });
}

/** Starts a job from Home. `fillJobForm()` enters its shared values. */
export async function startJob(phone, jobLabel, fillJobForm) {
  await phone.tapButton('Work cattle');
  await phone.tapButton(new RegExp(`^${jobLabel}, `));
  await fillJobForm?.();
  await phone.tapButton('Start');
  await expect(phone.getField('Tag')).toBeFocused();
}

export async function selectLot(phone, bullLabel) {
  await phone.tapButton(/^Semen lot: /);
  await phone.getByTestId(`lot-${bullLabel}`).click();
}

/** Types `text` on the chute keypad. */
export async function tapKeys(phone, text) {
  const keypad = phone.page.getByTestId('keypad');
  for (const character of text) {
    if (/[A-Z]/.test(character)) await keypad.getByLabel('Letters').click();
    await keypad.getByLabel(character, { exact: true }).click();
  }
}

/** Types `text` and Enter into whatever has focus, as a tag reader does. */
export async function typeAndSubmit(phone, text) {
  await phone.page.keyboard.type(`${text}\n`);
}

export async function enterWeight(phone, tag, weight) {
  await tapKeys(phone, tag);
  await phone.tapButton('Enter weight');
  await tapKeys(phone, weight);
  await phone.tapButton('Save and next');
}

export function expectLastSave(phone, text) {
  return expect(phone.getByTestId('undo-row')).toContainText(text);
}
