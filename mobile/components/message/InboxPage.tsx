import type { PatientSummary } from '@seaglass/domain/summary';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DataView } from '@/components/data/DataView';
import { PortalPage } from '@/components/portal/PortalPage';
import { usePortalLayout } from '@/components/portal/use-portal-layout';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePatientSummaries } from '@/hooks/use-patient-summaries';
import { ExpertThreadPane } from './ExpertThreadPane';
import { InboxList } from './InboxList';

const TWO_PANE_MIN_WIDTH = 700;

export function InboxPage(): ReactNode {
  const result = usePatientSummaries();
  const { isNarrow } = usePortalLayout();
  return (
    <PortalPage
      title="Messages"
      subtitle={isNarrow ? undefined : 'Patients are told that messages are not for emergencies.'}
      isScrollable={false}>
      <DataView result={result}>
        {(summaries) => <Inbox summaries={summaries.filter(({ status }) => status === 'active')} />}
      </DataView>
    </PortalPage>
  );
}

function Inbox({ summaries }: { summaries: PatientSummary[] }): ReactNode {
  const router = useRouter();
  const { patientId } = useLocalSearchParams<{ patientId?: string }>();
  const hasTwoPanes = usePortalLayout().contentWidth >= TWO_PANE_MIN_WIDTH;
  // The thread follows the list, which drops a reassigned patient at once.
  const selected = summaries.find(({ id }) => id === patientId);

  const unavailableNotice = Boolean(patientId) && !selected && (
    <Banner message="That conversation is not available. The patient may have been reassigned." />
  );

  if (summaries.length === 0) {
    return (
      <>
        {unavailableNotice}
        <Card>
          <EmptyState
            illustration="messages"
            title="Nobody to write to yet"
            message="Your patients show here once they have signed in."
            action={{ label: 'Go to Patients', onPress: () => router.navigate('/expert/patients') }}
          />
        </Card>
      </>
    );
  }
  return (
    <>
      {unavailableNotice}
      <Card isPadded={false} className="flex-1 flex-row overflow-hidden">
        {(hasTwoPanes || !selected) && (
          <View className={hasTwoPanes ? 'w-80 border-r border-border' : 'flex-1'}>
            <InboxList summaries={summaries} selectedId={patientId} />
          </View>
        )}
        {selected && (
          <ExpertThreadPane
            key={selected.id}
            summary={selected}
            onBack={hasTwoPanes ? undefined : () => router.setParams({ patientId: undefined })}
          />
        )}
        {hasTwoPanes && !selected && (
          <EmptyState illustration="messages" title="Choose a conversation" />
        )}
      </Card>
    </>
  );
}
