import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { FONT_FAMILIES, THEME_COLORS } from '@/constants/theme';
import { useThemeName } from './use-theme-colors';

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.normal, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.extrabold, fontWeight: 'normal' },
};

/** The value for React Navigation's ThemeProvider. */
export function useNavigationTheme(): Theme {
  const themeName = useThemeName();
  return useMemo(() => {
    const { primary, background, surface, text, border, danger } = THEME_COLORS[themeName];
    return {
      dark: themeName === 'dark',
      colors: { primary, background, card: surface, text, border, notification: danger },
      fonts: FONTS,
    };
  }, [themeName]);
}
