import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PortalPage } from './PortalPage';

export function NotFoundPage(): ReactNode {
  return (
    <PortalPage title="Page not found">
      <Card>
        <EmptyState
          illustration="search"
          title="There is nothing at this address"
          message="The link may be old or mistyped."
          action={{ label: 'Go to the start page', onPress: () => router.replace('/') }}
        />
      </Card>
    </PortalPage>
  );
}
