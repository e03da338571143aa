import type { DateOrder } from '@seaglass/domain/patient-import';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { RadioCard } from '@/components/ui/RadioCard';
import { Text } from '@/components/ui/Text';

const OPTIONS = [
  { value: 'DMY', label: 'Day first', description: '03/04/1990 is 3 April 1990' },
  { value: 'MDY', label: 'Month first', description: '03/04/1990 is 4 March 1990' },
] as const;

interface DateOrderCardProps {
  dateOrder: DateOrder | null;
  onChange: (dateOrder: DateOrder) => void;
}

export function DateOrderCard({ dateOrder, onChange }: DateOrderCardProps): ReactNode {
  return (
    <Card title="Which comes first in these dates?">
      <Text tone="muted">
        {dateOrder
          ? 'Check a few dates of birth in the preview below.'
          : 'Some dates in this file could be read either way. Choose to continue.'}
      </Text>
      <View role="radiogroup" aria-label="Date order" className="flex-row flex-wrap gap-3">
        {OPTIONS.map(({ value, ...content }) => (
          <View key={value} className="grow basis-64">
            <RadioCard
              {...content}
              isSelected={value === dateOrder}
              onPress={() => onChange(value)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}
