import { getMoodColor, MOOD_LEVELS } from './mood-scale';
import { CHAT_GRADIENTS, HERO_GRADIENT, THEME_COLORS, type ColorName } from './theme';

const NEUTRAL_BACKGROUNDS: ColorName[] = ['background', 'surface', 'surfaceMuted'];
const ACCENTS = ['danger', 'warning', 'success', 'info', 'violet'] as const;
const TINTS = [...ACCENTS, 'primary' as const].map((accent) => `${accent}Tint` as const);

const combineColors = (foregrounds: readonly ColorName[], backgrounds: readonly ColorName[]) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...combineColors(['text', 'textMuted'], [...NEUTRAL_BACKGROUNDS, ...TINTS]),
  ...combineColors(['primary', 'onPrimaryTint', ...ACCENTS], NEUTRAL_BACKGROUNDS),
  ...ACCENTS.map((accent) => [accent, `${accent}Tint`]),
  ...combineColors(['onSidebar', 'onSidebarMuted'], ['sidebar']),
  ...combineColors(['background', 'primaryTint'], ['text']),
  ['onPrimaryTint', 'primaryTint'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
] as [ColorName, ColorName][];

function getLuminance(hex: string) {
  const weights = [0.2126, 0.7152, 0.0722];
  return weights.reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s theme contrast', (themeName) => {
  const colors = THEME_COLORS[themeName];

  it.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(HERO_GRADIENT)('onHero on the hero gradient stop %s reaches 4.5:1', (stop) => {
    expect(getContrastRatio(colors.onHero, stop)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(CHAT_GRADIENTS[themeName])(
    'textMuted on the chat gradient stop %s reaches 4.5:1',
    (stop) => {
      expect(getContrastRatio(colors.textMuted, stop)).toBeGreaterThanOrEqual(4.5);
    }
  );

  it.each(MOOD_LEVELS)('onMood on mood %i reaches 4.5:1', (level) => {
    expect(getContrastRatio(colors.onMood, getMoodColor(level))).toBeGreaterThanOrEqual(4.5);
  });

  it('inputBorder on surface reaches 3:1', () => {
    expect(getContrastRatio(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
