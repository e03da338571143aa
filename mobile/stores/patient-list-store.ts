import {
  DEFAULT_PATIENT_SORT,
  type PatientFilter,
  type PatientSort,
  type PatientSummary,
} from '@seaglass/domain/summary';
import { type StoreApi, createStore } from 'zustand';

import { createPatientListService } from '@/services/patient-list-service';

import { type LiveData, createLiveData } from './core/live-data';
import type { PortalContext } from './portal-stores';

export interface PatientListView {
  query: string;
  filter: PatientFilter;
  sort: PatientSort;
}

export const DEFAULT_PATIENT_LIST_VIEW: PatientListView = {
  query: '',
  filter: 'all',
  sort: DEFAULT_PATIENT_SORT,
};

export interface PatientListStore {
  summaries: LiveData<PatientSummary[]>;
  /** Outlasts the page, and stays out of the URL because a query is a patient's name. */
  view: StoreApi<PatientListView>;
}

export function createPatientListStore({ dependencies, session }: PortalContext): PatientListStore {
  const service = createPatientListService(dependencies.server, session.userId);
  return {
    summaries: createLiveData(service.subscribeToSummaries),
    view: createStore(() => DEFAULT_PATIENT_LIST_VIEW),
  };
}
