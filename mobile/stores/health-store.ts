import { AppError } from '@seaglass/domain/core';
import type { HealthMetric, HealthSample } from '@seaglass/domain/health';
import { addDays } from '@seaglass/domain/time';
import type { StoreApi } from 'zustand';

import type { HealthAvailability } from '@/adapters/health-source';
import { createHealthService } from '@/services/health-service';

import { type LiveData, createLiveData, createRequestData } from './core/live-data';
import type { PatientContext } from './core/patient-context';
import {
  type HealthLinkState,
  UNLINKED_STATE,
  createHealthLinkState,
  setMetricLink,
} from './health-link-state';
import { type HealthSync, createHealthSync } from './health-sync';

const SAMPLE_DAY_COUNTS = [30, 90] as const;
export type SampleDayCount = (typeof SAMPLE_DAY_COUNTS)[number];

export interface HealthStore {
  link: StoreApi<HealthLinkState>;
  sync: HealthSync;
  availability: LiveData<HealthAvailability>;
  hasSamples: LiveData<boolean>;
  /** The samples of the `dayCount` days that end on `today`. A cached copy can hold older ones. */
  createRecentSamples(dayCount: SampleDayCount, today: string): LiveData<HealthSample[]>;
  setMetricEnabled(metric: HealthMetric, isEnabled: boolean): Promise<void>;
  setBackgroundEnabled(isEnabled: boolean): Promise<void>;
  syncInBackground(): Promise<void>;
  acceptConsent(): Promise<void>;
  withdrawConsent(): Promise<void>;
  deleteSamples(): Promise<void>;
}

function getSamplesCacheKey(dayCount: SampleDayCount): string {
  return `healthSamples/${dayCount}`;
}

export function createHealthStore(context: PatientContext): HealthStore {
  const { dependencies, patientId, cache, profile, session } = context;
  const { healthSource, backgroundTask } = dependencies;
  const service = createHealthService(dependencies.server, patientId);
  const link = createHealthLinkState(cache);
  const sync = createHealthSync(context, service, link);
  let resetCount = 0;

  /** Stops a sync in progress too, and voids the answer to an open permission prompt. */
  async function resetLink(): Promise<void> {
    const { isBackgroundEnabled } = link.getState();
    resetCount += 1;
    link.setState(UNLINKED_STATE, true);
    // A task that stays registered finds no opt-in on its next run, and unregisters then.
    if (isBackgroundEnabled) await backgroundTask.unregister().catch(() => undefined);
  }

  function setHasConsent(hasHealthConsent: boolean): void {
    profile.patient.updateData((patient) => patient && { ...patient, hasHealthConsent });
  }

  async function enableBackgroundSync(): Promise<void> {
    const initialResetCount = resetCount;
    const isAllowed =
      (await healthSource.requestBackgroundPermission()) && (await backgroundTask.register());
    if (!isAllowed) {
      throw new AppError('background_denied', 'The platform refused background access', {
        userMessage:
          "Your phone didn't allow this. You can allow it in Settings. Seaglass still syncs whenever you open it.",
      });
    }
    if (resetCount === initialResetCount) link.setState({ isBackgroundEnabled: true });
  }

  // Consent can also be withdrawn on another phone.
  session.onClose(
    profile.patient.store.subscribe(({ data }) => {
      if (data && !data.hasHealthConsent) void resetLink();
    })
  );
  session.onClose(resetLink);

  return {
    link,
    sync,
    availability: createRequestData(healthSource.getAvailability),
    hasSamples: createLiveData(service.subscribeToHasSamples),
    createRecentSamples(dayCount, today) {
      const range = { startDate: addDays(today, 1 - dayCount), endDate: today };
      return createLiveData((observer) => service.subscribeToSamples(range, observer), {
        cache,
        key: getSamplesCacheKey(dayCount),
      });
    },
    async setMetricEnabled(metric, isEnabled) {
      if (!isEnabled) return setMetricLink(link, metric, undefined);
      const initialResetCount = resetCount;
      await healthSource.requestPermission(metric);
      if (resetCount !== initialResetCount) return;
      setMetricLink(link, metric, { status: 'pending', uploadedValues: {} });
      void sync.run();
    },
    async setBackgroundEnabled(isEnabled) {
      if (isEnabled) return enableBackgroundSync();
      link.setState({ isBackgroundEnabled: false });
      await backgroundTask.unregister();
    },
    async syncInBackground() {
      if (!link.getState().isBackgroundEnabled) return backgroundTask.unregister();
      // The cached consent can be days old when the system starts the app.
      if (await service.fetchHasConsent()) await sync.run({ isBackground: true });
      else await resetLink();
    },
    async acceptConsent() {
      await service.acceptConsent();
      setHasConsent(true);
    },
    async withdrawConsent() {
      await resetLink();
      await service.withdrawConsent();
      setHasConsent(false);
    },
    async deleteSamples() {
      await service.deleteAllSamples();
      await Promise.all(SAMPLE_DAY_COUNTS.map(getSamplesCacheKey).map(cache.removeValue));
    },
  };
}
