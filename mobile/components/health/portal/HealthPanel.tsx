import type { Patient } from '@seaglass/domain/patient';
import { addDays } from '@seaglass/domain/time';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { LiveDataView } from '@/components/portal/LiveDataView';
import { usePortalLayout } from '@/components/portal/use-portal-layout';
import { PERIOD_OPTIONS } from '@/components/trends/period-options';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useLocalTime } from '@/hooks/use-local-time';
import { HealthMetricCards } from '../HealthMetricCards';
import { usePatientSamples } from './use-patient-samples';

const TWO_COLUMN_MIN_WIDTH = 760;

function SharedHealthCharts({ patient }: { patient: Patient }): ReactNode {
  const { today } = useLocalTime(patient.timezone);
  const hasTwoColumns = usePortalLayout().contentWidth >= TWO_COLUMN_MIN_WIDTH;
  const [dayCount, setDayCount] = useState(30);
  const startDate = addDays(today, 1 - dayCount);
  const result = usePatientSamples(patient.id, { startDate, endDate: today });
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View className="shrink">
          <Text variant="heading" headingLevel={2}>
            Shared health data
          </Text>
          <Text variant="label" weight="normal" tone="muted">
            From the patient&apos;s own phone or watch, not a medical device. A gap means no data.
          </Text>
        </View>
        <SegmentedControl
          label="Health range"
          options={PERIOD_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      </View>
      <LiveDataView result={result} skeletonHeights={[220, 220]}>
        {(samples) =>
          samples.length === 0 ? (
            <Card>
              <EmptyState
                illustration="health"
                title={`No health data in the last ${dayCount} days`}
                message="The patient has agreed to share it, but their phone has sent none."
              />
            </Card>
          ) : (
            <View className="flex-row flex-wrap justify-between gap-y-3.5">
              <HealthMetricCards
                samples={samples}
                startDate={startDate}
                today={today}
                cardClassName={hasTwoColumns ? 'w-[49.3%]' : 'w-full'}
              />
            </View>
          )
        }
      </LiveDataView>
    </>
  );
}

export function HealthPanel({ patient }: { patient: Patient }): ReactNode {
  if (patient.hasHealthConsent) return <SharedHealthCharts patient={patient} />;
  return (
    <Card>
      <EmptyState
        illustration="lock"
        title="Health data is not shared"
        message="Patients can share sleep, steps and more from Health link in their app. It is optional."
      />
    </Card>
  );
}
