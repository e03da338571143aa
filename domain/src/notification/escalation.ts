import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core';
import type { Patient } from '../patient';
import type { RiskFlag, RiskFlagSource } from '../risk-flag';
import type { User } from '../user';

const URGENT_REMINDER_DELAY_MS = 30 * MINUTE_MS;
const URGENT_ESCALATION_INTERVAL_MS = 2 * HOUR_MS;

type CareTeam = Pick<Patient, 'assignedExpertId' | 'expertIds' | 'expertAbsence'>;
type AlertSchedule = Pick<RiskFlag, 'source' | 'alertsStartedAt'>;

export function listAvailableExpertIds(patient: CareTeam): string[] {
  const absentExpertId = patient.expertAbsence ? patient.assignedExpertId : null;
  return patient.expertIds.filter((expertId) => expertId !== absentExpertId);
}

/** An invited expert has never signed in, and a deactivated one no longer can. */
export function hasActiveExpert(patient: CareTeam, staff: Pick<User, 'id' | 'status'>[]): boolean {
  const expertIds = listAvailableExpertIds(patient);
  return staff.some(({ id, status }) => status === 'active' && expertIds.includes(id));
}

function getEscalationInterval(source: RiskFlagSource): number {
  return source === 'phq9_item9' ? URGENT_ESCALATION_INTERVAL_MS : DAY_MS;
}

/** Returns the first step later than `now`. Steps missed during an outage are not repeated. */
export function getNextAlertAt({ source, alertsStartedAt }: AlertSchedule, now: number): number {
  const elapsedMs = now - alertsStartedAt;
  if (source === 'phq9_item9' && elapsedMs < URGENT_REMINDER_DELAY_MS) {
    return alertsStartedAt + URGENT_REMINDER_DELAY_MS;
  }
  const intervalMs = getEscalationInterval(source);
  return alertsStartedAt + (Math.floor(elapsedMs / intervalMs) + 1) * intervalMs;
}

/** True once a step alerts the admins although an expert is available. */
export function isAlertOverdue({ source, alertsStartedAt }: AlertSchedule, now: number): boolean {
  return now - alertsStartedAt >= getEscalationInterval(source);
}
