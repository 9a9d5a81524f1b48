/* global jest */
// Jest has no native runtime. These replace what jest-expo's preset leaves out or leaves inert.

process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1';

const mockDatabase = require('../../dev/nodeSqlite.js').openNodeDatabase();
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockDatabase }));

// Hermes has no Buffer, and libraries that find one take their Node code paths.
delete globalThis.Buffer;

for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  require('react-native').NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  setUserId: jest.fn(async () => {}),
}));

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
