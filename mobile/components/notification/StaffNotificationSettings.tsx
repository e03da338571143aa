import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useAction } from '@/hooks/use-action';
import { usePortalStore } from '@/hooks/use-portal';
import { createNotificationStore } from '@/stores/notification-store';
import { PreferenceGroups } from './PreferenceGroups';
import { BROWSER_PUSH_COPY } from './push-copy';
import { PushSwitch } from './PushSwitch';

export function StaffNotificationSettings(): ReactNode {
  const store = usePortalStore(createNotificationStore);
  const showToast = useToast();
  const testAlert = useAction(async () => {
    await store.sendTestAlert();
    showToast({ message: 'Test alert sent. Check your email and notifications.' });
  });
  return (
    <View className="gap-3">
      <PushSwitch push={store.push} copy={BROWSER_PUSH_COPY} />
      <Card title="Check that alerts reach you">
        <Text variant="label" tone="muted">
          A test takes the same path as a flag alert: a banner here, a push and an email.
        </Text>
        <FieldError message={testAlert.errorMessage} />
        <Button
          label="Send a test alert"
          variant="secondary"
          isCompact
          className="self-start"
          isLoading={testAlert.isPending}
          onPress={testAlert.run}
        />
      </Card>
      <PreferenceGroups store={store} />
    </View>
  );
}
