import { type QuestionnaireType, getNextDueDate } from '@seaglass/domain/questionnaire';
import { getLocalDate } from '@seaglass/domain/time';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/use-account';
import { useDoseData } from '@/hooks/use-doses';
import { usePatientStores } from '@/hooks/use-patient';
import { useLatestResponse } from '@/hooks/use-questionnaire-responses';
import { useReminders } from '@/hooks/use-reminders';

import { useDeviceTimezone } from './use-device-timezone';

/** Returns undefined while loading. A first questionnaire is due from the account's creation. */
function useDueDate(type: QuestionnaireType): string | undefined {
  const { timezone, createdAt } = useAccount().user;
  const { data: response } = useLatestResponse(type);
  if (response === undefined) return undefined;
  return response
    ? getNextDueDate(response.submittedAt, timezone)
    : getLocalDate(createdAt, timezone);
}

/** Rebuilds the phone's reminders on every change of their inputs, and on every foreground. */
export function useReminderSchedule(): void {
  const { patientId, reminder } = usePatientStores();
  const { scheduler } = reminder;
  const { timezone } = useAccount().user;
  const { deviceTimezone, checkedAt } = useDeviceTimezone();
  const isGranted = useStore(scheduler.store, (state) => state.permission === 'granted');
  const { data: doseData } = useDoseData('recent');
  const { data: reminders } = useReminders();
  const phq9DueDate = useDueDate('PHQ9');
  const gad7DueDate = useDueDate('GAD7');

  useEffect(() => {
    if (!doseData || !reminders || !phq9DueDate || !gad7DueDate) return;
    void scheduler.updateSchedule({
      ...doseData,
      patientId,
      reminders,
      timezone,
      deviceTimezone,
      questionnaireDueDates: [
        { type: 'PHQ9', dueDate: phq9DueDate },
        { type: 'GAD7', dueDate: gad7DueDate },
      ],
    });
  }, [
    scheduler,
    patientId,
    doseData,
    reminders,
    timezone,
    deviceTimezone,
    phq9DueDate,
    gad7DueDate,
    isGranted,
    checkedAt,
  ]);
}
