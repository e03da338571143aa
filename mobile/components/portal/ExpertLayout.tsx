import type { ReactNode } from 'react';
import { usePatientCounts, usePatientSummaries } from '@/hooks/use-patient-summaries';
import { ConnectionWarning } from './ConnectionWarning';
import type { NavigationItem } from './DrawerLink';
import { PortalFrame } from './PortalFrame';

function useNavigationItems(): NavigationItem[] {
  const { openFlagCount } = usePatientCounts();
  return [
    {
      label: 'Patients',
      href: '/expert/patients',
      icon: 'people',
      badge: { count: openFlagCount, description: 'open flags', isUrgent: true },
    },
    { label: 'Settings', href: '/expert/settings', icon: 'settings' },
  ];
}

export function ExpertLayout(): ReactNode {
  const summaries = usePatientSummaries();
  return (
    <PortalFrame
      navigationItems={useNavigationItems()}
      banner={
        <ConnectionWarning
          result={summaries}
          message="New flags and messages will not appear until the connection is back."
        />
      }
    />
  );
}
