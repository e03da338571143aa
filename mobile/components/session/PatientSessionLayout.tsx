import { ThemeProvider } from '@react-navigation/native';
import { getOnboardingStep } from '@seaglass/domain/consent';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppLockGate } from '@/components/app-lock/AppLockGate';
import { CrisisSheetProvider } from '@/components/crisis/CrisisSheetProvider';
import { useNavigationTheme } from '@/components/ui/use-navigation-theme';
import { AccountContext } from '@/hooks/use-account';
import { combineResults, useLiveData } from '@/hooks/use-live-data';
import { SignedInPatientContext } from '@/hooks/use-patient';
import { usePatientApp } from '@/hooks/use-patient-app';
import type { PatientStores } from '@/stores/patient-stores';

import { GuardedStack } from './GuardedStack';
import { StartupScreen } from './StartupScreen';

function SignedInLayout({ stores }: { stores: PatientStores }): ReactNode {
  const { data, error, refresh } = combineResults({
    user: useLiveData(stores.account.user),
    patient: useLiveData(stores.profile.patient),
    clinicConfig: useLiveData(stores.profile.clinicConfig),
  });
  const hasCall = useStore(stores.call.store, (state) => state.call !== null);
  if (!data?.user || !data.patient || !data.clinicConfig) {
    return <StartupScreen hasFailed={Boolean(error ?? data)} onRetry={refresh} />;
  }
  const { user, patient, clinicConfig } = data;
  // The consent screen replaces every route, so a renewal waits for the end of a call.
  const onboardingStep = hasCall ? 'complete' : getOnboardingStep(patient, clinicConfig);
  return (
    <AccountContext value={{ user, session: stores.session, account: stores.account }}>
      <SignedInPatientContext value={{ stores, patient, clinicConfig, onboardingStep }}>
        <CrisisSheetProvider>
          <GuardedStack step={onboardingStep} />
        </CrisisSheetProvider>
      </SignedInPatientContext>
    </AccountContext>
  );
}

function SessionContent(): ReactNode {
  const { sessionStore } = usePatientApp();
  const state = useStore(sessionStore.store);
  if (state.status === 'signedIn') {
    return (
      <AppLockGate appLock={state.scope.appLock}>
        <SignedInLayout stores={state.scope} />
      </AppLockGate>
    );
  }
  if (state.status !== 'signedOut') {
    const hasFailed = state.status === 'restoreFailed';
    return <StartupScreen hasFailed={hasFailed} onRetry={sessionStore.restore} />;
  }
  return (
    <CrisisSheetProvider>
      <GuardedStack step="signIn" />
    </CrisisSheetProvider>
  );
}

export function PatientSessionLayout(): ReactNode {
  return (
    <ThemeProvider value={useNavigationTheme()}>
      <SessionContent />
    </ThemeProvider>
  );
}
