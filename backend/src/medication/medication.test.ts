import {
  DAY_MS,
  getNotificationsPath,
  getPatientCollectionPath,
  getPatientDocumentPath,
  getPatientPath,
  getPatientSummaryPath,
} from '@seaglass/domain/core';
import fc from 'fast-check';

import { defaultMedicationDetails } from '../../../dev/builders/medications';
import { createTestBackend } from '../../test-support/test-backend';
import { recordDose } from './record-dose';
import { saveMedication } from './save-medication';
import { stopMedication, stopPatientMedications } from './stop-medication';
import { syncDoseLogs } from './sync-dose-logs';

const backend = createTestBackend();
const { context } = backend;
const medicationId = 'sertraline';
let expert;
let patient;

/** `dayOfMonth` is in January 2027, and `time` in New York. */
const formatTime = (dayOfMonth, time) => `2027-01-${dayOfMonth}T${time}:00-05:00`;
const setTime = (dayOfMonth, time) => context.clock.setTime(formatTime(dayOfMonth, time));
const runJob = () => syncDoseLogs.run(context);
const listLogs = () => backend.listDocuments(getPatientCollectionPath(patient.id, 'doseLogs'));
const listStatuses = async () => (await listLogs()).map(({ status }) => status);
const listNotifications = () => backend.listDocuments(getNotificationsPath(patient.id));
const stopCourse = () =>
  backend.call(stopMedication, expert, { patientId: patient.id, medicationId });

function saveDetails(changes = {}, caller = expert) {
  const details = { ...defaultMedicationDetails, ...changes };
  return backend.call(saveMedication, caller, { patientId: patient.id, medicationId, details });
}

function sendRecord(status, overrides = {}) {
  const { recordedAt = context.clock.getCurrentTime() } = overrides;
  const slot = { medicationId, localDate: '2027-01-12', localTime: '09:00', revisionCount: 1 };
  const record = { ...slot, status, recordedAt, version: recordedAt, ...overrides };
  return backend.call(recordDose, patient, record);
}

async function getBalance() {
  const path = getPatientDocumentPath(patient.id, 'privateState', 'points');
  return (await backend.getDocument(path))?.balance ?? 0;
}

async function getDoseCounts() {
  return (await backend.getDocument(getPatientSummaryPath(patient.id))).dailyDoseCounts;
}

beforeEach(async () => {
  expert = await backend.addExpert();
  patient = await backend.addPatient({ expert });
  setTime(12, '08:00');
  await saveDetails();
});

describe('saveMedication', () => {
  it('E16: notifies the patient once, without the drug, when the request is repeated', async () => {
    await saveDetails();
    const notifications = await listNotifications();
    expect(notifications).toMatchObject([{ kind: 'medication', link: '/medications' }]);
    expect(notifications[0].title + notifications[0].body).not.toMatch(/sertraline|50/i);
  });

  it("refuses the patient and another patient's expert", async () => {
    for (const caller of [patient, await backend.addExpert()]) {
      await expect(saveDetails({ dose: '1 g' }, caller)).rejects.toMatchObject({
        reason: 'permission_denied',
      });
    }
  });

  it('refuses an end date that has passed', async () => {
    await expect(saveDetails({ endDate: '2027-01-11' })).rejects.toMatchObject({
      details: { field: 'details.endDate' },
    });
  });

  it('E11: keeps the dose and the adherence of earlier days after a change of dose', async () => {
    for (const dayOfMonth of [12, 13, 14, 15, 16]) {
      setTime(dayOfMonth, '09:05');
      await sendRecord('taken', { localDate: `2027-01-${dayOfMonth}` });
    }
    const counts = await getDoseCounts();
    setTime(17, '08:00');
    await saveDetails({ dose: '100 mg' });
    const doses = (await listLogs()).map(({ dose }) => dose);
    expect(doses).toEqual([...Array(5).fill('50 mg'), '100 mg']);
    expect(await getDoseCounts()).toEqual(counts);
  });

  it('E29: starts a moved time on the next day', async () => {
    await sendRecord('taken');
    setTime(12, '09:30');
    await saveDetails({ timesOfDay: ['10:00'] });
    setTime(13, '00:01');
    await runJob();
    expect(await listLogs()).toMatchObject([
      { localDate: '2027-01-12', localTime: '09:00', status: 'taken' },
      { localDate: '2027-01-13', localTime: '10:00', status: 'pending' },
    ]);
  });
});

describe('stopping', () => {
  it('removes the pending slot and notifies the patient', async () => {
    await stopCourse();
    expect(await listLogs()).toEqual([]);
    expect(await listNotifications()).toHaveLength(2);
  });

  it('accepts a dose that was taken offline before the stop', async () => {
    setTime(12, '10:00');
    await stopCourse();
    await sendRecord('taken', { recordedAt: Date.parse(formatTime(12, '09:05')) });
    expect(await listStatuses()).toEqual(['taken']);
  });

  it('refuses a dose that was logged after the stop', async () => {
    await stopCourse();
    setTime(12, '09:05');
    await expect(sendRecord('taken')).rejects.toMatchObject({ reason: 'invalid_input' });
  });

  it("leaves the job nothing to do after a patient's medications are stopped", async () => {
    await stopPatientMedications(context, patient.id);
    const path = getPatientDocumentPath(patient.id, 'medications', medicationId);
    expect(await backend.getDocument(path)).toMatchObject({ active: false, nextSyncAt: null });
  });
});

