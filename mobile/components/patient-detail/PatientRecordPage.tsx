import type { Patient } from '@seaglass/domain/patient';
import type { PatientSummary } from '@seaglass/domain/summary';
import { formatTimezone, moment } from '@seaglass/domain/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BookVisitButton } from '@/components/appointment-queue/BookVisitButton';
import { AssignMedicationButton } from '@/components/medication/portal/AssignMedicationButton';
import { LiveDataView } from '@/components/portal/LiveDataView';
import { PortalPage } from '@/components/portal/PortalPage';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { useLiveData } from '@/hooks/use-live-data';
import { useLocalTime, type LocalTime } from '@/hooks/use-local-time';
import { usePatientRecord } from '@/hooks/use-patient-record';
import { OpenFlagList } from './OpenFlagList';
import { RecordTabs } from './RecordTabs';

function describePatient(patient: Patient, { now, today, formatTime }: LocalTime): string {
  const age = moment.utc(today).diff(moment.utc(patient.dateOfBirth), 'years');
  const location = `${formatTimezone(patient.timezone)}, ${formatTime(now)} local time`;
  return [patient.pronouns, age, location].filter((part) => part !== null).join(' · ');
}

function RecordActions({ patient }: { patient: Patient }): ReactNode {
  return (
    <>
      <Button
        label="Message"
        icon="chatbubble-outline"
        variant="secondary"
        isCompact
        onPress={() => router.navigate(`/expert/messages?patientId=${patient.id}`)}
      />
      <BookVisitButton patient={patient} />
      <AssignMedicationButton patient={patient} />
    </>
  );
}

export function PatientRecordPage({ summary }: { summary: PatientSummary }): ReactNode {
  const record = usePatientRecord(summary.patientId);
  const result = useLiveData(record.patient);
  const patientTime = useLocalTime(summary.timezone);
  return (
    <PortalPage
      title={summary.displayName}
      documentTitle="Patient record"
      subtitle={result.data ? describePatient(result.data, patientTime) : ' '}
      leading={<Avatar name={summary.displayName} size={56} />}
      actions={result.data && <RecordActions patient={result.data} />}>
      <LiveDataView result={result} skeletonHeights={[48, 290, 320]}>
        {(patient) =>
          patient && (
            <>
              <OpenFlagList patient={patient} summary={summary} record={record} />
              <RecordTabs patient={patient} summary={summary} record={record} />
            </>
          )
        }
      </LiveDataView>
    </PortalPage>
  );
}
