import type { RiskFlag } from '@seaglass/domain/risk-flag';
import { compareFlags } from '@seaglass/domain/summary';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useToast } from '@/components/ui/Toast';
import { useLiveData } from '@/hooks/use-live-data';
import { AcknowledgeDialog } from './AcknowledgeDialog';
import { FlagBanner } from './FlagBanner';
import type { RecordProps } from './record-props';

export function OpenFlagList({ patient, summary, record }: RecordProps): ReactNode {
  const showToast = useToast();
  const openFlags = useLiveData(record.openFlags);
  const responses = useLiveData(record.responses.PHQ9).data?.items;
  const [selectedFlag, setSelectedFlag] = useState<RiskFlag | null>(null);

  if (!openFlags.data && openFlags.error && summary.openFlags.length > 0) {
    return (
      <Banner
        tone="danger"
        message="This patient has an open flag, but its details could not be loaded."
        action={{ label: 'Retry', onPress: openFlags.refresh }}
      />
    );
  }
  if (!openFlags.data && summary.openFlags.length > 0) {
    return (
      <Banner tone="danger" title="This patient has an open flag" message="Loading its details…" />
    );
  }
  return (
    <>
      {[...(openFlags.data ?? [])].sort(compareFlags).map((flag) => (
        <FlagBanner
          key={flag.id}
          flag={flag}
          patient={patient}
          response={responses?.find(({ id }) => id === flag.responseId)}
          onAcknowledge={() => setSelectedFlag(flag)}
        />
      ))}
      {selectedFlag && (
        <AcknowledgeDialog
          flag={selectedFlag}
          isFlagOpen={summary.openFlags.some(({ id }) => id === selectedFlag.id)}
          patientName={patient.displayName}
          onSubmit={async (note) => {
            await record.acknowledgeFlag(selectedFlag.id, note);
            setSelectedFlag(null);
            showToast({ message: 'Flag acknowledged' });
          }}
          onClose={() => setSelectedFlag(null)}
        />
      )}
    </>
  );
}
