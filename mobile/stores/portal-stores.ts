import type { PortalDependencies } from '@/adapters/dependencies';
import { createAccountService } from '@/services/account-service';

import { type AccountStore, createAccountStore } from './account-store';
import type { Session } from './core/session';

/** What the store of each portal feature is built from. */
export interface PortalContext {
  dependencies: PortalDependencies;
  session: Session;
  account: AccountStore;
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
  const context: PortalContext = { dependencies, session, account };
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
