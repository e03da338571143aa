import { useDrawerStatus } from '@react-navigation/drawer';
import { DrawerActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { PortalBrand } from './PortalBrand';
import { usePortalLayout } from './use-portal-layout';

interface PortalSceneProps {
  banner: ReactNode;
  children: ReactNode;
}

/** The area beside the drawer: the menu bar while the drawer is collapsed, then the page. */
export function PortalScene({ banner, children }: PortalSceneProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isDrawerPermanent } = usePortalLayout();
  const isCovered = useDrawerStatus() === 'open' && !isDrawerPermanent;

  // The navigator keeps visited screens mounted, which would keep patient data and listeners too.
  if (!isFocused) return null;
  return (
    <div inert={isCovered} className="flex min-h-0 flex-1 flex-col">
      {!isDrawerPermanent && (
        <View role="banner" className="flex-row items-center gap-1 bg-sidebar px-2 py-1">
          <IconButton
            icon="menu"
            tone="onSidebar"
            label="Open menu"
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
          <PortalBrand />
        </View>
      )}
      <View role="main" className="flex-1">
        {banner}
        {children}
      </View>
    </div>
  );
}
