import type { PortalDependencies } from '@/adapters/dependencies';
import { createAccountService } from '@/services/account-service';

import { createAccountStore } from './account-store';
import type { Session } from './core/session';
import type { SessionContext } from './core/session-context';
import type { UnsavedWork } from './unsaved-work';

/** What the store of each portal feature is built from. */
export interface PortalContext extends SessionContext {
  dependencies: PortalDependencies;
  unsavedWork: UnsavedWork;
}

/** One staff member's stores. Each is created on first use, since a role needs only some. */
export interface PortalStores extends PortalContext {
  getStore<Store>(createFeatureStore: (context: PortalContext) => Store): Store;
}

export function createPortalStores(
  dependencies: PortalDependencies,
  session: Session
): PortalStores {
  const account = createAccountStore(session, createAccountService(dependencies.server));
  const context: PortalContext = { dependencies, session, account, unsavedWork: new Map() };
  const storesByFactory = new Map<unknown, unknown>();
  return {
    ...context,
    getStore<Store>(createFeatureStore: (context: PortalContext) => Store): Store {
      if (!storesByFactory.has(createFeatureStore)) {
        storesByFactory.set(createFeatureStore, createFeatureStore(context));
      }
      return storesByFactory.get(createFeatureStore) as Store;
    },
  };
}
