import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DataView } from '@/components/data/DataView';
import { PortalPage } from '@/components/portal/PortalPage';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePatientSummaries } from '@/hooks/use-patient-summaries';
import { PatientRecordPage } from './PatientRecordPage';

/**
 * Shows a record only while its patient is on the expert's list. After a reassignment the list's
 * listener drops the patient at once, whereas the record's listeners fail only at the next write.
 */
export function PatientDetailPage(): ReactNode {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const summaries = usePatientSummaries();
  const summary = summaries.data?.find(({ id }) => id === patientId);
  if (summary) return <PatientRecordPage key={summary.id} summary={summary} />;
  return (
    <PortalPage title="Patient record">
      <DataView result={summaries} skeletonHeights={[48, 290, 320]}>
        {() => (
          <Card>
            <EmptyState
              illustration="lock"
              title="This patient is not on your list"
              message="They may have been reassigned, or their record may have been closed."
              action={{
                label: 'Back to patients',
                onPress: () => router.replace('/expert/patients'),
              }}
            />
          </Card>
        )}
      </DataView>
    </PortalPage>
  );
}
