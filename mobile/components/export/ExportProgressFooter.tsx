import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ExportProgress } from '@/services/export-service';

interface ExportProgressFooterProps {
  progress: ExportProgress;
  onCancel(): void;
}

/** Not a sheet, because iOS cannot present the share sheet while a modal is closing. */
export function ExportProgressFooter({ progress, onCancel }: ExportProgressFooterProps): ReactNode {
  const { fraction, recordCount } = progress;
  const title = fraction < 1 ? 'Gathering your data…' : 'Making your file…';
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text weight="bold">{title}</Text>
          <Text variant="label" tone="muted">
            {`Items so far: ${recordCount.toLocaleString('en-US')}`}
          </Text>
        </View>
        <Button label="Cancel" variant="text" isCompact onPress={onCancel} />
      </View>
      <ProgressBar label={title} value={Math.round(fraction * 100)} max={100} />
    </>
  );
}
