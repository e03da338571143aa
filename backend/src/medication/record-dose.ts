import { AppError, mergeById } from '@seaglass/domain/core';
import {
  type DoseLog,
  applyDoseRecord,
  canRecordDose,
  findRecordedSlot,
  listDoses,
  recordDoseContract,
} from '@seaglass/domain/medication';

import { defineCallable, readQuery, runAuthorizedTransaction } from '../core';
import { preparePointsChange } from '../points/prepare-points-change';
import { getCollection, prepareDoseLogsChange, readMedication } from './dose-storage';

export const recordDose = defineCallable(recordDoseContract, (context, { caller, input }) => {
  const patientId = caller.id;

  return runAuthorizedTransaction(context, { caller, patientId }, async (transaction, patient) => {
    const { timezone } = patient;
    const now = context.clock.getCurrentTime();
    const record = { ...input, recordedAt: Math.min(input.recordedAt, now) };

    const medication = await readMedication(context, transaction, patientId, record.medicationId);
    const doseLogs = getCollection(context, patientId, 'doseLogs');
    const dateQuery = doseLogs.where('localDate', '==', record.localDate);
    const storedLogs = await readQuery<DoseLog>(dateQuery, transaction);
    const storedLog = storedLogs.find(
      (log) => log.medicationId === record.medicationId && log.localTime === record.localTime
    );

    // A dose that was recorded before a stop has no slot any more, but can still be corrected.
    const slot = (medication && findRecordedSlot(medication, record, timezone)) ?? storedLog;
    if (!medication || !slot) {
      throw new AppError('invalid_input', 'medicationId has no slot at localDate and localTime', {
        userMessage: 'This dose is no longer on your medication list.',
      });
    }
    // After a change of zone, the stored log still has the time that the phone showed.
    if (![slot, storedLog ?? slot].some((dose) => canRecordDose(dose, record.recordedAt))) {
      throw new AppError('invalid_input', 'recordedAt is outside the window of the slot', {
        userMessage: 'A dose can be logged from 4 hours before its time until 24 hours after.',
      });
    }

    const log = applyDoseRecord(slot, storedLog, record);
    const medications = [medication];
    const state = { medications, doseLogs: mergeById(storedLogs, [log]), timezone, now };
    const change = { storedLogs, medications, doses: listDoses(state, [record.localDate]) };
    const writeDoseLogs = await prepareDoseLogsChange(context, transaction, patient, change);
    const writePoints = await preparePointsChange(context, transaction, {
      patientId,
      task: 'dose',
      sourceKey: log.id,
      earnedAt: record.recordedAt,
      isEarned: log.status === 'taken',
    });
    writeDoseLogs();
    writePoints();
    return {};
  });
});
