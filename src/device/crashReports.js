import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

/**
 * Reports hold an error's message, its stack and the user id. The native SDK queues them on disk
 * and uploads them when it can, so no call here waits for the network.
 */
export function createCrashReports() {
  // Creating the instance installs the library's handler for uncaught errors.
  const crashlytics = getCrashlytics();

  // The library tracks rejections of the "promise" polyfill only, which Hermes does not use.
  globalThis.HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled(rejectionId, error) {
      console.error(error);
      recordError(crashlytics, error);
    },
  });

  return {
    recordError: (error) => recordError(crashlytics, error),
    setUserId: (userId) => setUserId(crashlytics, userId).catch(console.warn),
  };
}
