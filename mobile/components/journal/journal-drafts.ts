import type { JournalMetadata } from '@seaglass/domain/journal';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { usePatientStores } from '@/hooks/use-patient';

export interface EditedEntry extends JournalMetadata {
  text: string;
}

export interface JournalDraft {
  kind: 'journal';
  text: string;
  /** The version that the edit started from, so that a later change elsewhere is not overwritten. */
  base: EditedEntry | null;
}

export function getDraftKey(entryId: string | undefined): string {
  return `journal/${entryId ?? 'new'}`;
}

/** Includes the draft of an entry that another phone has deleted since. */
export function useJournalDrafts(): JournalDraft[] {
  const { drafts } = usePatientStores();
  const [journalDrafts, setJournalDrafts] = useState<JournalDraft[]>([]);
  useFocusEffect(
    useCallback(() => {
      const values = drafts.listValues<{ kind?: string } | null>();
      setJournalDrafts(values.filter((value): value is JournalDraft => value?.kind === 'journal'));
    }, [drafts])
  );
  return journalDrafts;
}
