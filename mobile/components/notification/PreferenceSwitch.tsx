import {
  type NotificationChannel,
  type NotificationKind,
  isChannelEnabled,
} from '@seaglass/domain/notification';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccount } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import type { NotificationStore } from '@/stores/notification-store';
import { KIND_STYLES } from './notification-kinds';

interface PreferenceSwitchProps {
  store: NotificationStore;
  kind: NotificationKind;
  channel: NotificationChannel;
}

export function PreferenceSwitch({ store, kind, channel }: PreferenceSwitchProps): ReactNode {
  const { user } = useAccount();
  const save = useAction(store.savePreference);
  const [requestedValue, setRequestedValue] = useState(false);
  const { label, icon, tone } = KIND_STYLES[kind];
  const storedValue = isChannelEnabled(user.notificationPreferences, kind, channel);

  function handleChange(isEnabled: boolean): void {
    if (save.isPending) return;
    setRequestedValue(isEnabled);
    void save.run({ kind, channel, isEnabled });
  }

  return (
    <View className={save.errorMessage ? 'pb-3' : undefined}>
      <SwitchRow
        title={label}
        subtitle={kind === 'message' && channel === 'email' ? 'If unread after 15 minutes' : null}
        accessibilityLabel={`${label} by ${channel}`}
        icon={icon}
        tone={tone}
        value={save.isPending ? requestedValue : storedValue}
        onChange={handleChange}
      />
      <FieldError message={save.errorMessage} />
    </View>
  );
}
