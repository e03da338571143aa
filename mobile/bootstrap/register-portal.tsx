import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { AppDependencies } from '@/adapters/dependencies';
import { PortalErrorBoundary } from '@/components/crash/PortalErrorBoundary';
import { PortalSignInPage } from '@/components/portal/PortalSignInPage';
import { ErrorState } from '@/components/ui/ErrorState';
import type { Session } from '@/stores/core/session';
import { type SessionStore, createSessionStore } from '@/stores/session-store';

import { AppProviders } from './AppProviders';

/** Creates a session's stores, and returns the routed pages inside their providers. */
export type OpenPortal = (session: Session) => ReactNode;

interface PortalRootProps {
  sessionStore: SessionStore<ReactNode>;
  preloadPortal(): void;
}

function PortalRoot({ sessionStore, preloadPortal }: PortalRootProps): ReactNode {
  const state = useStore(sessionStore.store);

  // The signed-in bundle downloads while the user waits for the e-mailed code.
  useEffect(() => {
    document.addEventListener('input', preloadPortal, { once: true });
    return () => document.removeEventListener('input', preloadPortal);
  }, [preloadPortal]);

  if (state.status === 'signedIn') return state.scope;
  if (state.status === 'signedOut') return <PortalSignInPage />;
  if (state.status === 'restoring') return null;
  return (
    <View role="main" className="flex-1 justify-center">
      <ErrorState onRetry={() => window.location.reload()} />
    </View>
  );
}

/** The sign-in page shows at any URL, so a link still opens its page after sign-in. */
export function registerPortal(
  dependencies: AppDependencies,
  loadPortal: () => Promise<OpenPortal>
): void {
  const sessionStore = createSessionStore(dependencies, 'portal', async (session) => {
    const openPortal = await loadPortal();
    dependencies.crashReporter.start();
    return openPortal(session);
  });
  void sessionStore.restore();

  function preloadPortal(): void {
    // Sign-in loads it again, and reports a failure then.
    loadPortal().catch(() => undefined);
  }

  registerRootComponent(() => (
    <AppProviders app={{ dependencies, sessionStore }}>
      <PortalErrorBoundary onError={dependencies.crashReporter.reportError}>
        <PortalRoot sessionStore={sessionStore} preloadPortal={preloadPortal} />
      </PortalErrorBoundary>
    </AppProviders>
  ));
}
