import fc from 'fast-check';

import { buildEditedMedication, buildMedication } from '../../../dev/builders/medications';
import { DAY_MS } from '../core';
import { createStoppedMedication, listDoses } from '../medication';
import { addDays, getTimestamp, listDates, listTimezones } from '../time';
import { findReminderTimeError, getDoseReminder, listRemindedDoses, planReminders } from '.';

const NEW_YORK = 'America/New_York';
const TODAY = '2027-01-12';
const parseTime = (time, date = TODAY) => getTimestamp(date, time, NEW_YORK);

function buildInput(overrides = {}) {
  return {
    patientId: 'patient',
    medications: [buildMedication()],
    doseLogs: [],
    reminders: [],
    questionnaireDueDates: [],
    timezone: NEW_YORK,
    deviceTimezone: NEW_YORK,
    now: parseTime('08:00'),
    ...overrides,
  };
}

function buildDoseReminder(overrides) {
  const dose = { patientId: 'patient', medicationId: 'sertraline', localTime: '09:00' };
  return { ...getDoseReminder([], dose), ...overrides };
}

function buildTakenLog(recordedAt) {
  const [dose] = listDoses(buildInput(), [TODAY]);
  return { ...dose, status: 'taken', recordedAt, version: recordedAt };
}

/** What the phone delivers in the next week if the app stays closed. */
function listFireTimes(input) {
  const dates = listDates(addDays(TODAY, -1), addDays(TODAY, 9));
  return planReminders(input)
    .flatMap(({ trigger }) =>
      trigger.type === 'date'
        ? trigger.fireAt
        : dates.map((date) => getTimestamp(date, trigger.deviceTime, input.deviceTimezone))
    )
    .filter((fireAt) => fireAt > input.now && fireAt <= input.now + 7 * DAY_MS)
    .sort();
}

function listSlotTimes(input) {
  const times = listDoses(input, listDates(addDays(TODAY, -1), addDays(TODAY, 9)))
    .map((dose) => dose.scheduledAt)
    .filter((time) => time > input.now && time <= input.now + 7 * DAY_MS);
  return [...new Set(times)];
}

function buildFiveMedications(details = {}) {
  return [0, 1, 2, 3, 4].map((index) =>
    buildMedication({
      id: `medication-${index}`,
      timesOfDay: ['09', '13', '17', '21'].map((hour) => `${hour}:${index}0`),
      ...details,
    })
  );
}

