import { useColorScheme } from 'react-native';
import { THEME_COLORS, type ThemeColors, type ThemeName } from '@/constants/theme';

export function useThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Token values for props that take no className, such as SVG fills and gradients. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}
