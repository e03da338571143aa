import type { Patient } from '@seaglass/domain/patient';
import { SECTION_KEYS, isSafetyPlanEmpty, listEntries } from '@seaglass/domain/safety-plan';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DataView } from '@/components/data/DataView';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePortal } from '@/hooks/use-portal';
import { openSharedSafetyPlan } from '@/stores/safety-plan-store';

import { SectionContent } from './SectionContent';

function SharedSafetyPlan({ patient }: { patient: Patient }): ReactNode {
  const portal = usePortal();
  const { formatDateTime } = useLocalTime(patient.timezone);
  const result = useLiveData(
    useMemo(() => openSharedSafetyPlan(portal, patient.id), [portal, patient.id])
  );
  return (
    <DataView result={result}>
      {(plan) =>
        isSafetyPlanEmpty(plan) ? (
          <EmptyState illustration="safety" title="Nothing in the plan yet" />
        ) : (
          // Focusable, so that a keyboard can scroll a plan that has no controls.
          <View tabIndex={0} className="gap-5">
            <Text variant="label" tone="muted">
              {`Written and shared by ${patient.displayName}. Last changed: ${formatDateTime(plan.updatedAt)}.`}
            </Text>
            {SECTION_KEYS.map((key) => (
              <SectionContent key={key} sectionKey={key} entries={listEntries(plan, key)} />
            ))}
          </View>
        )
      }
    </DataView>
  );
}

interface SharedSafetyPlanButtonProps {
  patient: Patient;
  variant?: ButtonProps['variant'];
}

/** For the expert. It renders nothing, and closes the plan, unless the patient shares it. */
export function SharedSafetyPlanButton({
  patient,
  variant = 'secondary',
}: SharedSafetyPlanButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!patient.isSafetyPlanShared) return null;
  return (
    <>
      <Button
        label="View safety plan"
        variant={variant}
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet isOpen title="Safety plan" onClose={() => setIsOpen(false)}>
          <SharedSafetyPlan patient={patient} />
        </Sheet>
      )}
    </>
  );
}
