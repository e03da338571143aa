import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { joinClassNames } from '@/components/ui/class-names';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { PortalLink } from './PortalLink';

type FilledIconName<Name = IconName> = Name extends `${infer Filled}-outline` ? Filled : never;

export interface NavigationItem {
  label: string;
  href: string;
  /** Filled on the current page, and outlined elsewhere. */
  icon: FilledIconName;
  /** `description` follows the count in the accessible name, such as "3 unread". */
  badge?: { count: number | null; description: string; isUrgent?: boolean };
}

interface DrawerLinkProps extends NavigationItem {
  onPress: () => void;
}

export function DrawerLink({ label, href, icon, badge, onPress }: DrawerLinkProps): ReactNode {
  const isActive = `${usePathname()}/`.startsWith(`${href}/`);
  const tone = isActive ? 'onSidebar' : 'onSidebarMuted';
  return (
    <PortalLink
      href={href}
      label={badge?.count ? `${label} ${badge.count} ${badge.description}` : label}
      aria-current={isActive ? 'page' : undefined}
      isOnSidebar
      onPress={onPress}
      className={joinClassNames(
        'min-h-12 flex-row items-center gap-3 rounded-input px-3',
        isActive ? 'bg-on-sidebar/10' : 'hover:bg-on-sidebar/5'
      )}>
      <Icon name={isActive ? icon : `${icon}-outline`} size={20} tone={tone} />
      <Text weight="semibold" tone={tone} className="flex-1">
        {label}
      </Text>
      {badge && (
        <CountBadge count={badge.count ?? 0} tone={badge.isUrgent ? 'danger' : 'sidebar'} />
      )}
    </PortalLink>
  );
}
