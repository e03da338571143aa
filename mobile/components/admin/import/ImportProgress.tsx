import { type ReactNode, useState } from 'react';
import { formatCount } from '@/components/data/format-count';
import { StatCard, StatCardRow } from '@/components/portal/StatCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIdleSuspension } from '@/hooks/use-idle-suspension';
import {
  type ImportRun,
  hasUnprintedLetters,
  isImportRunning,
} from '@/stores/patient-import-store';
import { ImportErrorTable } from './ImportErrorTable';
import { ImportLettersCard } from './ImportLettersCard';
import { usePatientImport } from './use-patient-import';

export function ImportProgress({ run }: { run: ImportRun }): ReactNode {
  const { rows, processedCount, failureMessage, invitations, existingPatients, errors } = run;
  const { resumeImport, reset } = usePatientImport();
  const [isLeaving, setIsLeaving] = useState(false);
  const isRunning = isImportRunning(run);
  useIdleSuspension(isRunning);

  const stoppedTitle = failureMessage ? 'Import paused' : 'Import finished';
  return (
    <>
      <Card
        title={isRunning ? 'Importing…' : stoppedTitle}
        accessory={
          !isRunning && (
            <Button
              label="Import another file"
              variant="neutral"
              isCompact
              onPress={hasUnprintedLetters(run) ? () => setIsLeaving(true) : reset}
            />
          )
        }>
        <ProgressBar label="Import progress" value={processedCount} max={rows.length} />
        <Text variant="label" tone="muted" role="status">
          {processedCount.toLocaleString('en-US')} of {formatCount(rows.length, 'row')} done
        </Text>
        {failureMessage ? (
          <Banner
            tone="danger"
            message={failureMessage}
            action={{ label: 'Continue', onPress: resumeImport }}
          />
        ) : null}
      </Card>
      <StatCardRow>
        <StatCard
          label="Invited"
          value={invitations.length}
          icon="person-add-outline"
          tone="success"
        />
        <StatCard
          label="Already here"
          value={existingPatients.length}
          icon="people-outline"
          tone="info"
        />
        <StatCard label="Left out" value={errors.length} icon="warning-outline" tone="warning" />
      </StatCardRow>
      {!isRunning && <ImportLettersCard run={run} />}
      {!isRunning && errors.length > 0 && <ImportErrorTable errors={errors} />}
      <ConfirmDialog
        isOpen={isLeaving}
        title="Leave without printing?"
        message="These codes can’t be shown again. You would have to issue new ones."
        confirmLabel="Leave"
        isDestructive
        onConfirm={reset}
        onCancel={() => setIsLeaving(false)}
      />
    </>
  );
}
