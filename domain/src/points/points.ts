export const TASK_POINTS = { mood: 5, dose: 2, questionnaire: 10, journal: 3, appointment: 10 };
export type PointsTask = keyof typeof TASK_POINTS;

export interface PointsEvent {
  id: string;
  patientId: string;
  task: PointsTask;
  points: number;
  earnedAt: number;
}

/** The id of the `privateState` document that holds a `PointsBalance`. */
export const POINTS_BALANCE_ID = 'points';

export interface PointsBalance {
  id: typeof POINTS_BALANCE_ID;
  patientId: string;
  balance: number;
  /** The newest event ids. With them the phone never counts a queued write's points twice. */
  recentEventIds: string[];
}

/**
 * One id per rewarded action makes an award idempotent. `sourceKey` is the local date for a mood or
 * a journal entry, and otherwise the id of the dose log, response or appointment.
 */
export function getPointsEventId(task: PointsTask, sourceKey: string): string {
  return `${task}_${sourceKey}`;
}
