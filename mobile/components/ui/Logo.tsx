import type { ReactNode } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { useThemeColors } from './use-theme-colors';

export function Logo({ size = 32 }: { size?: number }): ReactNode {
  const colors = useThemeColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d="M24 8C36 2 52 10 53 25S44 47 30 46 7 38 9 25 16 12 24 8Z" fill={colors.brandLight} />
      <Path
        d="M40 27C51 25 61 33 59 44S47 61 37 59 23 51 25 41 32 28 40 27Z"
        fill={colors.brand}
        opacity={0.85}
      />
      <Ellipse
        cx={23}
        cy={18}
        rx={7}
        ry={3.2}
        fill={colors.highlight}
        opacity={0.65}
        transform="rotate(-32 23 18)"
      />
    </Svg>
  );
}
