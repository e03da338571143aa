import { type Patient, getAssignedExpertName } from '@seaglass/domain/patient';
import { formatDate } from '@seaglass/domain/time';
import { getShortName } from '@seaglass/domain/user';

export function getCoveringExpertName({ expertAbsence, expertNames }: Patient): string | null {
  const name = expertAbsence?.coveringExpertId && expertNames[expertAbsence.coveringExpertId];
  return name ? getShortName(name) : null;
}

/** Returns null unless the assigned expert is absent. */
export function getAbsenceNotice(patient: Patient): string | null {
  const expertName = getAssignedExpertName(patient);
  if (!patient.expertAbsence || !expertName) return null;
  const endDate = formatDate(patient.expertAbsence.endDate, 'long');
  const coveringName = getCoveringExpertName(patient);
  const cover = coveringName
    ? `${coveringName} reads your messages until then.`
    : 'Messages may not be read before then. Your clinic can help by phone.';
  return `${getShortName(expertName)} is away until ${endDate}. ${cover}`;
}
