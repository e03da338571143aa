import type { Patient } from '../patient';
import { getLocalDate } from '../time';
import type { Absence, User } from '../user';
import type { AbsenceDates } from './contracts';

export type CareTeam = Pick<
  Patient,
  'assignedExpertId' | 'expertIds' | 'expertNames' | 'expertAbsence'
>;

export const NO_CARE_TEAM: CareTeam = {
  assignedExpertId: null,
  expertIds: [],
  expertNames: {},
  expertAbsence: null,
};

type ExpertAvailability = Pick<User, 'id' | 'role' | 'status' | 'absence'>;

/** An invited expert can be assigned, so that a clinic can be set up in one sitting. */
export function isAssignableExpert(user: Pick<User, 'role' | 'status'>): boolean {
  return user.role === 'expert' && (user.status === 'active' || user.status === 'invited');
}

export function doDatesOverlap(first: AbsenceDates, second: AbsenceDates): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** Returns the absence of `expert` while `now` is inside it, and otherwise null. */
export function getCurrentAbsence(expert: User, now: number): Absence | null {
  const today = getLocalDate(now, expert.timezone);
  const { absence } = expert;
  return absence && absence.startDate <= today && today <= absence.endDate ? absence : null;
}

/** True when `candidate` is another active expert who is present for the whole absence. */
export function canCoverAbsence(
  candidate: ExpertAvailability,
  expert: ExpertAvailability
): boolean {
  if (candidate.id === expert.id || candidate.role !== 'expert') return false;
  if (candidate.status !== 'active') return false;
  return !(
    candidate.absence &&
    expert.absence &&
    doDatesOverlap(candidate.absence, expert.absence)
  );
}

/**
 * Returns who can read a patient's record at `now`. `coveringExpert` is the user that the absence
 * of `assignedExpert` names. A cover who is deactivated or also absent counts as no cover.
 */
export function getCareTeam(
  assignedExpert: User | null,
  coveringExpert: User | null,
  now: number
): CareTeam {
  if (!assignedExpert || !isAssignableExpert(assignedExpert)) return NO_CARE_TEAM;
  const absence = getCurrentAbsence(assignedExpert, now);
  const isCovered =
    absence && coveringExpert?.status === 'active' && !getCurrentAbsence(coveringExpert, now);
  const experts = isCovered ? [assignedExpert, coveringExpert] : [assignedExpert];
  return {
    assignedExpertId: assignedExpert.id,
    expertIds: experts.map((expert) => expert.id),
    expertNames: Object.fromEntries(experts.map((expert) => [expert.id, expert.displayName])),
    expertAbsence: absence && {
      endDate: absence.endDate,
      coveringExpertId: isCovered ? coveringExpert.id : null,
    },
  };
}

/** Lists the experts whose appointments end with the change. A former assigned expert always does. */
export function listDepartingExpertIds(before: CareTeam, after: CareTeam): string[] {
  const isReassigned = before.assignedExpertId !== after.assignedExpertId;
  return before.expertIds.filter(
    (expertId) =>
      !after.expertIds.includes(expertId) || (isReassigned && expertId === before.assignedExpertId)
  );
}

/** Like `getCareTeam`, with both experts looked up in `staff`. */
export function findCareTeam(staff: User[], expertId: string | null, now: number): CareTeam {
  const expert = staff.find(({ id }) => id === expertId) ?? null;
  const cover = staff.find(({ id }) => id === expert?.absence?.coveringExpertId) ?? null;
  return getCareTeam(expert, cover, now);
}

/** True for a current or planned absence whose cover is missing, deactivated or also absent. */
export function needsCover(expert: ExpertAvailability, staff: ExpertAvailability[]): boolean {
  if (!expert.absence) return false;
  const cover = staff.find(({ id }) => id === expert.absence?.coveringExpertId);
  return !cover || !canCoverAbsence(cover, expert);
}
