import fc from 'fast-check';

import { createSlot } from '../availability';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core';
import { haveBothJoined, isAppointmentActive } from './appointment';
import { getDueReminder } from './deadlines';
import { applyAction, canApplyAction, createAppointment, getActionRefusal } from './state-machine';

const startAt = Date.parse('2027-03-16T14:00:00Z');
const bookedAt = startAt - 3 * DAY_MS;
const slot = createSlot('e1', startAt);
const names = { patientName: 'Sam Rivera', expertName: 'Dr. Ada Okafor' };
const booking = { id: 'a1', patientId: 'p1', ...names, slot };
const requested = createAppointment({ ...booking, actor: 'patient' }, bookedAt);
const confirmed = applyAction(requested, { type: 'confirm', actor: 'expert' }, bookedAt);
const waiting = applyAction(confirmed, { type: 'join', actor: 'patient' }, startAt);
const inCall = applyAction(waiting, { type: 'join', actor: 'expert' }, startAt);

describe('getActionRefusal', () => {
  it.each([
    ['cancel', 'patient', -2 * HOUR_MS, null],
    ['cancel', 'patient', -2 * HOUR_MS + 1, 'too_late_to_change'],
    ['reschedule', 'patient', -2 * HOUR_MS + 1, 'too_late_to_change'],
    ['cancel', 'expert', -1, null],
    ['join', 'patient', -10 * MINUTE_MS - 1, 'join_not_open'],
    ['join', 'patient', -10 * MINUTE_MS, null],
    ['join', 'expert', 45 * MINUTE_MS - 1, null],
    ['join', 'expert', 45 * MINUTE_MS, 'join_closed'],
    ['expire', 'system', 45 * MINUTE_MS - 1, 'appointment_changed'],
    ['confirm', 'patient', -DAY_MS, 'permission_denied'],
  ] as const)('answers %s by %s at startAt + %d ms with %s', (type, actor, offsetMs, expected) => {
    expect(getActionRefusal(confirmed, { type, actor }, startAt + offsetMs)).toBe(expected);
  });

  it('refuses to confirm a request at its start', () => {
    expect(canApplyAction(requested, { type: 'confirm', actor: 'expert' }, startAt)).toBe(false);
  });

  it('refuses to join a request', () => {
    expect(canApplyAction(requested, { type: 'join', actor: 'patient' }, startAt - 1)).toBe(false);
  });
});

describe('applyAction', () => {
  it.each([
    ['an unanswered request', requested, 'cancelled'],
    ['an appointment that nobody joined', confirmed, 'no_show'],
    ['a call that one side joined', waiting, 'completed'],
    ['an abandoned call', inCall, 'completed'],
  ])('expires %s', (_name, appointment, expectedStatus) => {
    const expired = applyAction(appointment, { type: 'expire', actor: 'system' }, startAt + DAY_MS);
    expect(expired.status).toBe(expectedStatus);
  });

  it('lets a call run past the join window', () => {
    const action = { type: 'expire', actor: 'system' } as const;
    expect(canApplyAction(inCall, action, startAt + HOUR_MS)).toBe(false);
  });
});

describe('getDueReminder', () => {
  it('skips the day-before reminder of an appointment confirmed on the day', () => {
    const action = { type: 'confirm', actor: 'expert' } as const;
    const appointment = applyAction(requested, action, startAt - 5 * HOUR_MS);
    expect(getDueReminder(appointment, startAt - 4 * HOUR_MS)).toBeNull();
  });
});

describe('state machine properties', () => {
  const step = fc.record({
    type: fc.constantFrom('confirm', 'decline', 'cancel', 'reschedule', 'join', 'end', 'expire'),
    actor: fc.constantFrom('patient', 'expert', 'system'),
    delayMs: fc.constantFrom(0, 0, 0, 0, MINUTE_MS, 5 * MINUTE_MS, HOUR_MS),
  });
  const run = fc.record({
    initial: fc.constantFrom(requested, confirmed),
    leadMs: fc.constantFrom(4 * HOUR_MS, 9 * MINUTE_MS),
    steps: fc.array(step, { minLength: 40, maxLength: 60 }),
  });

  function listChanges({ initial, leadMs, steps }) {
    let now = startAt - leadMs;
    let before = initial;
    return steps.flatMap(({ delayMs, ...fields }) => {
      now += delayMs;
      const action = { ...fields, slot: createSlot('e1', before.startAt + HOUR_MS) };
      if (!canApplyAction(before, action, now)) return [];
      const change = { before, after: applyAction(before, action, now), action, now };
      before = change.after;
      return [change];
    });
  }

  function assertForEveryChange(predicate) {
    const property = fc.property(run, (steps) => listChanges(steps).every(predicate));
    fc.assert(property, { seed: 5, numRuns: 500 });
  }

  it('makes every expected status change and no other', () => {
    const changes = fc.sample(run, { seed: 5, numRuns: 2000 }).flatMap(listChanges);
    expect(new Set(changes.map(({ before, after }) => `${before.status} ${after.status}`))).toEqual(
      new Set([
        'requested requested',
        'requested confirmed',
        'requested declined',
        'requested cancelled',
        'confirmed requested',
        'confirmed cancelled',
        'confirmed in_progress',
        'confirmed no_show',
        'in_progress in_progress',
        'in_progress cancelled',
        'in_progress completed',
      ])
    );
  });

  it('has a future dueAt exactly while the appointment is active', () => {
    assertForEveryChange(({ after, now }) =>
      isAppointmentActive(after) ? after.dueAt > now : after.dueAt === null
    );
  });

  it('appends one event for each change', () => {
    assertForEveryChange(
      ({ before, after }) => after === before || after.history.length === before.history.length + 1
    );
  });

  it('completes by hang-up only after both have joined', () => {
    assertForEveryChange(
      ({ after, action }) =>
        action.type !== 'end' || (after.status === 'completed') === haveBothJoined(after)
    );
  });

  it('expires to the same document however late the job runs', () => {
    assertForEveryChange(
      ({ before, after, action, now }) =>
        action.type !== 'expire' ||
        JSON.stringify(applyAction(before, action, now + DAY_MS)) === JSON.stringify(after)
    );
  });
});
