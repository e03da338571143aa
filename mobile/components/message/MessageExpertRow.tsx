import { getAssignedExpertName } from '@seaglass/domain/patient';
import { getShortName } from '@seaglass/domain/user';
import { router } from 'expo-router';
import { useContext, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { SignedInPatientContext } from '@/hooks/use-patient';
import { usePatientApp } from '@/hooks/use-patient-app';
import { getCoveringExpertName } from './absence-notice';

/** For the crisis sheet. It renders nothing before sign-in or without an expert. */
export function MessageExpertRow(): ReactNode {
  const { crisis } = usePatientApp();
  const patient = useContext(SignedInPatientContext)?.patient;
  const expertName = patient && getAssignedExpertName(patient);
  if (!patient || !expertName) return null;
  return (
    <ListRow
      title={`Message ${getCoveringExpertName(patient) ?? getShortName(expertName)}`}
      subtitle="May not be read right away"
      icon="mail-outline"
      tone="info"
      onPress={() => {
        crisis.closeSheet();
        router.navigate('/messages');
      }}
    />
  );
}
