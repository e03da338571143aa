import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '@/constants/theme';
import { joinClassNames } from './class-names';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  /** False removes the padding and the gap between children. */
  isPadded?: boolean;
}

export function Card({
  title,
  accessory,
  isPadded = true,
  className,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  return (
    <View
      className={joinClassNames('rounded-card bg-surface', isPadded && 'gap-3 p-4', className)}
      style={[{ boxShadow: SHADOWS.card }, style]}
      {...viewProps}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading" headingLevel={2} className="shrink">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}
