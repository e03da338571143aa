import { SECTION_KEYS, isSafetyPlanEmpty } from '@seaglass/domain/safety-plan';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DataView } from '@/components/data/DataView';
import { ExerciseList } from '@/components/exercise/ExerciseList';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { UnsentBanner } from '@/components/outbox/UnsentBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { usePatient } from '@/hooks/use-patient';

import { SectionCard } from './SectionCard';
import { SharingCard } from './SharingCard';
import { useSafetyPlan } from './use-safety-plan';

export function SafetyPlanScreen(): ReactNode {
  const { result, hasQueuedEdits } = useSafetyPlan();
  const { isSafetyPlanShared } = usePatient();
  const hasEntries = result.data !== undefined && !isSafetyPlanEmpty(result.data);
  return (
    <PatientScreen title="Safety plan" offlineMessage="You're offline. Your plan still works.">
      <UnsentBanner />
      <DataView result={result} skeletonHeights={[150, 150, 150]}>
        {(plan) =>
          hasEntries ? (
            <>
              <Text tone="muted">
                Start at the top. If a step doesn’t help, go to the next. You can skip ahead any
                time.
              </Text>
              {SECTION_KEYS.map((key) => (
                <SectionCard key={key} plan={plan} sectionKey={key} />
              ))}
            </>
          ) : (
            <EmptyState
              illustration="safety"
              title="A plan for hard moments"
              message="Six short steps, in your own words. It works offline, and it's private unless you share it."
              action={{
                label: 'Make my plan',
                onPress: () => router.navigate('/safety-plan/edit'),
              }}
            />
          )
        }
      </DataView>
      {(hasEntries || isSafetyPlanShared) && <SharingCard hasQueuedEdits={hasQueuedEdits} />}
      <SectionLabel>For right now</SectionLabel>
      <ExerciseList />
    </PatientScreen>
  );
}
