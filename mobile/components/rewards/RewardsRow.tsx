import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { usePointsBalance } from '@/hooks/use-points-balance';

import { formatPoints } from './task-copy';

export function RewardsRow(): ReactNode {
  const balance = usePointsBalance().data;
  return (
    <ListRow
      icon="star-outline"
      tone="warning"
      title="Rewards"
      subtitle={balance ? formatPoints(balance) : 'Points for looking after yourself'}
      onPress={() => router.navigate('/rewards')}
    />
  );
}
