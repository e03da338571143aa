import { useDrawerStatus } from '@react-navigation/drawer';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { DrawerLink, type NavigationItem } from './DrawerLink';
import { PortalBrand } from './PortalBrand';
import { SignOutButton } from './SignOutButton';
import { usePortalLayout } from './use-portal-layout';

interface PortalDrawerProps {
  navigationItems: readonly NavigationItem[];
  onClose: () => void;
}

export function PortalDrawer({ navigationItems, onClose }: PortalDrawerProps): ReactNode {
  const { isDrawerPermanent } = usePortalLayout();
  const isOpen = useDrawerStatus() === 'open';
  const drawerRef = useRef<View>(null);

  useEffect(() => {
    if (isOpen) drawerRef.current?.focus();
  }, [isOpen]);

  // A closed drawer is only moved off screen, where its links would still take the focus.
  if (!isDrawerPermanent && !isOpen) return null;
  return (
    <View
      ref={drawerRef}
      role="navigation"
      aria-label="Main"
      tabIndex={-1}
      className="flex-1 outline-none">
      <ScrollView contentContainerClassName="grow gap-0.5 px-3.5 py-6">
        <View className="px-2 pb-6">
          <PortalBrand />
        </View>
        {navigationItems.map((item) => (
          <DrawerLink key={item.href} {...item} onPress={onClose} />
        ))}
        <View className="min-h-6 grow" />
        <SignOutButton />
      </ScrollView>
    </View>
  );
}
