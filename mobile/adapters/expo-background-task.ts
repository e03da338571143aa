import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from './background-task';

const TASK_NAME = 'health-sync';
const MIN_INTERVAL_MINUTES = 6 * 60;

export const expoBackgroundTask: BackgroundTask = {
  setHandler(handler) {
    defineTask(TASK_NAME, () =>
      handler().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed
      )
    );
  },
  async register() {
    if ((await getStatusAsync()) === BackgroundTaskStatus.Restricted) return false;
    await registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
    return true;
  },
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
