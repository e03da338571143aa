import type { AppDependencies } from '@/adapters/dependencies';
import type { ServerClient } from '@/adapters/server-client';

import type { AccountStore } from '../account-store';
import type { Session } from './session';

/** What a store that serves both the phone app and the portal is built from. */
export interface SessionContext {
  dependencies: AppDependencies & { server: ServerClient };
  session: Session;
  account: AccountStore;
}
