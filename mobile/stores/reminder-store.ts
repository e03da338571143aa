import { mergeById, parseInput } from '@seaglass/domain/core';
import type { DoseLog } from '@seaglass/domain/medication';
import { type Reminder, reminderSchema } from '@seaglass/domain/reminder';
import { type StoreApi, createStore } from 'zustand';

import { createReminderService } from '@/services/reminder-service';

import { type LiveData, createLiveData } from './core/live-data';
import type { OutboxQueue } from './core/outbox-types';
import type { PatientContext } from './core/patient-context';
import { writeCacheValue } from './core/storage-area';
import { type ReminderScheduler, createReminderScheduler } from './reminder-scheduler';

const DECLINED_TIMEZONE_KEY = 'declinedTimezone';

export interface ReminderStore {
  reminders: LiveData<Reminder[]>;
  queue: OutboxQueue<Reminder>;
  scheduler: ReminderScheduler;
  /** What the latest Taken on a notification recorded, until the patient has seen it. */
  takenAction: StoreApi<{ doses: DoseLog[] | null }>;
  /** The phone's zone that the patient chose not to switch to. */
  declined: StoreApi<{ timezone: string | null }>;
  saveReminders(reminders: Reminder[]): Promise<void>;
}

export function createReminderStore(context: PatientContext): ReminderStore {
  const { dependencies, patientId, cache, outbox } = context;
  const service = createReminderService(dependencies.server, patientId);
  const scheduler = createReminderScheduler(context);
  const reminders = createLiveData(service.subscribeToReminders, { cache, key: 'reminders' });

  const declined = createStore(() => ({
    timezone: cache.getValue<string | null>(DECLINED_TIMEZONE_KEY) ?? null,
  }));
  declined.subscribe(({ timezone }) => writeCacheValue(cache, DECLINED_TIMEZONE_KEY, timezone));

  const queue = outbox.register<Reminder>({
    kind: 'reminder',
    schemaVersion: 1,
    async send(reminder) {
      await service.saveReminder(reminder);
      reminders.updateData((storedReminders) => mergeById(storedReminders, [reminder]));
    },
    describe: ({ kind, time, enabled }) => ({
      title: `A ${kind} reminder`,
      text: `${enabled ? 'On' : 'Off'}, at ${time}`,
    }),
  });

  return {
    reminders,
    queue,
    scheduler,
    declined,
    takenAction: createStore<{ doses: DoseLog[] | null }>(() => ({ doses: null })),
    async saveReminders(changedReminders) {
      await Promise.all(
        changedReminders.map((reminder) => queue.enqueue(parseInput(reminderSchema, reminder)))
      );
      const needsPermission = scheduler.store.getState().permission === 'undetermined';
      if (needsPermission && changedReminders.some(({ enabled }) => enabled)) {
        await scheduler.requestPermission();
      }
    },
  };
}
