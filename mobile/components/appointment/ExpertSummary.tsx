import { SLOT_DURATION_MINUTES } from '@seaglass/domain/availability';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { RowContent } from '@/components/ui/RowContent';

export function ExpertSummary({ expertName }: { expertName: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <RowContent
        leading={<Avatar name={expertName} size={52} tone="primary" />}
        title={expertName}
        subtitle={`Video visit · ${SLOT_DURATION_MINUTES} minutes`}
      />
    </View>
  );
}
