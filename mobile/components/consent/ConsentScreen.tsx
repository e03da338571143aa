import { useState, type ReactNode } from 'react';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { SignOutRow } from '@/components/you/SignOutRow';
import { useAction } from '@/hooks/use-action';
import { useSignedInPatient } from '@/hooks/use-patient';
import { usePatientApp } from '@/hooks/use-patient-app';
import { listLegalDocuments, type LegalDocument } from './legal-documents';
import { LegalDocumentCard } from './LegalDocumentCard';

export function ConsentScreen(): ReactNode {
  const { consentVersion } = useSignedInPatient().clinicConfig;
  // The key clears the checkboxes when the version changes while this screen is open.
  return <ConsentForm key={consentVersion} documentVersion={consentVersion} />;
}

function ConsentForm({ documentVersion }: { documentVersion: string }): ReactNode {
  const { stores, patient } = useSignedInPatient();
  const { clinicName } = usePatientApp().dependencies.settings;
  const [accepted, setAccepted] = useState<Partial<Record<LegalDocument['field'], boolean>>>({});
  const acceptance = useAction(() => stores.profile.acceptConsent(documentVersion));
  const documents = listLegalDocuments(clinicName);
  const acceptedCount = documents.filter(({ field }) => accepted[field]).length;
  const isRenewal = patient.consentVersion !== null;

  const footer = (
    <>
      {acceptance.errorMessage ? (
        <Banner tone="danger" message={acceptance.errorMessage} />
      ) : (
        <Text variant="label" tone="muted" className="text-center">
          {`${acceptedCount} of ${documents.length} boxes ticked`}
        </Text>
      )}
      <Button
        label="Agree"
        isDisabled={acceptedCount < documents.length}
        isLoading={acceptance.isPending}
        onPress={acceptance.run}
      />
    </>
  );

  return (
    <PatientScreen
      header="large"
      title={isRenewal ? 'An update' : 'Welcome'}
      offlineMessage="You're offline. Connect to continue."
      footer={footer}
      isFooterRaised>
      <Text tone="muted" className="pb-1">
        {isRenewal
          ? `${clinicName} has updated these texts. Please read them and tick each box to go on.`
          : `Before you start, here is how Seaglass and ${clinicName} look after you and your data.`}
      </Text>
      {documents.map((document) => (
        <LegalDocumentCard key={document.field} document={document}>
          <Checkbox
            label={document.checkboxLabel}
            value={accepted[document.field] ?? false}
            onChange={(value) => setAccepted({ ...accepted, [document.field]: value })}
          />
        </LegalDocumentCard>
      ))}
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </PatientScreen>
  );
}
