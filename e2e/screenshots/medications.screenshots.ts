import { DAY_MS, MINUTE_MS, getPatientDocumentPath } from '@seaglass/domain/core';
import { type DoseLog, listDoses } from '@seaglass/domain/medication';
import { addDays, getLocalDate, listDates } from '@seaglass/domain/time';
import type { User } from '@seaglass/domain/user';

import { buildEditedMedication, buildMedication } from '../../dev/builders/medications';
import { type E2eBackend, captureScreen, goOffline, signIn, test } from '../support';
import { findMorningTimezone } from '../support/morning-timezone';

const HISTORY_DAY_COUNT = 40;

function recordDose(dose: DoseLog, index: number): DoseLog {
  const isOpen = dose.status === 'pending' && dose.localTime !== '08:00';
  if (isOpen || index % 14 === 13) return dose;
  const recordedAt = dose.scheduledAt + 5 * MINUTE_MS;
  return { ...dose, status: 'taken', recordedAt, version: recordedAt };
}

async function addPatientWithDoses(backend: E2eBackend, expert: User): Promise<User> {
  const now = backend.context.clock.getCurrentTime();
  const timezone = findMorningTimezone(now);
  const today = getLocalDate(now, timezone);
  const patient = await backend.addPatient({ expert, user: { timezone } });
  const startDate = addDays(today, -HISTORY_DAY_COUNT);
  const course = {
    patientId: patient.id,
    timezone,
    startDate,
    assignedAt: now - HISTORY_DAY_COUNT * DAY_MS,
  };
  const sertraline = buildMedication({ ...course, dose: '25 mg' });
  const medications = [
    buildEditedMedication(sertraline, { dose: '50 mg' }, now - 12 * DAY_MS, timezone),
    buildMedication({
      ...course,
      id: 'buspirone',
      name: 'Buspirone',
      dose: '10 mg',
      instructions: null,
      timesOfDay: ['08:00', '20:00'],
    }),
  ];
  const doses = listDoses(
    { medications, doseLogs: [], timezone, now },
    listDates(startDate, today)
  );
  await backend.setDocuments(
    Object.fromEntries([
      ...medications.map((item) => [
        getPatientDocumentPath(patient.id, 'medications', item.id),
        item,
      ]),
      ...doses.map((dose, index) => [
        getPatientDocumentPath(patient.id, 'doseLogs', dose.id),
        recordDose(dose, index),
      ]),
    ])
  );
  return patient;
}

test('medications and reminders', async ({ backend, createPage }) => {
  const patient = await addPatientWithDoses(backend, await backend.addExpert());
  const page = await createPage('patient', { timezoneId: patient.timezone });
  await signIn(page, patient.email);
  await page.getByRole('button', { name: 'Taken: Sertraline' }).waitFor();
  await captureScreen(page, 'medications-home');
  await page.getByRole('button', { name: /^Sertraline, 50 mg/ }).click();
  await page
    .getByRole('radio', { name: /3 of 3/ })
    .first()
    .waitFor();
  await captureScreen(page, 'medications');

  await goOffline(page);
  await page
    .getByRole('radio', { name: /2 of 3/ })
    .first()
    .click();
  await captureScreen(page, 'medications-earlier-day-offline');
  await page.getByRole('button', { name: 'Reminder times' }).click();
  await captureScreen(page, 'reminders');
  await page.getByRole('button', { name: /^Weekly check-in, Remind me/ }).click();
  await captureScreen(page, 'reminders-picker');
});

test('no medications, in another time zone', async ({ backend, createPage }) => {
  const patient = await backend.addPatient({ expert: await backend.addExpert() });
  const page = await createPage('patient', { timezoneId: 'America/Chicago' });
  await signIn(page, patient.email);
  await page.getByText('Switch to Chicago time?').waitFor();
  await captureScreen(page, 'timezone-question');
  await page.goto('/medications');
  await page.getByText('No medications').waitFor();
  await captureScreen(page, 'medications-empty');
});

test('medications in the portal', async ({ backend, portalPage: page }) => {
  const expert = await backend.addExpert();
  const patient = await addPatientWithDoses(backend, expert);
  await signIn(page, expert.email);
  await page.goto(`/expert/patients/${patient.id}`);
  await page.getByText('Sertraline, 50 mg').waitFor();
  await captureScreen(page, 'portal-doses-card');
  await page.getByRole('tab', { name: 'Medications' }).click();
  await page.getByText('Changes').waitFor();
  await captureScreen(page, 'portal-medications');
  await page.getByRole('button', { name: 'Edit Buspirone' }).click();
  await page.getByLabel('Time 2').fill('08:00');
  await page.getByRole('button', { name: /^Save and notify/ }).click();
  await captureScreen(page, 'portal-medication-form');
});
