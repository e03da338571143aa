import type { BackgroundTask } from '@/adapters/background-task';

export interface FakeBackgroundTask extends BackgroundTask {
  isRegistered: boolean;
  /** Runs the handler as the operating system would. */
  runHandler(): Promise<void>;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  const fake: FakeBackgroundTask = {
    isRegistered: false,
    runHandler: () => Promise.reject(new Error('setHandler has not been called')),
    setHandler(handler) {
      fake.runHandler = handler;
    },
    async register() {
      fake.isRegistered = true;
      return true;
    },
    async unregister() {
      fake.isRegistered = false;
    },
  };
  return fake;
}
