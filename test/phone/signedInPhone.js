/* global jest */
import { Buffer } from 'node:buffer';
import axios from 'axios';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';
import { storePulledHerd } from '../../dev/localHerd.js';
import { secureStorage } from '../../src/device/secureStorage.js';
import { createId } from '../../src/herd/ids.js';
import { getDatabaseName } from '../../src/state/account.js';
import { openStore } from '../../src/store/store.js';
import { saveCredentials } from '../../src/sync/credentials.js';

function buildUnsignedToken(claims) {
  return `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
}

/** Leaves the phone as after an earlier sign-in. `herd` is `{ plan, settings, records }`. */
export async function prepareSignedInPhone(herd) {
  const user = { id: createId(), name: 'Owner', email: 'owner@calfside.test' };
  const accessToken = buildUnsignedToken({ iat: 0, exp: 3600 });
  await saveCredentials(secureStorage, { user, accessToken, refreshToken: 'unused' });
  const database = await openDatabaseAsync(getDatabaseName(user.id));
  const store = await openStore(database, { userId: user.id });
  const herdId = await storePulledHerd(store, herd);
  await store.preferences.setValue('openHerdId', herdId);
  return { store, herdId };
}

/** Loads `index.js` with no signal: `sendRequest` fails each request before it reaches a socket. */
export function loadShippedEntry() {
  const sendRequest = jest.fn(() => Promise.reject(new Error('Network Error')));
  axios.defaults.adapter = sendRequest;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index.js');
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  return { RootComponent: getRootComponent(), sendRequest };
}
