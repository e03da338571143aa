import type { HealthSample } from '@seaglass/domain/health';
import { addDays } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { DataView } from '@/components/data/DataView';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import type { LiveResult } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePatient } from '@/hooks/use-patient';
import { HealthLinkRow } from './HealthLinkRow';
import { HealthMetricCards } from './HealthMetricCards';

interface HealthTrendsProps {
  recentSamples: LiveResult<HealthSample[]>;
  dayCount: number;
}

export function HealthTrends({ recentSamples, dayCount }: HealthTrendsProps): ReactNode {
  const { hasHealthConsent } = usePatient();
  const { today } = useLocalTime();
  const startDate = addDays(today, 1 - dayCount);
  const samples = (recentSamples.data ?? []).filter(
    ({ localDate }) => localDate >= startDate && localDate <= today
  );
  return (
    <>
      <SectionLabel>Sleep and activity</SectionLabel>
      <HealthMetricCards samples={samples} startDate={startDate} today={today} />
      {hasHealthConsent && samples.length === 0 && (
        <DataView result={recentSamples} skeletonHeights={[220]}>
          {() => (
            <Card>
              <Text tone="muted">{`No health data in the last ${dayCount} days.`}</Text>
            </Card>
          )}
        </DataView>
      )}
      <ListGroup>
        <HealthLinkRow />
      </ListGroup>
    </>
  );
}
