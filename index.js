// Hermes has no crypto.getRandomValues, which record ids need.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { App } from './src/App.js';
import { registerBackgroundSync } from './src/device/backgroundSync.js';
import { createCrashReports } from './src/device/crashReports.js';
import { DatePicker } from './src/device/DatePicker.js';
import { createFiles } from './src/device/files.js';
import { createNetwork } from './src/device/network.js';
import { createPrinting } from './src/device/printing.js';
import { secureStorage } from './src/device/secureStorage.js';
import { sharing } from './src/device/sharing.js';
import { createSession } from './src/state/session.js';
import { createHttpApi } from './src/sync/httpApi.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const files = createFiles();

// To sell plans, add `billing` here. src/device/billing.js describes it.
const services = {
  api: createHttpApi(apiUrl),
  openDatabase: openDatabaseAsync,
  deleteDatabase: deleteDatabaseAsync,
  network: createNetwork(apiUrl),
  crashReports: createCrashReports(),
  secureStorage,
  files,
  sharing,
  printing: createPrinting(files),
  DatePicker,
};
const session = createSession(services);

function Root() {
  return <App services={services} session={session} />;
}

registerBackgroundSync(session.actions.syncInBackground).catch(services.crashReports.recordError);
registerRootComponent(Root);
