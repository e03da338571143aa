import { MINUTE_MS, getPatientSummaryPath } from '@seaglass/domain/core';
import {
  type DoseLog,
  type Medication,
  type MedicationDetails,
  countDosesByDate,
  createStoppedMedication,
  getNextSyncTime,
  listDoses,
} from '@seaglass/domain/medication';
import type { Patient } from '@seaglass/domain/patient';
import { addDays, getTimestamp, listDates } from '@seaglass/domain/time';

import type { BackendContext } from '../../backend/src/core';
import { buildEditedMedication, buildMedication } from '../builders/medications';
import { buildPointsEvent } from './points-seed';
import {
  type SeededClinic,
  getSeededInteger,
  getSeededPatient,
  storePatientDocuments,
} from './seeded-clinic';

const HISTORY_DAY_COUNT = 90;

interface Course extends Pick<MedicationDetails, 'name' | 'dose' | 'instructions' | 'timesOfDay'> {
  startDaysAgo: number;
  change?: { daysAgo: number; dose: string };
  stopDaysAgo?: number;
}

const sertraline = {
  name: 'Sertraline',
  dose: '50 mg',
  instructions: 'with breakfast',
  timesOfDay: ['09:00'],
  startDaysAgo: 89,
};

/** Every course and figure is invented. */
const REGIMENS: Record<string, { takenPercent: number; courses: Course[] }> = {
  'sam-rivera': {
    takenPercent: 92,
    courses: [
      { ...sertraline, dose: '25 mg', change: { daysAgo: 24, dose: '50 mg' } },
      {
        name: 'Buspirone',
        dose: '10 mg',
        instructions: 'with water',
        timesOfDay: ['09:30', '20:00'],
        startDaysAgo: 45,
      },
      {
        name: 'Trazodone',
        dose: '50 mg',
        instructions: 'at bedtime',
        timesOfDay: ['22:00'],
        startDaysAgo: 89,
        stopDaysAgo: 60,
      },
    ],
  },
  'jon-weber': {
    takenPercent: 64,
    courses: [{ ...sertraline, name: 'Escitalopram', dose: '10 mg' }],
  },
  'priya-nair': {
    takenPercent: 86,
    courses: [{ ...sertraline, change: { daysAgo: 12, dose: '100 mg' } }],
  },
  'luis-ortega': {
    takenPercent: 45,
    courses: [{ ...sertraline, name: 'Bupropion', dose: '150 mg' }],
  },
  'mei-tanaka': {
    takenPercent: 97,
    courses: [
      { ...sertraline, name: 'Fluoxetine', dose: '20 mg' },
      {
        name: 'Hydroxyzine',
        dose: '25 mg',
        instructions: 'once a day at most',
        timesOfDay: [],
        startDaysAgo: 30,
      },
    ],
  },
};

function buildCourse(clinic: SeededClinic, patient: Patient, course: Course): Medication {
  const { today, timezone, now } = clinic;
  const { startDaysAgo, change, stopDaysAgo, ...details } = course;
  const getChangeTime = (daysAgo: number): number =>
    getTimestamp(addDays(today, -daysAgo), '08:00', timezone);

  let medication = buildMedication({
    ...details,
    id: course.name.toLowerCase(),
    patientId: patient.id,
    assignedBy: patient.assignedExpertId ?? clinic.experts[0].id,
    assignedAt: getChangeTime(startDaysAgo),
    startDate: addDays(today, -startDaysAgo),
    timezone,
  });
  if (change) {
    medication = buildEditedMedication(
      medication,
      { dose: change.dose },
      getChangeTime(change.daysAgo),
      timezone
    );
  }
  if (stopDaysAgo) {
    medication = createStoppedMedication(medication, timezone, getChangeTime(stopDaysAgo));
  }
  return {
    ...medication,
    syncedDate: today,
    nextSyncAt: getNextSyncTime(medication, timezone, now),
  };
}

/** An open slot stays pending, so that there is a dose to try Taken on. */
function recordSomeDoses(doses: DoseLog[], takenPercent: number): DoseLog[] {
  return doses.map((dose, index) => {
    const key = `${dose.patientId}/${index}`;
    if (dose.status === 'pending' || getSeededInteger(key, 100) >= takenPercent) return dose;
    const recordedAt = dose.scheduledAt + getSeededInteger(`${key}/delay`, 35) * MINUTE_MS;
    return { ...dose, status: 'taken', recordedAt, version: recordedAt };
  });
}

export async function seedMedications(
  context: BackendContext,
  clinic: SeededClinic
): Promise<void> {
  const { today, timezone, now } = clinic;
  const dates = listDates(addDays(today, 1 - HISTORY_DAY_COUNT), today);

  for (const [patientId, { takenPercent, courses }] of Object.entries(REGIMENS)) {
    const patient = getSeededPatient(clinic, patientId);
    const medications = courses.map((course) => buildCourse(clinic, patient, course));
    const slots = listDoses({ medications, doseLogs: [], timezone, now }, dates);
    const doses = recordSomeDoses(slots, takenPercent);
    const events = doses.flatMap(({ id, recordedAt }) =>
      recordedAt === null ? [] : buildPointsEvent(patientId, 'dose', id, recordedAt)
    );
    await Promise.all([
      storePatientDocuments(context, 'medications', medications),
      storePatientDocuments(context, 'doseLogs', doses),
      storePatientDocuments(context, 'pointsEvents', events),
      context.firestore
        .doc(getPatientSummaryPath(patientId))
        .update({ dailyDoseCounts: countDosesByDate(doses) }),
    ]);
  }
}
