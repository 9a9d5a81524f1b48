/* global beforeAll, expect, jest, test */
import { readFileSync } from 'node:fs';
import { recordError, setUserId } from '@react-native-firebase/crashlytics';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { registerTaskAsync } from 'expo-background-task';
import { openDatabaseAsync } from 'expo-sqlite';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';
import { secureStorage } from '../../src/device/secureStorage.js';
import { createId } from '../../src/herd/ids.js';
import { saveCow } from '../../src/store/commands/cows.js';
import { addHerd } from '../../src/store/herds.js';
import { listAnimals } from '../../src/store/queries/animals.js';
import { openStore } from '../../src/store/store.js';
import { saveCredentials } from '../../src/sync/credentials.js';

configure({ asyncUtilTimeout: 30_000 });

const user = { id: createId(), name: 'Owner', email: 'owner@calfside.test' };
const herdId = createId();
// The phone has no signal: every request fails before it reaches a socket.
const sendRequest = jest.fn(() => Promise.reject(new Error('Network Error')));
let store;
let RootComponent;

function buildUnsignedToken(claims) {
  return `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
}

/** Leaves the phone as after an earlier sign-in, with cow 101 added but not yet sent. */
async function prepareSignedInPhone() {
  const accessToken = buildUnsignedToken({ iat: 0, exp: 3600 });
  await saveCredentials(secureStorage, { user, accessToken, refreshToken: 'unused' });
  store = await openStore(await openDatabaseAsync(`calfside-${user.id}.db`), { userId: user.id });
  await store.database.runTransaction((sql) =>
    addHerd(sql, { id: herdId, name: 'Willow Creek', plan: 'basic', ownerId: user.id }),
  );
  await store.preferences.setValue('openHerdId', herdId);
  await store.runCommand(herdId, saveCow, { id: createId(), values: { tag: '101' } });
}

beforeAll(async () => {
  await prepareSignedInPhone();
  // Hermes has no Buffer, and libraries that find one take their Node code paths.
  delete globalThis.Buffer;
  axios.defaults.adapter = sendRequest;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index.js');
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  RootComponent = getRootComponent();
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
  expect(setUserId).toHaveBeenLastCalledWith('crashlytics', user.id);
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

test('a Windows-1252 file is read although the phone decodes only UTF-8', () => {
  const { readCsvRows } = require('../../src/transfer/import/csvReader.js');
  const bytes = Uint8Array.from(readFileSync('test/fixtures/import/cows-semicolons.csv'));
  const names = readCsvRows(bytes).map(({ cells }) => cells[1]);
  expect(names).toEqual(['name', 'Niña', 'Zoë', 'Grandpa’s cow']);
});
