import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from './class-names';
import { useThemeColors } from './use-theme-colors';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  /** Draws `max` separate steps. */
  isSegmented?: boolean;
  /** A token's value for the continuous fill. Defaults to the primary colour. */
  color?: string;
  className?: string;
}

export function ProgressBar({
  label,
  value,
  max,
  isSegmented = false,
  color,
  className,
}: ProgressBarProps): ReactNode {
  const colors = useThemeColors();
  const fraction = max > 0 ? Math.min(value / max, 1) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className={joinClassNames(
        'flex-row',
        isSegmented ? 'h-1.5 gap-1' : 'h-2.5 rounded-full bg-surface-muted',
        className
      )}>
      {isSegmented ? (
        Array.from({ length: max }, (_, index) => (
          <View
            key={index}
            className={joinClassNames(
              'flex-1 rounded-full',
              index < value ? 'bg-primary' : 'bg-border'
            )}
          />
        ))
      ) : (
        <View
          className="rounded-full"
          style={{ width: `${fraction * 100}%`, backgroundColor: color ?? colors.primary }}
        />
      )}
    </View>
  );
}
