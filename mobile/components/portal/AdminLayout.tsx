import type { ReactNode } from 'react';
import { AlertBanner } from '@/components/notification/AlertBanner';
import { useUnreadNotificationCount } from '@/components/notification/use-unread-notification-count';
import { useAccount } from '@/hooks/use-account';
import { useLiveData } from '@/hooks/use-live-data';
import { ConnectionWarning } from './ConnectionWarning';
import type { NavigationItem } from './DrawerLink';
import { PortalFrame } from './PortalFrame';

function useNavigationItems(): NavigationItem[] {
  const notificationCount = useUnreadNotificationCount();
  return [
    { label: 'Coordination', href: '/admin/coordination', icon: 'compass' },
    { label: 'Patients', href: '/admin/patients', icon: 'people' },
    { label: 'Import', href: '/admin/import', icon: 'cloud-upload' },
    { label: 'Staff', href: '/admin/staff', icon: 'id-card' },
    { label: 'Assignments', href: '/admin/assignments', icon: 'git-compare' },
    { label: 'Audit log', href: '/admin/audit-log', icon: 'document-text' },
    {
      label: 'Notifications',
      href: '/admin/notifications',
      icon: 'notifications',
      badge: { count: notificationCount, description: 'unread' },
    },
    { label: 'Settings', href: '/admin/settings', icon: 'settings' },
  ];
}

export function AdminLayout(): ReactNode {
  const user = useLiveData(useAccount().account.user);
  return (
    <PortalFrame
      navigationItems={useNavigationItems()}
      banner={
        <>
          <ConnectionWarning
            result={user}
            message="This page may be out of date, and changes need a connection."
          />
          <AlertBanner />
        </>
      }
    />
  );
}
