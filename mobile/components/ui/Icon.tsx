import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useToneColor, type TextTone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, tone = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useToneColor(tone)} />;
}
