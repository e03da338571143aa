import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionTile } from '@/components/ui/ActionTile';

const SHORTCUTS = [
  { label: 'Vent Zone', icon: 'book-outline', tone: 'violet', href: '/journal' },
  { label: 'Breathe', icon: 'leaf-outline', tone: 'info', href: '/exercises/breathing' },
  { label: 'Safety plan', icon: 'shield-checkmark-outline', tone: 'success', href: '/safety-plan' },
] as const;

export function HomeShortcuts(): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {SHORTCUTS.map(({ href, ...tile }) => (
        <ActionTile key={href} {...tile} onPress={() => router.navigate(href)} />
      ))}
    </View>
  );
}
