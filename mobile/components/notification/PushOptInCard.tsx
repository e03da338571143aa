import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { RowContent } from '@/components/ui/RowContent';
import { useAction } from '@/hooks/use-action';
import type { PushStore } from '@/stores/push-store';

export interface PushCopy {
  title: string;
  /** Why push helps, and what a lock screen shows. It precedes the system's prompt. */
  explanation: string;
  enableLabel: string;
  switchLabel: string;
  deniedMessage: string;
}

interface PushOptInCardProps {
  push: PushStore;
  copy: PushCopy;
}

/** Shown until the user has decided, on this device. */
export function PushOptInCard({ push, copy }: PushOptInCardProps): ReactNode {
  const { status } = useStore(push.store);
  const enable = useAction(push.enable);
  const disable = useAction(push.disable);
  if (status !== 'undecided') return null;
  return (
    <Card>
      <View className="flex-row gap-3">
        <RowContent
          icon="notifications-outline"
          tone="info"
          title={copy.title}
          subtitle={copy.explanation}
        />
      </View>
      <FieldError message={enable.errorMessage ?? disable.errorMessage} />
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button label="Not now" variant="text" isCompact onPress={disable.run} />
        <Button
          label={copy.enableLabel}
          variant="secondary"
          isCompact
          isLoading={enable.isPending}
          onPress={enable.run}
        />
      </View>
    </Card>
  );
}
