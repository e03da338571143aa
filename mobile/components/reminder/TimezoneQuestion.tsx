import { formatTimezone, getLocalTime } from '@seaglass/domain/time';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { RowContent } from '@/components/ui/RowContent';
import { useAccount } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { usePatientStores } from '@/hooks/use-patient';

import { useDeviceTimezone } from './use-device-timezone';

/** Asks once per stay in another zone whether the profile should follow the phone. */
export function TimezoneQuestion(): ReactNode {
  const { user, account } = useAccount();
  const { declined } = usePatientStores().reminder;
  const declinedTimezone = useStore(declined, (state) => state.timezone);
  const { deviceTimezone, checkedAt } = useDeviceTimezone();
  const switchAction = useAction(() =>
    account.saveProfile({ displayName: user.displayName, timezone: deviceTimezone })
  );
  // Comparing clocks rather than names ignores aliases, such as Asia/Calcutta for Asia/Kolkata.
  const isSameTime =
    getLocalTime(checkedAt, deviceTimezone) === getLocalTime(checkedAt, user.timezone);

  useEffect(() => {
    if (isSameTime && declinedTimezone) declined.setState({ timezone: null });
  }, [isSameTime, declinedTimezone, declined]);

  if (isSameTime || declinedTimezone === deviceTimezone) return null;
  const deviceCity = formatTimezone(deviceTimezone);
  const profileCity = formatTimezone(user.timezone);
  return (
    <Card>
      <View className="flex-row gap-3">
        <RowContent
          icon="globe-outline"
          tone="info"
          title={`Switch to ${deviceCity} time?`}
          subtitle={`Your phone is in another time zone. Your days, doses and reminders still follow ${profileCity} time.`}
        />
      </View>
      <FieldError message={switchAction.errorMessage} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="neutral"
          label={`Keep ${profileCity}`}
          className="grow"
          onPress={() => declined.setState({ timezone: deviceTimezone })}
        />
        <Button
          isCompact
          label="Switch"
          className="grow"
          isLoading={switchAction.isPending}
          onPress={() => void switchAction.run()}
        />
      </View>
    </Card>
  );
}
