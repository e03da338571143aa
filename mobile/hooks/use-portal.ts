import { createContext } from 'react';

import type { PortalContext, PortalStores } from '@/stores/portal-stores';

import { useRequiredContext } from './use-required-context';

export const PortalStoresContext = createContext<PortalStores | null>(null);

export function usePortal(): PortalStores {
  return useRequiredContext(PortalStoresContext, 'PortalStoresContext');
}

/** Returns the session's one store of a feature. `createFeatureStore` is a module-level function. */
export function usePortalStore<Store>(
  createFeatureStore: (context: PortalContext) => Store
): Store {
  return usePortal().getStore(createFeatureStore);
}
