import { createPatientRow, type PatientSummary } from '@seaglass/domain/summary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { renderAttentionBadges } from '@/components/patient-list/attention-badges';
import { MoodBars } from '@/components/patient-list/MoodBars';
import { LiveDataView } from '@/components/portal/LiveDataView';
import { PersonCell } from '@/components/portal/PersonCell';
import { SharedSafetyPlanButton } from '@/components/safety-plan/SharedSafetyPlanButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useLiveData } from '@/hooks/use-live-data';
import { usePatientRecord } from '@/hooks/use-patient-record';
import { usePatientSummaries } from '@/hooks/use-patient-summaries';
import { ContactLine } from './ContactLine';
import type { RecordProps } from './record-props';
import { ReviewCard } from './ReviewCard';
import { useRecentDays } from './use-recent-days';

function SummaryCards(props: RecordProps): ReactNode {
  const { patient, summary } = props;
  const now = useCurrentTime();
  const row = createPatientRow(summary, now);
  return (
    <View className="gap-3.5">
      <Card>
        <PersonCell name={patient.displayName} detail={patient.pronouns} />
        {renderAttentionBadges(row, now)}
        <View className="flex-row items-end justify-between gap-3">
          <Text variant="label" tone="muted">
            Mood, 14 days
          </Text>
          <MoodBars means={row.recentMoodMeans} />
        </View>
        <ContactLine patient={patient} />
        <SharedSafetyPlanButton patient={patient} />
      </Card>
      <ReviewCard {...props} recentDays={useRecentDays(props)} />
    </View>
  );
}

function OpenSummary({ summary }: { summary: PatientSummary }): ReactNode {
  const record = usePatientRecord(summary.patientId);
  return (
    <LiveDataView result={useLiveData(record.patient)} skeletonHeights={[160, 260]}>
      {(patient) => patient && <SummaryCards patient={patient} summary={summary} record={record} />}
    </LiveDataView>
  );
}

/** A column of about 320 pixels. Renders nothing unless the patient is on the expert's list. */
export function CompactPatientSummary({ patientId }: { patientId: string }): ReactNode {
  const summary = usePatientSummaries().data?.find(({ id }) => id === patientId);
  return summary && <OpenSummary key={summary.id} summary={summary} />;
}