describe('planReminders', () => {
  it('uses one daily trigger for medications that share a time', () => {
    const medications = [buildMedication(), buildMedication({ id: 'buspirone' })];
    expect(planReminders(buildInput({ medications }))).toMatchObject([
      { trigger: { type: 'daily', deviceTime: '09:00' } },
    ]);
  });

  it('E15: matches every slot of five medications, four times a day, for a week', () => {
    const input = buildInput({ medications: buildFiveMedications() });
    expect(listFireTimes(input)).toEqual(listSlotTimes(input));
  });

  it('E15: covers a week with at most 60 notifications, for any course, zone and hour', () => {
    const zoneArbitrary = fc.constantFrom(...listTimezones());
    const property = fc.property(
      fc.tuple(fc.nat(3), fc.nat(20), fc.nat(DAY_MS), zoneArbitrary),
      ([startOffset, dayCount, elapsedMs, deviceTimezone]) => {
        const startDate = addDays(TODAY, startOffset);
        const input = buildInput({
          medications: buildFiveMedications({ startDate, endDate: addDays(startDate, dayCount) }),
          now: parseTime('00:00') + elapsedMs,
          deviceTimezone,
        });
        expect(planReminders(input).length).toBeLessThanOrEqual(60);
        expect(listFireTimes(input)).toEqual(expect.arrayContaining(listSlotTimes(input)));
      }
    );
    fc.assert(property, { seed: 1, numRuns: 20 });
  });

  it("E10: follows the profile's zone while the phone is in another", () => {
    const input = buildInput({
      medications: [buildMedication({ timesOfDay: ['21:00'] })],
      timezone: 'America/Phoenix',
      deviceTimezone: 'America/Chicago',
    });
    expect(planReminders(input)).toMatchObject([{ trigger: { deviceTime: '22:00' } }]);
  });

  it('E29: first reminds of a moved time on the next day', () => {
    const now = parseTime('09:30');
    const medications = [buildEditedMedication(buildMedication(), { timesOfDay: ['10:00'] }, now)];
    const [firstTime] = listFireTimes(buildInput({ medications, now }));
    expect(firstTime).toBe(parseTime('10:00', '2027-01-13'));
  });

  it('skips the reminder of a dose that was taken early', () => {
    const [firstTime] = listFireTimes(
      buildInput({ doseLogs: [buildTakenLog(parseTime('07:50'))] })
    );
    expect(firstTime).toBe(parseTime('09:00', '2027-01-13'));
  });

  it('ends with the course, although the app stays closed', () => {
    const medications = [buildMedication({ endDate: '2027-01-13' })];
    expect(listFireTimes(buildInput({ medications }))).toHaveLength(2);
  });

  it('plans nothing for a stopped medication', () => {
    const medications = [createStoppedMedication(buildMedication(), NEW_YORK, parseTime('07:00'))];
    expect(planReminders(buildInput({ medications }))).toEqual([]);
  });

  it("uses the patient's own reminder time", () => {
    const reminders = [buildDoseReminder({ time: '08:45' })];
    expect(listFireTimes(buildInput({ reminders }))[0]).toBe(parseTime('08:45'));
  });

  it('keeps reminders off after the expert changes the times', () => {
    const reminders = [buildDoseReminder({ enabled: false })];
    const medications = [buildMedication({ timesOfDay: ['10:00'] })];
    expect(planReminders(buildInput({ medications, reminders }))).toEqual([]);
  });

  it('sends one reminder for two questionnaires that are due on the same date', () => {
    const questionnaireDueDates = ['PHQ9', 'GAD7'].map((type) => ({ type, dueDate: '2027-01-15' }));
    const input = buildInput({ medications: [], questionnaireDueDates });
    expect(listFireTimes(input)).toEqual([parseTime('18:00', '2027-01-15')]);
  });

  it('E16: names no drug, dose or questionnaire', () => {
    const questionnaireDueDates = [{ type: 'PHQ9', dueDate: TODAY }];
    const texts = planReminders(buildInput({ questionnaireDueDates })).map(
      ({ title, body }) => `${title} ${body}`
    );
    expect(texts.join()).toMatch(/reminder.*check-in/);
    expect(texts.join()).not.toMatch(/sertraline|mg|phq/i);
  });
});

describe('listRemindedDoses', () => {
  it("returns last night's dose for a reminder that is answered in the morning", () => {
    const input = buildInput({
      medications: [buildMedication({ timesOfDay: ['09:00', '21:00'] })],
    });
    expect(listRemindedDoses(input, '21:00', parseTime('21:00', '2027-01-11'))).toMatchObject([
      { localDate: '2027-01-11', localTime: '21:00' },
    ]);
  });

  it('leaves out a dose that the patient undid after the delivery', () => {
    const undoneLog = { ...buildTakenLog(parseTime('09:02')), status: 'pending', recordedAt: null };
    const input = buildInput({ doseLogs: [undoneLog], now: parseTime('09:05') });
    expect(listRemindedDoses(input, '09:00', parseTime('09:00'))).toEqual([]);
  });

  it('returns nothing for a reminder that is two days old', () => {
    expect(listRemindedDoses(buildInput(), '09:00', parseTime('09:00', '2027-01-10'))).toEqual([]);
  });
});

it.each([
  ['23:30', '00:15', true],
  ['09:00', '13:00', false],
])('for a dose at %s, a reminder at %s is allowed: %s', (doseTime, reminderTime, expected) => {
  expect(findReminderTimeError(doseTime, reminderTime) === null).toBe(expected);
});
