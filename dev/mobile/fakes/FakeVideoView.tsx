import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, Rect } from 'react-native-svg';

import type { VideoViewProps } from '@/adapters/call/call-provider';
import { THEME_COLORS } from '@/constants/theme';

export function FakeVideoView({ source }: VideoViewProps): ReactNode {
  const { primary, violet } = THEME_COLORS.light;
  const { primary: lightPrimary, violet: lightViolet } = THEME_COLORS.dark;
  const [background, figure] =
    source.id === 'remote' ? [primary, lightPrimary] : [violet, lightViolet];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}>
      <Rect width={100} height={100} fill={background} />
      <Circle cx={50} cy={44} r={14} fill={figure} />
      <Ellipse cx={50} cy={92} rx={28} ry={30} fill={figure} />
    </Svg>
  );
}
