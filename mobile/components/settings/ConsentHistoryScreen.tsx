import type { ConsentRecord } from '@seaglass/domain/consent';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { listLegalDocuments } from '@/components/consent/legal-documents';
import { LegalDocumentCard } from '@/components/consent/LegalDocumentCard';
import { DataView } from '@/components/data/DataView';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useApp } from '@/hooks/use-app';
import { useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePatientStores } from '@/hooks/use-patient';

interface ConsentRowProps {
  title: string;
  consent: Pick<ConsentRecord, 'acceptedAt' | 'withdrawnAt'>;
  onPress?: () => void;
}

function ConsentRow({ title, consent, onPress }: ConsentRowProps): ReactNode {
  const { formatDay } = useLocalTime();
  const { acceptedAt, withdrawnAt } = consent;
  const acceptance = `Accepted: ${formatDay(acceptedAt)}`;
  const isActive = withdrawnAt === null;
  return (
    <ListRow
      icon={isActive ? 'checkmark-circle-outline' : 'remove-circle-outline'}
      tone={isActive ? 'success' : 'neutral'}
      title={title}
      subtitle={isActive ? acceptance : `${acceptance}\nWithdrawn: ${formatDay(withdrawnAt)}`}
      onPress={onPress}
    />
  );
}

export function ConsentHistoryScreen(): ReactNode {
  const { clinicName } = useApp().dependencies.settings;
  const { privacy, companion } = usePatientStores();
  const result = useLiveData(privacy.consentRecords);
  const companionConsent = useLiveData(companion.consent).data;

  return (
    <PatientScreen title="What you agreed to" offlineMessage={null}>
      <DataView result={result} skeletonHeights={[76]}>
        {({ items, hasMore }) => (
          <ListGroup>
            {items.map((record) =>
              record.healthDataAccepted ? (
                <ConsentRow
                  key={record.id}
                  title="Sharing health data"
                  consent={record}
                  onPress={() => router.navigate('/health')}
                />
              ) : (
                <ConsentRow
                  key={record.id}
                  title={`The three texts below, version ${record.documentVersion}`}
                  consent={record}
                />
              )
            )}
            {companionConsent && <ConsentRow title="The AI companion" consent={companionConsent} />}
            {hasMore && (
              <Button
                label="Show earlier"
                variant="text"
                onPress={privacy.consentRecords.loadMore}
              />
            )}
          </ListGroup>
        )}
      </DataView>
      <SectionLabel>The current texts</SectionLabel>
      {listLegalDocuments(clinicName).map((document) => (
        <LegalDocumentCard key={document.field} document={document} />
      ))}
    </PatientScreen>
  );
}
