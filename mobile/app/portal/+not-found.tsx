import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NotFoundPage } from '@/components/portal/NotFoundPage';

/** For an address outside both drawers, which otherwise supply the main landmark. */
export default function NotFoundRoute(): ReactNode {
  return (
    <View role="main" className="flex-1">
      <NotFoundPage />
    </View>
  );
}
