import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { getMoodColor, getMoodLevel, type MoodLevel } from '@/constants/mood-scale';
import { useThemeColors } from './use-theme-colors';

interface FacePaths {
  outline: string;
  mouth: string;
  /** Closed eyes. Without it, the eyes are dots. */
  eyes?: string;
  isMouthOpen?: boolean;
}

const FACE_PATHS: Record<MoodLevel, FacePaths> = {
  1: {
    outline: 'M32 5C48 4 60 18 60 35S49 60 32 60 4 53 4 36 15 6 32 5Z',
    mouth: 'M21 45Q32 34 43 45',
    eyes: 'M18 27q4.5 4 9 0M37 27q4.5 4 9 0',
  },
  2: {
    outline: 'M30 4C47 3 61 15 60 33S50 61 31 60 3 50 4 32 14 5 30 4Z',
    mouth: 'M22 43Q32 37.5 42 43',
  },
  3: { outline: 'M32 4C50 4 60 14 60 32S50 60 32 60 4 50 4 32 14 4 32 4Z', mouth: 'M23 41H41' },
  4: {
    outline: 'M34 4C51 5 61 16 60 33S47 61 30 60 3 48 4 30 17 3 34 4Z',
    mouth: 'M21 38Q32 48 43 38',
  },
  5: {
    outline: 'M32 3C49 3 61 13 61 30S49 61 32 61 3 47 3 30 15 3 32 3Z',
    mouth: 'M21 36H43Q42 48 32 48T21 36Z',
    eyes: 'M18 27q4.5-6 9 0M37 27q4.5-6 9 0',
    isMouthOpen: true,
  },
};

interface MoodFaceProps {
  /** 1 to 5. A mean is rounded. */
  score: number;
  size?: number;
}

/** Decorative: show or speak `getMoodLabel(score)` beside it. */
export function MoodFace({ score, size = 44 }: MoodFaceProps): ReactNode {
  const { onMood, highlight } = useThemeColors();
  const { outline, mouth, eyes, isMouthOpen } = FACE_PATHS[getMoodLevel(score)];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d={outline} fill={getMoodColor(score)} />
      <Ellipse
        cx={20}
        cy={14}
        rx={7}
        ry={3.5}
        fill={highlight}
        opacity={0.4}
        transform="rotate(-30 20 14)"
      />
      <G fill="none" stroke={onMood} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        {eyes ? (
          <Path d={eyes} />
        ) : (
          [23, 41].map((x) => <Circle key={x} cx={x} cy={27} r={1.6} fill={onMood} />)
        )}
        <Path d={mouth} fill={isMouthOpen ? onMood : 'none'} />
      </G>
    </Svg>
  );
}
