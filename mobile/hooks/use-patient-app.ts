import { createContext } from 'react';

import type { PatientDependencies } from '@/adapters/dependencies';
import type { CrisisStore } from '@/stores/crisis-store';
import type { PatientStores } from '@/stores/patient-stores';
import type { SessionStore } from '@/stores/session-store';

import { useRequiredContext } from './use-required-context';

/** Available everywhere in the phone app, signed in or not. */
export interface PatientApp {
  dependencies: PatientDependencies;
  sessionStore: SessionStore<PatientStores>;
  crisis: CrisisStore;
}

export const PatientAppContext = createContext<PatientApp | null>(null);

export function usePatientApp(): PatientApp {
  return useRequiredContext(PatientAppContext, 'PatientAppContext');
}
