import { getPatientCollectionPath, getPatientPath } from '@seaglass/domain/core';
import {
  HEALTH_CONSENT_VERSION,
  type HealthMetric,
  type HealthSample,
  acceptHealthConsentContract,
  deleteHealthSamplesContract,
  getHealthSampleId,
  withdrawHealthConsentContract,
} from '@seaglass/domain/health';
import type { Patient } from '@seaglass/domain/patient';

import type { Observer, ServerClient, Unsubscribe } from '@/adapters/server-client';

import type { DateRange } from './mood-service';

export interface SampleQuery extends DateRange {
  /** Without it, the query covers every metric. */
  metric?: HealthMetric;
}

export interface HealthService {
  subscribeToSamples(query: SampleQuery, observer: Observer<HealthSample[]>): Unsubscribe;
  subscribeToHasSamples(observer: Observer<boolean>): Unsubscribe;
  saveSample(sample: HealthSample): Promise<void>;
  deleteSample(metric: HealthMetric, localDate: string): Promise<void>;
  deleteAllSamples(): Promise<unknown>;
  fetchHasConsent(): Promise<boolean>;
  acceptConsent(): Promise<unknown>;
  withdrawConsent(): Promise<unknown>;
}

export function createHealthService(server: ServerClient, patientId: string): HealthService {
  const path = getPatientCollectionPath(patientId, 'healthSamples');
  return {
    subscribeToSamples({ metric, startDate, endDate }, observer) {
      // Ids sort by metric and then by date, so one metric's range needs no composite index.
      const field = metric ? 'id' : 'localDate';
      const getBound = (date: string): string => (metric ? getHealthSampleId(metric, date) : date);
      return server.subscribeToQuery(
        {
          path,
          where: [
            [field, '>=', getBound(startDate)],
            [field, '<=', getBound(endDate)],
          ],
        },
        observer
      );
    },
    subscribeToHasSamples: ({ onData, onError }) =>
      server.subscribeToQuery(
        { path, limit: 1 },
        { onData: (samples) => onData(samples.length > 0), onError }
      ),
    saveSample: (sample) => server.setDocument(`${path}/${sample.id}`, sample),
    deleteSample: (metric, localDate) =>
      server.deleteDocument(`${path}/${getHealthSampleId(metric, localDate)}`),
    deleteAllSamples: () => server.call(deleteHealthSamplesContract, {}),
    async fetchHasConsent() {
      const patient = await server.getDocument<Patient>(getPatientPath(patientId));
      return patient?.hasHealthConsent ?? false;
    },
    acceptConsent: () =>
      server.call(acceptHealthConsentContract, { documentVersion: HEALTH_CONSENT_VERSION }),
    withdrawConsent: () => server.call(withdrawHealthConsentContract, {}),
  };
}
