import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowContent, type RowContentProps } from '@/components/ui/RowContent';

export function ReviewFact({ fact }: { fact: RowContentProps | null }): ReactNode {
  if (!fact) return null;
  return (
    <View className="flex-row items-center gap-3">
      <RowContent {...fact} />
    </View>
  );
}
