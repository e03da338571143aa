import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { THEME_COLORS, type ThemeColors, type ThemeName } from '@/constants/theme';

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getThemeName(): ThemeName {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

// React Native Web's useColorScheme resubscribes on every render and can miss a change.
export function useThemeName(): ThemeName {
  return useSyncExternalStore(subscribeToAppearance, getThemeName);
}

/** Token values for props that take no className, such as SVG fills and gradients. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}
