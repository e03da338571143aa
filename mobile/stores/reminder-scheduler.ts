import {
  type ReminderData,
  type ReminderPlanInput,
  createSnoozeNotification,
  listOpenSnoozeIds,
  planReminders,
} from '@seaglass/domain/reminder';
import { type StoreApi, createStore } from 'zustand';

import type { NotificationPermission } from '@/adapters/local-notifications';

import type { PatientContext } from './core/patient-context';

export interface SchedulerState {
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
  hasFailed: boolean;
}

export interface ReminderScheduler {
  store: StoreApi<SchedulerState>;
  /** Makes the phone's notifications match `input`. A failure sets `hasFailed`. */
  updateSchedule(input: Omit<ReminderPlanInput, 'now'>): Promise<void>;
  requestPermission(): Promise<void>;
  snoozeReminder(data: ReminderData): Promise<void>;
}

export function createReminderScheduler({
  dependencies,
  session,
}: Pick<PatientContext, 'dependencies' | 'session'>): ReminderScheduler {
  const { localNotifications, clock } = dependencies;
  const store = createStore<SchedulerState>(() => ({ permission: null, hasFailed: false }));
  let lastTask = Promise.resolve();
  let isClosed = false;

  /** Tasks run one at a time, so that none can schedule anything after the final clearing. */
  function enqueueTask(task: () => Promise<void>): Promise<void> {
    if (isClosed) return Promise.resolve();
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  async function applyPlan(planInput: Omit<ReminderPlanInput, 'now'>): Promise<void> {
    const permission = await localNotifications.getPermission();
    store.setState({ permission });
    const scheduledIds = await localNotifications.listScheduledIds();
    const input = { ...planInput, now: clock.getCurrentTime() };
    const plan = permission === 'granted' ? planReminders(input) : [];
    const keptIds = [...plan.map(({ id }) => id), ...listOpenSnoozeIds(input)];

    // Cancelling first keeps the count under the system's limit.
    const obsoleteIds = scheduledIds.filter((id) => !keptIds.includes(id));
    await Promise.all(obsoleteIds.map((id) => localNotifications.cancelNotification(id)));
    const additions = plan.filter(({ id }) => !scheduledIds.includes(id));
    await Promise.all(additions.map((item) => localNotifications.scheduleNotification(item)));
  }

  session.onClose(() => {
    const clearing = enqueueTask(localNotifications.clearNotifications);
    isClosed = true;
    return clearing;
  });

  return {
    store,
    updateSchedule: (input) =>
      enqueueTask(() => applyPlan(input)).then(
        () => store.setState({ hasFailed: false }),
        () => store.setState({ hasFailed: true })
      ),
    async requestPermission() {
      store.setState({ permission: await localNotifications.requestPermission() });
    },
    snoozeReminder: (data) =>
      enqueueTask(() =>
        localNotifications.scheduleNotification(
          createSnoozeNotification(data, clock.getCurrentTime())
        )
      ),
  };
}
