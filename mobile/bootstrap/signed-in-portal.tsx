import { ExpoRoot } from 'expo-router';
import type { FirebaseApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import type { ReactNode } from 'react';

import { browserFiles } from '@/adapters/browser-files';
import { createBrowserCallProvider } from '@/adapters/call/browser-call-provider';
import type { AppDependencies, PortalDependencies } from '@/adapters/dependencies';
import { createServerClient } from '@/adapters/firestore-server-client';
import { ToastProvider } from '@/components/ui/Toast';
import { PortalStoresContext } from '@/hooks/use-portal';
import type { Session } from '@/stores/core/session';
import { createPortalStores } from '@/stores/portal-stores';

const routes = require.context('../app/portal');

/** The real adapters of the signed-in portal. */
export function createPortalDependencies(
  appDependencies: AppDependencies,
  firebaseApp: FirebaseApp
): PortalDependencies {
  const server = createServerClient(getFirestore(firebaseApp), appDependencies.call);
  return {
    ...appDependencies,
    files: browserFiles,
    createCallProvider: createBrowserCallProvider,
    server,
  };
}

export function openPortal(dependencies: PortalDependencies, session: Session): ReactNode {
  return (
    <PortalStoresContext value={createPortalStores(dependencies, session)}>
      {/* A toast may name a patient, so it must end with the session. */}
      <ToastProvider>
        <ExpoRoot context={routes} location={new URL(window.location.href)} />
      </ToastProvider>
    </PortalStoresContext>
  );
}
