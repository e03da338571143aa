import { registerRootComponent } from 'expo';

import type { PatientDependencies } from '@/adapters/dependencies';

import { PatientRoot, startPatientApp } from './patient-app';

export function registerPatientApp(dependencies: PatientDependencies): void {
  dependencies.crashReporter.start();
  const app = startPatientApp(dependencies);
  const routes = require.context('../app/patient');
  registerRootComponent(() => <PatientRoot app={app} context={routes} />);
}
