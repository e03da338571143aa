import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/use-is-online';
import type { LiveResult } from '@/hooks/use-live-data';
import { usePortalLayout } from './use-portal-layout';

interface ConnectionWarningProps {
  /** A listener that stays open for the whole session. Its error means that updates have stopped. */
  result: LiveResult<unknown>;
  message: string;
}

export function ConnectionWarning({ result, message }: ConnectionWarningProps): ReactNode {
  const isOnline = useIsOnline();
  const { pagePadding } = usePortalLayout();
  if (isOnline && result.error === null) return null;
  return (
    <View className="pt-4" style={{ paddingHorizontal: pagePadding }}>
      <Banner
        tone="danger"
        icon="cloud-offline"
        title="Live updates have stopped"
        message={message}
        // After an outage the listener resumes by itself. Any other error has ended it.
        action={
          result.error && result.error.reason !== 'unavailable'
            ? { label: 'Retry', onPress: result.refresh }
            : undefined
        }
      />
    </View>
  );
}
