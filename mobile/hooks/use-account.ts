import type { User } from '@seaglass/domain/user';
import { createContext } from 'react';

import type { AccountStore } from '@/stores/account-store';
import type { Session } from '@/stores/core/session';

import { useRequiredContext } from './use-required-context';

/** The signed-in user, in the phone app and the portal. */
export interface Account {
  user: User;
  session: Session;
  account: AccountStore;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
