/* global beforeAll, beforeEach, expect, jest, test */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { generateHerd } from '../../dev/sample-herd/generateHerd.js';
import { loadShippedEntry, prepareSignedInPhone } from './signedInPhone.js';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
let RootComponent;

beforeAll(async () => {
  await prepareSignedInPhone(generateHerd({ cowCount: 3, seasonCount: 1 }));
  ({ RootComponent } = loadShippedEntry());
});

beforeEach(async () => {
  render(<RootComponent />);
  await screen.findByRole('button', { name: 'Work cattle' });
});

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(async () => {});
}

/** Resolves to false where Android would leave the app. */
function pressHardwareBack() {
  const [, listener] = addBackListener.mock.lastCall;
  return act(async () => listener());
}

function expectSelectedTab(name) {
  expect(screen.getByRole('tab', { name })).toBeSelected();
}

test('hardware back closes a screen and keeps its tab', async () => {
  await pressControl('tab', 'Cows');
  await pressControl('button', 'Bulls');
  await pressHardwareBack();
  expect(await screen.findByRole('button', { name: 'Add cow' })).toBeOnTheScreen();
  expectSelectedTab('Cows');
});

test('hardware back returns from a tab to Home, and then leaves the app', async () => {
  await pressControl('button', /^Open cows: /);
  expectSelectedTab('Cows');
  await pressHardwareBack();
  expectSelectedTab('Home');
  expect(await pressHardwareBack()).toBe(false);
});

test('hardware back asks before it discards a half-filled form', async () => {
  await pressControl('tab', 'Cows');
  await pressControl('button', 'Add cow');
  fireEvent.changeText(await screen.findByLabelText('Tag'), '77');
  await pressHardwareBack();
  await pressControl('button', 'Discard');
  expectSelectedTab('Cows');
});
