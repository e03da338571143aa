import type { ReactNode } from 'react';
import { formatCount } from '@/components/data/format-count';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/use-action';
import type { ImportRun } from '@/stores/patient-import-store';
import { usePrintLetters } from '../shared/use-print-letters';
import { usePatientImport } from './use-patient-import';

export function ImportLettersCard({
  run: { invitations, existingPatients },
}: {
  run: ImportRun;
}): ReactNode {
  const { markLettersPrinted, reissueInvitations } = usePatientImport();
  const printLetters = usePrintLetters();
  const reissue = useAction(reissueInvitations);
  const invitedCount = existingPatients.filter((patient) => patient.isInvited).length;
  if (invitations.length === 0 && invitedCount === 0) return null;

  function printAllLetters(): void {
    printLetters(invitations);
    markLettersPrinted();
  }

  return (
    <Card title="Invitation letters">
      {invitations.length > 0 && (
        <>
          <Text tone="muted">
            One page for each patient, with a code that lasts 14 days. Print them now: the codes
            can’t be shown again after you sign out or reload.
          </Text>
          <Button
            label={`Print ${formatCount(invitations.length, 'letter')}`}
            icon="print-outline"
            isCompact
            onPress={printAllLetters}
            className="self-start"
          />
        </>
      )}
      {invitedCount > 0 && (
        <Banner
          title={`Already here, but not signed in: ${formatCount(invitedCount, 'patient')}`}
          message="If their letters were lost or never printed, issue new codes. Their earlier codes stop working.">
          <Button
            label="Issue new codes"
            variant="secondary"
            isCompact
            isLoading={reissue.isPending}
            onPress={reissue.run}
          />
        </Banner>
      )}
      {reissue.errorMessage ? <Banner tone="danger" message={reissue.errorMessage} /> : null}
    </Card>
  );
}
