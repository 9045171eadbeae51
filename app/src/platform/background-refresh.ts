import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'refresh';
const EVERY_MINUTES = 60;

/** Has the system read the health store and sync now and then. Call it as the bundle loads. */
export function refreshInBackground(refresh: () => Promise<boolean>): Promise<void> {
  defineTask(TASK, async () =>
    (await refresh()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  return registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
