import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import type { NavigationItem } from './DrawerLink';
import { IdleGuard } from './IdleGuard';
import { PortalDrawer } from './PortalDrawer';
import { PortalScene } from './PortalScene';
import { DRAWER_WIDTH, usePortalLayout } from './use-portal-layout';
import { useUnloadWarning } from './use-unload-warning';

interface PortalFrameProps {
  navigationItems: readonly NavigationItem[];
  /** Shown above every page. */
  banner?: ReactNode;
}

export function PortalFrame({ banner, navigationItems }: PortalFrameProps): ReactNode {
  const colors = useThemeColors();
  const { isDrawerPermanent } = usePortalLayout();
  useUnloadWarning();
  return (
    <IdleGuard>
      <Drawer
        backBehavior="fullHistory"
        drawerContent={({ navigation }) => (
          <PortalDrawer
            navigationItems={navigationItems}
            onClose={() => navigation.closeDrawer()}
          />
        )}
        screenLayout={({ children }) => <PortalScene banner={banner}>{children}</PortalScene>}
        screenOptions={{
          headerShown: false,
          drawerType: isDrawerPermanent ? 'permanent' : 'front',
          drawerStyle: {
            width: DRAWER_WIDTH,
            backgroundColor: colors.sidebar,
            borderRightWidth: 0,
            borderTopRightRadius: 0,
            borderBottomRightRadius: 0,
          },
          overlayAccessibilityLabel: 'Close menu',
        }}
      />
    </IdleGuard>
  );
}
