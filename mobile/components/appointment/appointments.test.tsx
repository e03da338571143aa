import {
  applyAction,
  bookAppointmentContract,
  cancelAppointmentContract,
  rescheduleAppointmentContract,
} from '@seaglass/domain/appointment';
import { createSlot, getSlotPath } from '@seaglass/domain/availability';
import { AppError, DAY_MS, HOUR_MS, MINUTE_MS, getAppointmentPath } from '@seaglass/domain/core';
import { screen } from '@testing-library/react-native';

import { pressControl } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

import { buildAppointment } from '../../../dev/builders/appointments';

const START_AT = Date.parse('2027-01-14T14:30:00-05:00');
let phone;

beforeEach(() => {
  phone = createTestPhone();
});

function addSlot(startAt = START_AT, fields = {}) {
  const slot = { ...createSlot(phone.expert.id, startAt), ...fields };
  phone.server.setData(getSlotPath(slot.id), slot);
  return slot;
}

function addAppointment(options = {}, steps = []) {
  const participants = { patient: phone.user, expert: phone.expert };
  const appointment = steps.reduce(
    (current, [action, now]) => applyAction(current, action, now),
    buildAppointment({ id: 'a1', ...participants, startAt: START_AT, ...options })
  );
  phone.server.setData(getAppointmentPath(appointment.id), appointment);
}

async function requestTime(time = '14:30') {
  await pressControl(time, 'radio');
  await pressControl('Request this time');
}

function refuseBooking(reason) {
  return phone.server.handleCall(bookAppointmentContract, () => {
    throw new AppError(reason, 'Refused by the test');
  });
}

describe('booking', () => {
  it('opens the requested appointment after booking', async () => {
    addSlot();
    phone.server.handleCall(bookAppointmentContract, ({ appointmentId }) =>
      addAppointment({ id: appointmentId, status: 'requested' })
    );
    await renderScreen('/appointments/book', phone);
    await requestTime();
    expect(await screen.findByText('Waiting for Dr. Okafor')).toBeOnTheScreen();
  });

  it('acceptance 6: blocks a third appointment with a message', async () => {
    addSlot(START_AT + HOUR_MS);
    addAppointment();
    addAppointment({ id: 'a2', startAt: START_AT + DAY_MS, status: 'requested' });
    await renderScreen('/appointments/book', phone);
    expect(await screen.findByText(/Up to 2 upcoming visits/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Request this time' })).toBeNull();
  });

  it('acceptance 7: shows "Slot just taken" after a lost race', async () => {
    addSlot();
    refuseBooking('slot_taken');
    await renderScreen('/appointments/book', phone);
    await requestTime();
    expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request this time' })).toBeDisabled();
  });

  it('repeats the appointment id when a request is retried', async () => {
    addSlot();
    const book = refuseBooking('unavailable');
    await renderScreen('/appointments/book', phone);
    await requestTime();
    await pressControl('Request this time');
    expect(book.mock.calls).toEqual([book.mock.calls[0], book.mock.calls[0]]);
  });

  it('E22: shows 15:00 in New York as 12:00 in Los Angeles and names the zone', async () => {
    phone = createTestPhone({ user: { timezone: 'America/Los_Angeles' } });
    addSlot(Date.parse('2027-01-14T15:00:00-05:00'));
    await renderScreen('/appointments/book', phone);
    expect(await screen.findByRole('radio', { name: '12:00' })).toBeOnTheScreen();
    expect(screen.getByText('Times in Los Angeles')).toBeOnTheScreen();
  });

  it('disables a full day and opens the first day with a free slot', async () => {
    addSlot(START_AT - DAY_MS, { booked: true });
    addSlot();
    await renderScreen('/appointments/book', phone);
    expect(await screen.findByRole('radio', { name: /13 January, Full/ })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /14 January, 1 open/ })).toBeChecked();
  });

  it('loads later dates on request', async () => {
    for (let index = 0; index < 110; index += 1) addSlot(START_AT + index * 6 * HOUR_MS);
    await renderScreen('/appointments/book', phone);
    await pressControl('Later dates');
    expect(await screen.findByRole('radio', { name: /10 February/ })).toBeOnTheScreen();
  });

  it('says that booking needs a connection while offline', async () => {
    addSlot();
    const { setOnline } = await renderScreen('/appointments/book', phone);
    await pressControl('14:30', 'radio');
    await setOnline(false);
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request this time' })).toBeDisabled();
  });

  it('explains that booking needs an assigned expert', async () => {
    await renderScreen('/appointments/book', createTestPhone({ hasExpert: false }));
    expect(await screen.findByText('No expert yet')).toBeOnTheScreen();
  });
});

