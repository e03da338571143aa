import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';

const LABEL_WIDTH = 56;
const LABEL_LINE_HEIGHT = 16;

interface ChartLabelProps {
  /** The centre of the label. */
  x: number;
  y: number;
  children: string;
}

/** Does not scale with the system font, because its position is fixed; the summary is spoken. */
export function ChartLabel({ x, y, children }: ChartLabelProps): ReactNode {
  return (
    <Text
      variant="caption"
      tone="muted"
      allowFontScaling={false}
      className="absolute text-center"
      style={{ left: x - LABEL_WIDTH / 2, top: y - LABEL_LINE_HEIGHT / 2, width: LABEL_WIDTH }}>
      {children}
    </Text>
  );
}
