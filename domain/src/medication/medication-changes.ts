import { type Medication, type MedicationRevision, getRevisionDate } from './medication';

export interface MedicationChange {
  localDate: string;
  label: string;
}

function describeRevision(previous: MedicationRevision, next: MedicationRevision): string | null {
  if (!next.active) return `${next.name} stopped`;
  if (next.name !== previous.name) return `${previous.name} changed to ${next.name} ${next.dose}`;
  if (next.dose !== previous.dose) return `${next.name} ${previous.dose} to ${next.dose}`;
  const hasNewTimes = next.timesOfDay.join() !== previous.timesOfDay.join();
  return hasNewTimes ? `${next.name} times changed` : null;
}

function listChanges({ revisions, name, startDate, lastDate }: Medication): MedicationChange[] {
  const [firstRevision] = revisions;
  if (!firstRevision || lastDate < startDate) return [];
  const changes = [
    { localDate: startDate, label: `${firstRevision.name} ${firstRevision.dose} started` },
  ];
  revisions.forEach((revision, index) => {
    const localDate = getRevisionDate(revision);
    const previous = revisions[index - 1];
    const label = previous && describeRevision(previous, revision);
    if (label && localDate <= lastDate) changes.push({ localDate, label });
  });
  const isStoppedEarly = revisions.some(
    (revision) => !revision.active && getRevisionDate(revision) === lastDate
  );
  return isStoppedEarly ? changes : [...changes, { localDate: lastDate, label: `${name} ended` }];
}

/** Lists each start, change of dose or times, and end up to `today`, oldest first. */
export function listMedicationChanges(
  medications: readonly Medication[],
  today: string
): MedicationChange[] {
  return medications
    .flatMap(listChanges)
    .filter((change) => change.localDate <= today)
    .sort((first, second) => first.localDate.localeCompare(second.localDate));
}
