import { getLastBookingDate } from '@seaglass/domain/availability';
import { addDays, formatDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface WeekNavigationProps {
  today: string;
  startDate: string;
  onChange: (startDate: string) => void;
}

export function WeekNavigation({ today, startDate, onChange }: WeekNavigationProps): ReactNode {
  const endDate = addDays(startDate, 6);
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label="Previous week"
        isDisabled={startDate <= today}
        onPress={() => onChange(addDays(startDate, -7))}
      />
      <Text weight="bold" aria-live="polite" className="min-w-32 text-center">
        {formatDate(startDate, 'short')} – {formatDate(endDate, 'short')}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        isDisabled={endDate >= getLastBookingDate(today)}
        onPress={() => onChange(addDays(startDate, 7))}
      />
    </View>
  );
}
