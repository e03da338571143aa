import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { DataView } from '@/components/data/DataView';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useAction } from '@/hooks/use-action';
import { useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePatientStores } from '@/hooks/use-patient';
import { createRequestData } from '@/stores/core/live-data';
import type { OutboxItem } from '@/stores/core/outbox-types';

export function UnsentItemCard({ item }: { item: OutboxItem }): ReactNode {
  const { outbox } = usePatientStores();
  const { formatDateTime } = useLocalTime();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const description = useLiveData(
    useMemo(() => createRequestData(() => outbox.describeItem(item)), [outbox, item])
  );
  const retry = useAction(() => outbox.retryItem(item.id));
  const discard = useAction(() => outbox.discardItem(item.id));

  async function copyText(text: string): Promise<void> {
    await setStringAsync(text);
    showToast({ message: 'Copied' });
  }

  return (
    <DataView result={description} skeletonHeights={[180]}>
      {({ title, text }) => (
        <Card className="gap-3">
          <View>
            <Text variant="heading">{title}</Text>
            <Text variant="label" tone="muted">
              {formatDateTime(item.createdAt)}
            </Text>
          </View>
          <Text numberOfLines={9}>{text}</Text>
          <Banner tone="warning" message={retry.errorMessage ?? item.failureMessage ?? ''} />
          <View className="flex-row flex-wrap gap-2">
            <Button label="Retry" isCompact onPress={retry.run} />
            <Button label="Copy" variant="secondary" isCompact onPress={() => copyText(text)} />
            <Button
              label="Discard"
              variant="dangerText"
              isCompact
              onPress={() => setIsConfirming(true)}
            />
          </View>
          <ConfirmDialog
            isOpen={isConfirming}
            title="Discard this?"
            message="It will be removed from this phone. You can't undo this."
            confirmLabel="Yes, discard"
            isDestructive
            error={discard.errorMessage}
            onConfirm={discard.run}
            onCancel={() => setIsConfirming(false)}
          />
        </Card>
      )}
    </DataView>
  );
}