describe('appointment detail', () => {
  it.each([
    [11, true],
    [10, false],
  ])('has Join %d minutes before the start with disabled = %s', async (minuteCount, disabled) => {
    addAppointment({ startAt: phone.clock.getCurrentTime() + minuteCount * MINUTE_MS });
    await renderScreen('/appointments/a1', phone);
    expect(await screen.findByRole('button', { name: 'Join', disabled })).toBeOnTheScreen();
  });

  it('offers a message in place of Cancel less than 2 hours before the start', async () => {
    addAppointment({ startAt: phone.clock.getCurrentTime() + HOUR_MS });
    await renderScreen('/appointments/a1', phone);
    expect(await screen.findByRole('button', { name: 'Send a message' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel visit' })).toBeNull();
  });

  it('cancels after a confirmation', async () => {
    addAppointment();
    phone.server.handleCall(cancelAppointmentContract, () =>
      addAppointment({}, [[{ type: 'cancel', actor: 'patient' }, START_AT - DAY_MS]])
    );
    await renderScreen('/appointments/a1', phone);
    await pressControl('Cancel visit');
    await pressControl('Yes, cancel it');
    expect(await screen.findByText('You cancelled')).toBeOnTheScreen();
  });

  it('reschedules although the patient is at the limit', async () => {
    addAppointment({ startAt: START_AT + DAY_MS });
    addAppointment({ id: 'a2', startAt: START_AT + 2 * DAY_MS });
    const slot = addSlot();
    const reschedule = phone.server.handleCall(rescheduleAppointmentContract);
    await renderScreen('/appointments/a1', phone);
    await pressControl('Reschedule');
    await requestTime();
    expect(reschedule).toHaveBeenCalledWith({ appointmentId: 'a1', slotId: slot.id });
  });

  it('says who did not attend', async () => {
    addAppointment({}, [
      [{ type: 'join', actor: 'patient' }, START_AT],
      [{ type: 'expire', actor: 'system' }, START_AT + DAY_MS],
    ]);
    await renderScreen('/appointments/a1', phone);
    expect(await screen.findByText("Dr. Okafor didn't join")).toBeOnTheScreen();
  });

  it('opens from the cache after a restart while offline', async () => {
    addAppointment();
    const { setOnline, restartApp } = await renderScreen('/appointments', phone);
    await screen.findByText('Video visit with Dr. Okafor');
    await setOnline(false);
    await restartApp('/appointments/a1');
    expect(await screen.findByText('Thursday 14 January')).toBeOnTheScreen();
  });
});

it.each([
  ['/', '16 Mar at 10:00 · Confirmed'],
  ['/care', 'Next: 16 Mar at 10:00'],
  ['/appointments', '16 Mar at 10:00 · Confirmed'],
  ['/appointments/a1', '10:00 – 10:30 · New York time'],
])('E21: %s shows 14:00Z on 16 March as 10:00 in February', async (url, expectedText) => {
  phone.clock.setTime('2027-02-10T12:00:00Z');
  addAppointment({ startAt: Date.parse('2027-03-16T14:00:00Z') });
  await renderScreen(url, phone);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
