import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useThemeName } from '@/components/ui/use-theme-colors';
import { getMoodColor } from '@/constants/mood-scale';

/** Hexadecimal alpha of the mood's colour at the top edge. */
const TOP_ALPHA = { light: '52', dark: '38' };

export function MoodBackground({ score }: { score: number }): ReactNode {
  const color = getMoodColor(score);
  return (
    <LinearGradient
      colors={[color + TOP_ALPHA[useThemeName()], `${color}00`]}
      locations={[0, 0.45]}
      style={StyleSheet.absoluteFill}
    />
  );
}