describe('syncDoseLogs', () => {
  it('acceptance 3: marks the slot missed at 13:01, and accepts Taken before 09:00', async () => {
    setTime(12, '12:59');
    await runJob();
    expect(await listStatuses()).toEqual(['pending']);
    setTime(12, '13:01');
    await runJob();
    expect(await listStatuses()).toEqual(['missed']);
    setTime(13, '08:59');
    await sendRecord('taken');
    expect(await getDoseCounts()).toEqual({ '2027-01-12': { takenCount: 1, missedCount: 0 } });
  });

  it('catches up after an outage of two days', async () => {
    setTime(14, '10:00');
    await runJob();
    expect(await listStatuses()).toEqual(['missed', 'missed', 'pending']);
  });

  it('E10: moves the pending slot, without doubling it, after a change of zone', async () => {
    await context.firestore.doc(getPatientPath(patient.id)).update({ timezone: 'America/Chicago' });
    setTime(12, '13:01');
    await runJob();
    expect(await listLogs()).toMatchObject([
      { status: 'pending', scheduledAt: Date.parse('2027-01-12T09:00:00-06:00') },
    ]);
  });

  it('writes nothing for a deleted patient', async () => {
    await context.firestore.doc(getPatientPath(patient.id)).update({ status: 'deleted' });
    setTime(13, '13:01');
    await runJob();
    expect(await listStatuses()).toEqual(['pending']);
  });
});

describe('recordDose', () => {
  it('E12: gives 2 points in all for Taken, Missed, Taken', async () => {
    const balances = [];
    for (const [index, status] of ['taken', 'missed', 'taken'].entries()) {
      setTime(12, `10:1${index}`);
      await sendRecord(status);
      balances.push(await getBalance());
    }
    expect(balances).toEqual([2, 0, 2]);
  });

  it("E13: leaves today's slot pending when yesterday's is corrected", async () => {
    setTime(13, '08:00');
    await runJob();
    await sendRecord('taken');
    expect(await listStatuses()).toEqual(['taken', 'pending']);
  });

  it('E14: keeps the time of a tap that arrives three days later', async () => {
    const recordedAt = Date.parse(formatTime(12, '09:05'));
    setTime(15, '09:05');
    await runJob();
    await sendRecord('taken', { recordedAt });
    expect((await listLogs())[0]).toMatchObject({ status: 'taken', recordedAt });
  });

  it('refuses a tap 24 hours after the slot', async () => {
    setTime(13, '09:00');
    await expect(sendRecord('taken')).rejects.toMatchObject({ reason: 'invalid_input' });
  });

  it("refuses tomorrow's dose from a phone whose clock is a day ahead", async () => {
    const recordedAt = context.clock.getCurrentTime() + DAY_MS;
    await expect(
      sendRecord('taken', { localDate: '2027-01-13', recordedAt })
    ).rejects.toMatchObject({ reason: 'invalid_input' });
  });

  it('takes the points back and reopens the slot on Undo', async () => {
    await sendRecord('taken');
    setTime(12, '08:01');
    await sendRecord('pending');
    expect([await listStatuses(), await getBalance(), await getDoseCounts()]).toEqual([
      ['pending'],
      0,
      {},
    ]);
  });

  it('gives the same balance for any order or repetition of records and jobs', async () => {
    const statusArbitrary = fc.constantFrom('taken', 'missed', 'pending');
    const scenarioArbitrary = fc
      .array(fc.tuple(statusArbitrary, fc.constantFrom('09:00', '10:00')), {
        minLength: 2,
        maxLength: 4,
      })
      .chain((taps) => {
        const steps = [...taps.keys(), ...taps.keys(), 'job', 'job'];
        return fc.tuple(fc.constant(taps), fc.shuffledSubarray(steps, { minLength: steps.length }));
      });
    const property = fc.asyncProperty(scenarioArbitrary, async ([taps, steps]) => {
      patient = await backend.addPatient({ expert });
      setTime(12, '08:00');
      await saveDetails({ timesOfDay: ['09:00', '10:00'] });
      setTime(12, '15:00');
      for (const step of steps) {
        const [status, localTime] = taps[step] ?? [];
        const recordedAt = Date.parse(formatTime(12, '10:00')) + step;
        await (step === 'job' ? runJob() : sendRecord(status, { localTime, recordedAt }));
      }
      const lastStatuses = new Map(taps.map(([status, localTime]) => [localTime, status]));
      const takenCount = [...lastStatuses.values()].filter((status) => status === 'taken').length;
      expect(await getBalance()).toBe(2 * takenCount);
    });
    await fc.assert(property, { seed: 1, numRuns: 6 });
  });
});
