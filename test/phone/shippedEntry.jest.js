/* global beforeAll, expect, test */
import { readFileSync } from 'node:fs';
import { recordError, setUserId } from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createId } from '../../src/herd/ids.js';
import { saveCow } from '../../src/store/commands/cows.js';
import { listAnimals } from '../../src/store/queries/animals.js';
import { loadShippedEntry, prepareSignedInPhone } from './signedInPhone.js';

let store;
let herdId;
let RootComponent;
let sendRequest;

beforeAll(async () => {
  ({ store, herdId } = await prepareSignedInPhone({
    plan: 'basic',
    settings: { name: 'Willow Creek' },
  }));
  // This action stays in the outbox.
  await store.runCommand(herdId, saveCow, { id: createId(), values: { tag: '101' } });
  ({ RootComponent, sendRequest } = loadShippedEntry());
});

test('the background task pushes the outbox with no view mounted', async () => {
  const [[registeredName]] = registerTaskAsync.mock.calls;
  const [, runTask] = defineTask.mock.calls.find(([name]) => name === registeredName);
  await runTask();
  const pushRequest = sendRequest.mock.calls.flat().find(({ url }) => url === '/sync/push');
  expect(JSON.parse(pushRequest.data).changes).toMatchObject([{ fields: { tag: '101' } }]);
});

test('crash reports carry the id of the signed-in user', async () => {
  render(<RootComponent />);
  await screen.findByText('Willow Creek');
  expect(setUserId).toHaveBeenLastCalledWith('crashlytics', store.userId);
});

test('the shipped entry records a calving with no signal', async () => {
  render(<RootComponent />);
  fireEvent.press(await screen.findByRole('button', { name: 'Add calving' }));
  fireEvent.press(await screen.findByTestId('cow-101'));
  fireEvent.changeText(await screen.findByLabelText('Calf tag'), '701');
  fireEvent.press(screen.getByRole('radio', { name: 'Heifer' }));
  fireEvent.changeText(screen.getByLabelText('Birth weight (lb)'), '78');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Calf 701');
  expect(await store.runQuery(herdId, listAnimals, { kind: 'calf' })).toMatchObject([
    { tag: '701', damTag: '101', sex: 'heifer', birthWeight: 78 },
  ]);
  expect(recordError).not.toHaveBeenCalled();
});

test.each(['Cows', 'Calves', 'Breeding', 'Semen Tank', 'Reports'])(
  'the %s tab renders',
  async (name) => {
    render(<RootComponent />);
    fireEvent.press(await screen.findByRole('tab', { name }));
    await screen.findByRole('heading', { name });
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    expect(recordError).not.toHaveBeenCalled();
  },
);

test('the plans screen says that purchases are unavailable without billing', async () => {
  render(<RootComponent />);
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Plan, Basic' }));
  await screen.findByText(/^Purchases are unavailable/);
  expect(screen.queryByRole('button', { name: /^Upgrade|^Restore purchase/ })).toBeNull();
});

test('a Windows-1252 file is read although the phone decodes only UTF-8', () => {
  const { readCsvRows } = require('../../src/transfer/import/csvReader.js');
  const bytes = Uint8Array.from(readFileSync('test/fixtures/import/cows-semicolons.csv'));
  const names = readCsvRows(bytes).map(({ cells }) => cells[1]);
  expect(names).toEqual(['name', 'Niña', 'Zoë', 'Grandpa’s cow']);
});
