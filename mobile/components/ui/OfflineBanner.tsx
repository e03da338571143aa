import type { ReactNode } from 'react';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

const DEFAULT_MESSAGE = "You're offline. What you add is saved and sent later.";

export function OfflineBanner({ message = DEFAULT_MESSAGE }: { message?: string }): ReactNode {
  return (
    <LiveRegion
      role="status"

      className="flex-row items-center gap-2 bg-warning-tint px-5 py-2.5">
      <Icon name="cloud-offline-outline" size={18} tone="warning" />
      <Text
        variant="label"
        tone="warning"
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        className="flex-1">
        {message}
      </Text>
    </LiveRegion>
  );
}
