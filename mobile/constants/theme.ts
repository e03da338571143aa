import tokens from './tokens.json';

export type ThemeName = keyof typeof tokens.themeColors;
export type ThemeColors = typeof tokens.themeColors.light & typeof tokens.fixedColors;
export type ColorName = keyof ThemeColors;
export type GradientColors = readonly [string, string];

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  light: { ...tokens.themeColors.light, ...tokens.fixedColors },
  dark: { ...tokens.themeColors.dark, ...tokens.fixedColors },
};

export const HERO_GRADIENT: GradientColors = [tokens.gradients.hero.from, tokens.gradients.hero.to];

export const CHAT_GRADIENTS: Record<ThemeName, GradientColors> = {
  light: [tokens.gradients.chat.light.from, tokens.gradients.chat.light.to],
  dark: [tokens.gradients.chat.dark.from, tokens.gradients.chat.dark.to],
};

export const FONT_FAMILIES = tokens.fontFamilies;
export const SHADOWS = tokens.shadows;

/** Viewport width from which sheets become centred dialogs. Equals Tailwind's `sm` breakpoint. */
export const WIDE_LAYOUT_MIN_WIDTH = 640;

/** `maxFontSizeMultiplier` for text in fixed chrome (headers, badges, chart axes). */
export const CHROME_MAX_FONT_SCALE = 1.3;
