import { isSafetyPlanEmpty } from '@seaglass/domain/safety-plan';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';

import { useSafetyPlan } from './use-safety-plan';

/** `onOpen` runs before the navigation, to close a sheet. */
export function SafetyPlanRow({ onOpen }: { onOpen?: () => void }): ReactNode {
  const plan = useSafetyPlan().result.data;
  return (
    <ListRow
      title="Safety plan"
      subtitle={plan && isSafetyPlanEmpty(plan) ? 'Make one in six short steps' : 'Your own steps'}
      icon="shield-checkmark-outline"
      tone="success"
      onPress={() => {
        onOpen?.();
        router.navigate('/safety-plan');
      }}
    />
  );
}
