import { createContext } from 'react';

import type { AppDependencies } from '@/adapters/dependencies';
import type { SessionStore } from '@/stores/session-store';

import { useRequiredContext } from './use-required-context';

/** Available everywhere, in the phone app and the portal, signed in or not. */
export interface App {
  dependencies: AppDependencies;
  sessionStore: SessionStore;
}

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  return useRequiredContext(AppContext, 'AppContext');
}
