import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Session } from '@/data/session/session';

const TASK = 'refresh';
const EVERY_MINUTES = 60;

/** Has the system read the health store and sync now and then. Call it as the bundle loads. */
export function refreshInBackground(session: Session): Promise<void> {
  defineTask(TASK, async () => {
    await session.restore();
    const sync = session.state.getState().account?.sync;
    await sync?.refresh();
    return sync?.status.getState().failure
      ? BackgroundTaskResult.Failed
      : BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
