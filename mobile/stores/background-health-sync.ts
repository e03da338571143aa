import type { BackgroundTask } from '@/adapters/background-task';

import type { HealthStore } from './health-store';
import type { SessionState, SessionStore } from './session-store';

type HealthScope = { health: HealthStore };

function waitUntilRestored({
  store,
}: SessionStore<HealthScope>): Promise<SessionState<HealthScope>> {
  return new Promise((resolve) => {
    if (store.getState().status !== 'restoring') return resolve(store.getState());
    const unsubscribe = store.subscribe((state) => {
      if (state.status === 'restoring') return;
      unsubscribe();
      resolve(state);
    });
  });
}

/** Uses only the stores, because the system can start the app for this task without any UI. */
export function defineBackgroundHealthSync(
  backgroundTask: BackgroundTask,
  sessionStore: SessionStore<HealthScope>
): void {
  backgroundTask.setHandler(async () => {
    const state = await waitUntilRestored(sessionStore);
    if (state.status === 'signedIn') await state.scope.health.syncInBackground();
    if (state.status === 'signedOut') await backgroundTask.unregister();
  });
}
