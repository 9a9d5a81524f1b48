import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'calfside-sync';
// The shortest interval that Android allows. The default is 12 hours.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call this as the bundle loads: a background launch runs the task without mounting any view. */
export function registerBackgroundSync(runSync) {
  defineTask(TASK_NAME, async () => {
    await runSync();
    return BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
