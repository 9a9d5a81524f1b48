import { registerRootComponent } from 'expo';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App.js';
import { createSession } from '../src/state/session.js';
import { createHttpApi } from '../src/sync/httpApi.js';
import { openBrowserDatabase } from './browser/database.js';
import { BrowserDatePicker } from './browser/DatePicker.js';
import { browserFiles, browserPrinting, browserSharing } from './browser/files.js';
import { browserNetwork, browserSecureStorage, consoleCrashReports } from './browser/platform.js';
import { createLocalBilling } from './localBilling.js';

// On by default on the phones. Without it a hidden tab stays focusable.
enableScreens();

const services = {
  // The test harness serves the app and the API from one origin.
  api: createHttpApi(process.env.EXPO_PUBLIC_DEV_API_URL ?? window.location.origin),
  openDatabase: openBrowserDatabase,
  deleteDatabase: deleteDatabaseAsync,
  secureStorage: browserSecureStorage,
  network: browserNetwork,
  crashReports: consoleCrashReports,
  files: browserFiles,
  sharing: browserSharing,
  printing: browserPrinting,
  DatePicker: BrowserDatePicker,
  billing: createLocalBilling(browserSecureStorage),
};
const session = createSession(services);

registerRootComponent(() => <App services={services} session={session} />);
