import { applyAction } from '@seaglass/domain/appointment';
import { BLOCK_TIMES, getWeekStartDate } from '@seaglass/domain/availability';
import { DAY_MS, MINUTE_MS } from '@seaglass/domain/core';
import { addDays, getLocalDate, getTimestamp } from '@seaglass/domain/time';

import { syncSlots } from '../../backend/src/availability/sync-slots';
import { buildAppointment, storeAppointment } from '../../dev/builders/appointments';
import {
  captureScreen,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  signIn,
  test,
} from '../support';

const LONG_NAME = 'Maria-Fernanda Wojciechowska de la Cruz';

async function createClinic(backend) {
  const { context } = backend;
  const now = context.clock.getCurrentTime();
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  const otherPatient = await backend.addPatient({ expert, user: { displayName: LONG_NAME } });
  const monday = addDays(getWeekStartDate(getLocalDate(now, expert.timezone)), 7);

  function getStartAt(dayCount, localTime) {
    return getTimestamp(addDays(monday, dayCount), localTime, expert.timezone);
  }

  function addAppointment(options, steps = []) {
    const bookedAt = Math.min(now, options.startAt) - 2 * DAY_MS;
    const appointment = steps.reduce(
      (current, [action, offsetMs]) => applyAction(current, action, current.startAt + offsetMs),
      buildAppointment({ patient, expert, bookedAt, ...options })
    );
    return storeAppointment(context, appointment);
  }

  async function addAvailability() {
    const times = BLOCK_TIMES.slice(18, 32).filter((time) => !time.startsWith('12'));
    await syncSlots(context, expert.id, {
      weeklyBlocks: [1, 2, 3, 4].flatMap((weekday) =>
        times.map((localTime) => ({ weekday, localTime }))
      ),
      dateBlocks: [
        { localDate: addDays(monday, 4), localTime: '10:00', isOpen: true },
        { localDate: addDays(monday, 1), localTime: '09:00', isOpen: false },
      ],
      timeOff: [{ startDate: addDays(monday, 15), endDate: addDays(monday, 18) }],
    });
  }

  async function addHistory() {
    const note = "I'm teaching that morning. Any afternoon this week works.";
    await addAppointment({ startAt: getStartAt(-14, '14:30') }, [
      [{ type: 'join', actor: 'patient' }, -MINUTE_MS],
      [{ type: 'join', actor: 'expert' }, 0],
      [{ type: 'end', actor: 'expert' }, 30 * MINUTE_MS],
    ]);
    await addAppointment({ startAt: getStartAt(-21, '10:00') }, [
      [{ type: 'expire', actor: 'system' }, DAY_MS],
    ]);
    await addAppointment({ startAt: getStartAt(-27, '09:00'), status: 'requested' }, [
      [{ type: 'decline', actor: 'expert', note }, -DAY_MS],
    ]);
    await addAppointment({ startAt: now + 8 * MINUTE_MS });
  }

  return { expert, patient, otherPatient, getStartAt, addAppointment, addAvailability, addHistory };
}

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

function press(page, name, role = 'button') {
  return page.getByRole(role, { name }).first().click();
}

test('patient appointments', async ({ backend, patientPage: page }) => {
  test.slow();
  const clinic = await createClinic(backend);
  await signIn(page, clinic.patient.email);
  await page.goto('/appointments');
  await captureWithText(page, 'No visits planned', 'appointments-empty');
  await press(page, 'Book a visit');
  await captureWithText(page, 'No open times', 'appointments-book-empty');

  await clinic.addAvailability();
  await press(page, /^Wednesday/, 'radio');
  await press(page, '2:30 PM', 'radio');
  await captureWithText(page, 'will confirm your request', 'appointments-book');
  await goOffline(page);
  await captureWithText(page, 'needs a connection', 'appointments-book-offline');
  await goOnline(page);
  await press(page, 'Request this time');
  await captureWithText(page, 'Waiting for', 'appointments-detail-requested');
  await press(page, 'Cancel visit');
  await captureWithText(page, 'Cancel this visit?', 'appointments-cancel');
  await press(page, 'Keep my visit');

  await clinic.addHistory();
  await press(page, 'Back');
  await captureWithText(page, /^Join$/, 'appointments-upcoming');
  await press(page, /^Dr. Okafor,/);
  await captureWithText(page, 'Send a message', 'appointments-detail-join');
  await press(page, 'Back');
  await press(page, 'Past', 'radio');
  await captureWithText(page, /Declined/, 'appointments-past');
  await press(page, /Declined/);
  await captureWithText(page, 'teaching', 'appointments-detail-declined');
  await press(page, 'Book another visit');
  await captureWithText(page, 'Your next visits are booked', 'appointments-limit');
});

test('expert appointments and availability', async ({ backend, portalPage: page }) => {
  test.slow();
  const { getStartAt, otherPatient, ...clinic } = await createClinic(backend);
  await signIn(page, clinic.expert.email);
  await press(page, 'Availability', 'link');
  await captureWithText(page, "can't book yet", 'availability-empty');
  await press(page, /^Appointments/, 'link');
  await captureWithText(page, 'No visits today', 'appointment-queue-empty');

  await clinic.addAvailability();
  await clinic.addHistory();
  await clinic.addAppointment({
    patient: otherPatient,
    startAt: getStartAt(2, '10:00'),
    status: 'requested',
  });
  await clinic.addAppointment({ startAt: getStartAt(3, '14:30') });
  await captureWithText(page, /2:30 PM/, 'appointment-queue');
  await press(page, /^Decline:/);
  await press(page, 'Decline request');
  await captureWithText(page, 'Enter a reason.', 'appointment-queue-decline');
  await press(page, 'Close');
  await press(page, 'Book a visit');
  await press(page, /^Patient/);
  await page.getByRole('dialog').getByText(LONG_NAME).click();
  await press(page, '3:00 PM', 'radio');
  await captureWithText(page, 'confirmed at once', 'appointment-queue-book');
  await expectAccessible(page);
  await press(page, 'Close');
  await press(page, 'Past', 'tab');
  await captureWithText(page, 'teaching', 'appointment-queue-past');

  await press(page, 'Availability', 'link');
  // An early visit adds rows above the working day, and a scroll would interrupt the drag.
  const lastCell = page.getByRole('button', { name: 'Wednesday 11:30 AM' });
  await lastCell.scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Wednesday 9:00 AM' }).dragTo(lastCell);
  await captureWithText(page, 'Unsaved changes', 'availability-weekly');
  await press(page, 'Save');
  await captureWithText(page, 'Booked visits stay booked', 'availability-booked-warning');
  await press(page, 'Save and keep the visits');
  await press(page, 'Specific dates', 'radio');
  await press(page, 'Next week');
  await captureWithText(page, 'Up to date', 'availability-dates');
  await expectAccessible(page);
  await page.setViewportSize({ width: 768, height: 1024 });
  await captureScreen(page, 'availability-tablet');
  await press(page, 'Add time off');
  await captureWithText(page, 'First day', 'availability-time-off');
  await page.goto('/expert/appointments');
  await captureWithText(page, LONG_NAME, 'appointment-queue-tablet');
});
