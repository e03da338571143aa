import type { ReactNode } from 'react';
import { useRequestCount } from '@/components/appointment-queue/use-expert-appointments';
import { OngoingCallBanner } from '@/components/call/OngoingCallBanner';
import { ExpertAlertBanner } from '@/components/notification/ExpertAlertBanner';
import { useUnreadNotificationCount } from '@/components/notification/use-unread-notification-count';
import { usePatientCounts, usePatientSummaries } from '@/hooks/use-patient-summaries';
import { ConnectionWarning } from './ConnectionWarning';
import type { NavigationItem } from './DrawerLink';
import { PortalFrame } from './PortalFrame';

function useNavigationItems(): NavigationItem[] {
  const { openFlagCount, unreadMessageCount } = usePatientCounts();
  const requestCount = useRequestCount();
  const notificationCount = useUnreadNotificationCount();
  return [
    {
      label: 'Patients',
      href: '/expert/patients',
      icon: 'people',
      badge: { count: openFlagCount, description: 'flags to review', isUrgent: true },
    },
    {
      label: 'Appointments',
      href: '/expert/appointments',
      icon: 'calendar',
      badge: { count: requestCount, description: 'to confirm' },
    },
    { label: 'Availability', href: '/expert/availability', icon: 'time' },
    {
      label: 'Messages',
      href: '/expert/messages',
      icon: 'chatbubbles',
      badge: { count: unreadMessageCount, description: 'unread' },
    },
    {
      label: 'Notifications',
      href: '/expert/notifications',
      icon: 'notifications',
      badge: { count: notificationCount, description: 'unread' },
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
        <>
          <ConnectionWarning
            result={summaries}
            message="New flags and messages will not appear until the connection is back."
          />
          <ExpertAlertBanner />
          <OngoingCallBanner />
        </>
      }
    />
  );
}
