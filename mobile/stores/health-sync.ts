import {
  HEALTH_METRICS,
  type HealthMetric,
  buildHealthSample,
  calculateDailyValues,
  getDayBounds,
  listSampleChanges,
  listSyncDates,
} from '@seaglass/domain/health';
import { addDays, getLocalDate } from '@seaglass/domain/time';
import { type StoreApi, createStore } from 'zustand';

import type { HealthService } from '@/services/health-service';

import type { PatientContext } from './core/patient-context';
import { type HealthLinkState, type MetricLink, setMetricLink } from './health-link-state';

export interface HealthSync {
  progress: StoreApi<{ runCount: number }>;
  /** Runs after any earlier sync. A metric's failure becomes its status, and does not reject. */
  run(options?: { isBackground: boolean }): Promise<void>;
}

export function createHealthSync(
  context: PatientContext,
  service: HealthService,
  link: StoreApi<HealthLinkState>
): HealthSync {
  const { healthSource, clock, network } = context.dependencies;
  const progress = createStore(() => ({ runCount: 0 }));
  let lastRun = Promise.resolve();

  /** False once the metric is turned off, consent is withdrawn or the patient has signed out. */
  function isCurrent(metric: HealthMetric, metricLink: MetricLink): boolean {
    return link.getState().metrics[metric] === metricLink;
  }

  async function uploadMetric(metric: HealthMetric, metricLink: MetricLink): Promise<MetricLink> {
    const { uploadedValues } = metricLink;
    const timezone = context.getTimezone();
    const until = clock.getCurrentTime();
    const today = getLocalDate(until, timezone);
    const dates = listSyncDates(uploadedValues, today);
    // The first night begins on the evening before its date.
    const readDate = addDays(dates[0] ?? today, metric === 'sleep_minutes' ? -1 : 0);
    const since = getDayBounds(readDate, timezone).startAt;

    const readings = await healthSource.read(metric, since, { until, timezone });
    if (!isCurrent(metric, metricLink)) return metricLink;
    if (!readings) return { uploadedValues, status: 'denied' };
    const values = calculateDailyValues(metric, readings, dates, timezone);
    // On iOS an empty read may be a denied permission, so it must not delete stored samples.
    if (Object.keys(values).length === 0) return { uploadedValues, status: 'empty' };

    const { patientId } = context;
    await Promise.all(
      listSampleChanges(uploadedValues, values, dates).map(({ localDate, value }) =>
        value === null
          ? service.deleteSample(metric, localDate)
          : service.saveSample(buildHealthSample({ patientId, metric, localDate, value }, timezone))
      )
    );
    return { uploadedValues: values, status: 'synced' };
  }

  async function syncMetric(metric: HealthMetric, isBackground: boolean): Promise<void> {
    const metricLink = link.getState().metrics[metric];
    if (!metricLink) return;
    const result = await uploadMetric(metric, metricLink).catch((): MetricLink => ({
      ...metricLink,
      status: 'failed',
    }));
    // A locked iPhone reads nothing, which says nothing about the permission.
    if (!isCurrent(metric, metricLink) || (isBackground && result.status !== 'synced')) return;
    setMetricLink(link, metric, result);
    if (result.status === 'synced') link.setState({ lastSyncedAt: clock.getCurrentTime() });
  }

  async function syncMetrics(isBackground: boolean): Promise<void> {
    // Offline, a write would stay pending. The platform keeps the data for the next sync.
    if (!network.getState().isOnline) return;
    await Promise.all(HEALTH_METRICS.map((metric) => syncMetric(metric, isBackground)));
  }

  return {
    progress,
    run({ isBackground } = { isBackground: false }) {
      progress.setState(({ runCount }) => ({ runCount: runCount + 1 }));
      lastRun = lastRun
        .then(() => syncMetrics(isBackground))
        .finally(() => progress.setState(({ runCount }) => ({ runCount: runCount - 1 })));
      return lastRun;
    },
  };
}
