import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { DataView } from '@/components/data/DataView';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { useGoBack } from '@/components/layout/use-go-back';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePatientStores } from '@/hooks/use-patient';

import { type EditedEntry, type JournalDraft, getDraftKey } from './journal-drafts';
import { JournalForm } from './JournalForm';
import { useJournalEntries } from './use-journal-entries';

/** Without `entryId` it writes a new entry. */
export function JournalEditorScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  return entryId ? <EntryEditor key={entryId} entryId={entryId} /> : <JournalForm base={null} />;
}

/** The form exists only once the text has loaded, and then keeps the version that it started from. */
function EntryEditor({ entryId }: { entryId: string }): ReactNode {
  const { drafts } = usePatientStores();
  const [base, setBase] = useState(() => drafts.getValue<JournalDraft>(getDraftKey(entryId))?.base);
  return base ? <JournalForm base={base} /> : <EntryLoader entryId={entryId} onLoad={setBase} />;
}

interface EntryLoaderProps {
  entryId: string;
  onLoad: (entry: EditedEntry) => void;
}

function EntryLoader({ entryId, onLoad }: EntryLoaderProps): ReactNode {
  const goBack = useGoBack();
  const [isMissing, setIsMissing] = useState(false);
  const result = useJournalEntries(isMissing);
  const entry = result.data?.entries.find(({ id }) => id === entryId);
  if (result.data && !entry && !isMissing) setIsMissing(true);

  useEffect(() => {
    if (entry && entry.text !== null) onLoad({ ...entry, text: entry.text });
  }, [entry, onLoad]);

  const isUnavailable = entry ? entry.text === null : result.data?.isComplete;
  return (
    <PatientScreen title="Vent Zone">
      <DataView
        result={{ ...result, data: isUnavailable ? result.data : undefined }}
        skeletonHeights={[320]}>
        {() => (
          <EmptyState
            illustration="search"
            title={entry ? "We couldn't open this entry" : 'This entry is no longer here'}
            action={{ label: 'Go back', onPress: goBack }}
          />
        )}
      </DataView>
    </PatientScreen>
  );
}
