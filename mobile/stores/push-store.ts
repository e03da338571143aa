import type { PushConfig } from '@seaglass/domain/notification';
import { type StoreApi, createStore } from 'zustand';
import { createPushService } from '@/services/push-service';
import { type LiveData, createRequestData } from './core/live-data';
import type { SessionContext } from './core/session-context';

/** `undecided` until the user has answered the explanation on this device. */
export type PushStatus = 'loading' | 'undecided' | 'off' | 'on' | 'denied' | 'unsupported';

export interface PushStore {
  store: StoreApi<{ status: PushStatus }>;
  config: LiveData<PushConfig>;
  enable(): Promise<void>;
  disable(): Promise<void>;
  /** Reads the system's permission again, and registers the current token if push is on. */
  refresh(): Promise<void>;
}

export function createPushStore({ dependencies, session }: SessionContext): PushStore {
  const { server, pushGateway, storage } = dependencies;
  const service = createPushService(server, pushGateway, session.installationId);
  const store = createStore<{ status: PushStatus }>(() => ({ status: 'loading' }));
  // The choice outlives a sign-out, so that an expert's next sign-in restores the alerts.
  const choiceKey = `seaglass/push-choice/${session.userId}`;
  let isRegistered = false;
  let isSigningOut = false;

  async function readStatus(): Promise<PushStatus> {
    const permission = await pushGateway.getPermission();
    const choice = await storage.getItem(choiceKey);
    if (permission === 'denied' || permission === 'unsupported') return permission;
    if (choice === null) return 'undecided';
    return choice === 'on' && permission === 'granted' ? 'on' : 'off';
  }

  async function registerToken(): Promise<void> {
    await service.register();
    isRegistered = true;
  }

  async function saveChoice(choice: 'on' | 'off'): Promise<void> {
    await storage.setItem(choiceKey, choice);
    store.setState({ status: await readStatus() });
  }

  session.onBeforeSignOut(() => {
    isSigningOut = true;
    return service.unregister();
  });
  session.onClose(async (reason) => {
    if (reason === 'deleted') await storage.removeItem(choiceKey);
  });

  return {
    store,
    config: createRequestData(service.getConfig),
    async enable() {
      const isGranted = (await pushGateway.requestPermission()) === 'granted';
      if (isGranted) await registerToken();
      await saveChoice(isGranted ? 'on' : 'off');
    },
    async disable() {
      if (store.getState().status === 'on') await service.unregister();
      isRegistered = false;
      await saveChoice('off');
    },
    async refresh() {
      const status = await readStatus();
      store.setState({ status });
      if (status === 'on' && !isRegistered && !isSigningOut) await registerToken();
    },
  };
}
