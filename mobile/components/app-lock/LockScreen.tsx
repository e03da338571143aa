import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { CrisisSheetProvider } from '@/components/crisis/CrisisSheetProvider';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PatientAppContext, usePatientApp } from '@/hooks/use-patient-app';
import { createCrisisStore } from '@/stores/crisis-store';

/** Its crisis sheet has its own store and no signed-in patient, so it offers only call and text. */
export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const app = usePatientApp();
  const [crisis] = useState(createCrisisStore);

  // The keyboard would stay above the lock, and type into the hidden field.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <PatientAppContext value={{ ...app, crisis }}>
      <CrisisSheetProvider>
        <PatientScreen
          title="Seaglass"
          header="large"
          offlineMessage={null}
          footer={<Button label="Unlock" icon="lock-open-outline" onPress={onUnlock} />}>
          <EmptyState
            illustration="lock"
            title="Seaglass is locked"
            message="Unlock with your face, fingerprint or passcode."
          />
        </PatientScreen>
      </CrisisSheetProvider>
    </PatientAppContext>
  );
}
