import { type ReactNode, useState } from 'react';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/use-action';
import { usePatient, usePatientStores } from '@/hooks/use-patient';
import { HealthConsentView } from './HealthConsentView';
import { LinkedView } from './LinkedView';
import { WithdrawalDialog, type WithdrawalStep } from './WithdrawalDialog';

function ConsentFooter(): ReactNode {
  const acceptance = useAction(usePatientStores().health.acceptConsent);
  return (
    <>
      {acceptance.errorMessage ? <Banner tone="danger" message={acceptance.errorMessage} /> : null}
      <Button
        label="I agree to share health data"
        isLoading={acceptance.isPending}
        onPress={() => void acceptance.run()}
      />
    </>
  );
}

export function HealthLinkScreen(): ReactNode {
  const { hasHealthConsent } = usePatient();
  const [step, setStep] = useState<WithdrawalStep | null>(null);
  return (
    <PatientScreen
      title="Health link"
      offlineMessage="You're offline. Syncing continues when you reconnect."
      footer={hasHealthConsent ? undefined : <ConsentFooter />}>
      {hasHealthConsent ? (
        <LinkedView onWithdraw={() => setStep('withdraw')} />
      ) : (
        <HealthConsentView onDelete={() => setStep('delete')} />
      )}
      {step && <WithdrawalDialog step={step} onStepChange={setStep} />}
    </PatientScreen>
  );
}
