import { z } from 'zod/v3';

import {
  createOptionalTextSchema,
  createTextSchema,
  localDateSchema,
  localTimeSchema,
} from '../core';
import { getLocalDate } from '../time';

export const MAX_DOSES_PER_DAY = 4;
export const MAX_INSTRUCTIONS_LENGTH = 300;

/** Sorts after every real date, so that one range query includes courses without an end. */
const OPEN_END_DATE = '9999-12-31';

const timesOfDaySchema = z
  .array(localTimeSchema)
  .max(MAX_DOSES_PER_DAY, `Choose up to ${MAX_DOSES_PER_DAY} times a day.`)
  .superRefine((times, context) => {
    const index = times.findIndex((time, timeIndex) => times.indexOf(time) < timeIndex);
    if (index === -1) return;
    context.addIssue({ code: 'custom', path: [index], message: 'This time is already listed.' });
  });

export const medicationDetailsSchema = z
  .object({
    name: createTextSchema('The name', 100).min(1, "Enter the medication's name."),
    dose: createTextSchema('The dose', 60).min(1, 'Enter the dose, such as 50 mg.'),
    instructions: createOptionalTextSchema('Instructions', MAX_INSTRUCTIONS_LENGTH),
    /** Empty for a medication that is taken as needed. */
    timesOfDay: timesOfDaySchema,
    startDate: localDateSchema,
    endDate: localDateSchema.nullable(),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    message: "The end date can't be before the start date.",
  })
  .transform((details) => ({ ...details, timesOfDay: [...details.timesOfDay].sort() }));
export type MedicationDetails = z.infer<typeof medicationDetailsSchema>;

export interface MedicationRevision extends MedicationDetails {
  /** False from the revision that stops the medication. */
  active: boolean;
  changedAt: number;
  /** The patient's zone at `changedAt`. A later move never changes which slots it affected. */
  timezone: string;
}

export interface Medication extends MedicationDetails {
  id: string;
  patientId: string;
  assignedBy: string;
  active: boolean;
  /** Oldest first. The slots of any date follow from them, on the phone and on the server. */
  revisions: MedicationRevision[];
  /** No slot exists after this local date. */
  lastDate: string;
  /** The local date of the last run of `prepareDoseSync`. */
  syncedDate: string;
  /** When a slot is next created or missed. Null once the course is over. */
  nextSyncAt: number | null;
}

type MedicationOrigin = Pick<Medication, 'id' | 'patientId' | 'assignedBy'> & Partial<Medication>;

export function getMedicationDetails(source: MedicationDetails): MedicationDetails {
  const { name, dose, instructions, timesOfDay, startDate, endDate } = source;
  return { name, dose, instructions, timesOfDay, startDate, endDate };
}

export function getRevisionDate({ changedAt, timezone }: MedicationRevision): string {
  return getLocalDate(changedAt, timezone);
}

/** Appends `revision`. For a new medication, `previous` holds only the three ids. */
export function reviseMedication(
  previous: MedicationOrigin,
  revision: MedicationRevision
): Medication {
  const revisionDate = getRevisionDate(revision);
  const endDate = revision.endDate ?? OPEN_END_DATE;
  return {
    ...previous,
    ...getMedicationDetails(revision),
    active: revision.active,
    revisions: [...(previous.revisions ?? []), revision],
    lastDate: revision.active || endDate < revisionDate ? endDate : revisionDate,
    syncedDate: previous.nextSyncAt && previous.syncedDate ? previous.syncedDate : revisionDate,
    nextSyncAt: revision.changedAt,
  };
}

export function createStoppedMedication(
  medication: Medication,
  timezone: string,
  now: number
): Medication {
  const details = getMedicationDetails(medication);
  return reviseMedication(medication, { ...details, active: false, changedAt: now, timezone });
}

/** True while the course is running or has yet to start. */
export function isMedicationCurrent(medication: Medication, today: string): boolean {
  return medication.active && medication.lastDate >= today;
}

/** Stopped medications come last. The others are ordered by their first time of day and name. */
export function sortMedications(medications: readonly Medication[]): Medication[] {
  const getSortKey = ({ active, timesOfDay, name }: Medication): string =>
    `${active ? 0 : 1} ${timesOfDay[0] ?? '24:00'} ${name}`;
  return [...medications].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second))
  );
}
