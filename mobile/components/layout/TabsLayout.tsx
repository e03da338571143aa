import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnreadMessageCount } from '@/components/message/use-unread-message-count';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/use-theme-colors';

const TAB_BAR_HEIGHT = 60;
/** Five labels share the screen's width, so they cannot follow the system text size all the way. */
const MAX_LABEL_SCALE = 1.1;

const TABS: { name: string; title: string; icon: IconName; focusedIcon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'home-outline', focusedIcon: 'home' },
  { name: 'trends', title: 'Trends', icon: 'analytics-outline', focusedIcon: 'analytics' },
  { name: 'companion', title: 'Companion', icon: 'sparkles-outline', focusedIcon: 'sparkles' },
  { name: 'care', title: 'Care', icon: 'heart-outline', focusedIcon: 'heart' },
  { name: 'you', title: 'You', icon: 'person-outline', focusedIcon: 'person' },
];

export function TabsLayout(): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const badgeCounts: Record<string, number> = { care: useUnreadMessageCount() };
  const tabBarStyle = {
    height: TAB_BAR_HEIGHT + insets.bottom,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
  };
  return (
    <Tabs screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle }}>
      {TABS.map(({ name, title, icon, focusedIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: badgeCounts[name]
              ? `${title}, ${badgeCounts[name]} unread`
              : title,
            tabBarBadge: badgeCounts[name] || undefined,
            tabBarBadgeStyle: { backgroundColor: colors.primary, color: colors.onPrimary },
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? focusedIcon : icon}
                size={24}
                tone={focused ? 'primary' : 'muted'}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="caption"
                tone={focused ? 'primary' : 'muted'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {title}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
