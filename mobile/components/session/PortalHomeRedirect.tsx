import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '@/hooks/use-account';

export function PortalHomeRedirect(): ReactNode {
  const { user } = useAccount();
  return <Redirect href={user.role === 'admin' ? '/admin/coordination' : '/expert/patients'} />;
}
