import type { MoodEntry } from '@seaglass/domain/mood';
import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useAction } from '@/hooks/use-action';
import { usePatientStores } from '@/hooks/use-patient';

import { MoodEntryCard } from './MoodEntryCard';

interface DayEntriesProps {
  entries: MoodEntry[];
  emptyMessage: string;
}

export function DayEntries({ entries, emptyMessage }: DayEntriesProps): ReactNode {
  const { mood } = usePatientStores();
  const showToast = useToast();
  const [entryToDelete, setEntryToDelete] = useState<MoodEntry | null>(null);
  const deletion = useAction(async (entry: MoodEntry) => {
    await mood.deleteEntry(entry);
    setEntryToDelete(null);
    showToast({ message: 'Mood deleted' });
  });
  return (
    <>
      {entries.length === 0 && (
        <Card>
          <Text tone="muted">{emptyMessage}</Text>
        </Card>
      )}
      {entries.map((entry) => (
        <MoodEntryCard key={entry.id} entry={entry} onDelete={() => setEntryToDelete(entry)} />
      ))}
      <ConfirmDialog
        isOpen={entryToDelete !== null}
        title="Delete this mood?"
        message="It leaves your chart and your care team's. Your points stay."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.errorMessage}
        onConfirm={() => entryToDelete && void deletion.run(entryToDelete)}
        onCancel={() => setEntryToDelete(null)}
      />
    </>
  );
}
