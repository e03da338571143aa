import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';

import { createAppDependencies } from '@/bootstrap/create-app-dependencies';
import { registerPortal } from '@/bootstrap/register-portal';
import { createPortalDependencies, openPortal } from '@/bootstrap/signed-in-portal';

import { createFakeClientPushGateway } from '../fakes/fake-client-push-gateway';
import { chooseCallProvider } from './choose-call-provider';
import { connectDevStack } from './connect-dev-stack';
import { createFakeCrashReporter } from './fakes/fake-crash-reporter';
import { devAppSettings } from './settings';

export function startPortal(): void {
  const app = createAppDependencies({
    settings: devAppSettings,
    storage: AsyncStorage,
    authPersistence: browserLocalPersistence,
    pushGateway: createFakeClientPushGateway(),
    crashReporter: createFakeCrashReporter(),
  });
  const appDependencies = { ...app.dependencies, ...connectDevStack(app.firebaseApp, '127.0.0.1') };
  const dependencies = {
    ...createPortalDependencies(appDependencies, app.firebaseApp),
    createCallProvider: chooseCallProvider('portal'),
  };
  registerPortal(appDependencies, async () => (session) => openPortal(dependencies, session));
}
