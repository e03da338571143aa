import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';

import { browserPushGateway } from '@/adapters/browser-push-gateway';
import { createLazyCrashReporter } from '@/adapters/lazy-crash-reporter';
import { createAppDependencies } from '@/bootstrap/create-app-dependencies';
import { registerPortal } from '@/bootstrap/register-portal';
import { buildSettings } from '@/constants/settings';

const { firebaseApp, dependencies } = createAppDependencies({
  settings: buildSettings,
  storage: AsyncStorage,
  authPersistence: browserLocalPersistence,
  pushGateway: browserPushGateway,
  crashReporter: createLazyCrashReporter(buildSettings.sentryDsn),
});

registerPortal(dependencies, async () => {
  const { createPortalDependencies, openPortal } = await import('@/bootstrap/signed-in-portal');
  return (session) => openPortal(createPortalDependencies(dependencies, firebaseApp), session);
});
