import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_STYLES, type Tone } from '@/constants/tones';
import { joinClassNames } from './class-names';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['primary', 'violet', 'info', 'success'];

interface AvatarProps {
  name: string;
  size?: number;
  /** Defaults to a tone derived from `name`. */
  tone?: Tone;
}

function getInitials(name: string): string {
  // A word that ends in a full stop is a title, such as "Dr.".
  const words = name.split(/\s+/).filter((word) => word !== '' && !word.endsWith('.'));
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({ name, size = 44, tone = getNameTone(name) }: AvatarProps): ReactNode {
  const { backgroundClassName, foreground } = TONE_STYLES[tone];
  return (
    <View
      aria-hidden
      className={joinClassNames('items-center justify-center rounded-full', backgroundClassName)}
      style={{ width: size, height: size }}>
      <Text
        weight="extrabold"
        tone={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
