import fc from 'fast-check';

import {
  buildEditedMedication,
  buildMedication,
  defaultMedicationDetails,
} from '../../../dev/builders/medications';
import { HOUR_MS } from '../core';
import { getLocalDate, getLocalTime, listDates, listTimezones } from '../time';
import {
  applyDoseRecord,
  calculateAdherence,
  canRecordDose,
  createDoseRecord,
  createStoppedMedication,
  listDoseSlots,
  listDoses,
  listMedicationChanges,
  medicationDetailsSchema,
} from '.';

const NEW_YORK = 'America/New_York';
const TODAY = '2027-01-12';
const parseTime = (time, date = TODAY) => Date.parse(`${date}T${time}:00-05:00`);

function listDosesAt(now, medication, { doseLogs = [], timezone = NEW_YORK, date = TODAY } = {}) {
  return listDoses({ medications: [medication], doseLogs, timezone, now }, [date]);
}

function takeDose(medication, now) {
  const [dose] = listDosesAt(now, medication);
  return applyDoseRecord(dose, undefined, createDoseRecord(medication, dose, 'taken', now));
}

describe('listDoseSlots', () => {
  it.each([
    ['E8', 'Europe/Berlin', '08:00', '2027-03-27', '07:00'],
    ['E8', 'Europe/Berlin', '08:00', '2027-03-28', '06:00'],
    ['E9', NEW_YORK, '02:30', '2027-03-14', '07:30'],
    ['E9', NEW_YORK, '01:30', '2027-11-07', '05:30'],
  ])('%s: in %s, %s on %s is one slot at %s UTC', (_check, timezone, localTime, date, utcTime) => {
    const schedule = { timesOfDay: [localTime], startDate: '2027-01-01' };
    expect(listDoseSlots(schedule, timezone, date)).toEqual([
      { localTime, scheduledAt: new Date(`${date}T${utcTime}:00Z`) },
    ]);
  });

  it('includes the start and end dates and no date outside them', () => {
    const schedule = { timesOfDay: ['09:00'], startDate: '2027-01-02', endDate: '2027-01-03' };
    const slotCounts = listDates('2027-01-01', '2027-01-04').map(
      (date) => listDoseSlots(schedule, NEW_YORK, date).length
    );
    expect(slotCounts).toEqual([0, 1, 1, 0]);
  });

  it('gives each time exactly one slot a day, in any zone over a year', () => {
    const dates = listDates('2027-01-01', '2027-12-31');
    const timeArbitrary = fc
      .oneof(fc.nat(239), fc.nat(1439))
      .map((minuteCount) => getLocalTime(minuteCount * 60_000, 'UTC'));
    const property = fc.property(
      fc.constantFrom(...listTimezones()),
      timeArbitrary,
      (timezone, localTime) => {
        const schedule = { timesOfDay: [localTime], startDate: dates[0] };
        const slotsByDate = dates.map((date) => listDoseSlots(schedule, timezone, date));
        expect(slotsByDate.filter((slots) => slots.length !== 1)).toEqual([]);

        const times = slotsByDate.map(([slot]) => slot.scheduledAt.getTime());
        const gaps = times.slice(1).map((time, index) => (time - times[index]) / HOUR_MS);
        expect(gaps.filter((hourCount) => Math.abs(hourCount - 24) > 1)).toEqual([]);

        const shiftedTimes = times.filter(
          (time, index) =>
            getLocalDate(time, timezone) !== dates[index] ||
            getLocalTime(time, timezone) !== localTime
        );
        expect(shiftedTimes.length).toBeLessThanOrEqual(1);
      }
    );
    const examples = [
      ['Australia/Lord_Howe', '02:15'],
      ['America/Santiago', '00:00'],
      ['America/Nuuk', '23:30'],
    ];
    fc.assert(property, { seed: 1, numRuns: 60, examples });
  });
});

describe('listDoses', () => {
  it.each([
    ['12:59', 'pending'],
    ['13:00', 'missed'],
  ])('shows an unrecorded 09:00 dose at %s as %s', (time, status) => {
    expect(listDosesAt(parseTime(time), buildMedication())).toMatchObject([{ status }]);
  });

  it("gives a new medication only today's slots whose window is still open", () => {
    const assignedAt = parseTime('12:30');
    const medication = buildMedication({ timesOfDay: ['08:00', '09:00', '21:00'], assignedAt });
    const times = listDosesAt(assignedAt, medication).map((dose) => dose.localTime);
    expect(times).toEqual(['09:00', '21:00']);
  });

  it('invents no slot before the assignment when the start date is earlier', () => {
    const medication = buildMedication({ timesOfDay: ['23:00'], assignedAt: parseTime('01:00') });
    expect(listDosesAt(parseTime('01:00'), medication, { date: '2027-01-11' })).toEqual([]);
  });

  it('applies a change of dose to open slots only', () => {
    const original = buildMedication({ timesOfDay: ['08:00', '20:00'] });
    const medication = buildEditedMedication(original, { dose: '100 mg' }, parseTime('14:00'));
    const doses = listDosesAt(parseTime('14:00'), medication).map(({ dose }) => dose);
    expect(doses).toEqual(['50 mg', '100 mg']);
  });

  it('keeps the missed slots of a stopped medication and drops the open ones', () => {
    const original = buildMedication({ timesOfDay: ['08:00', '13:00', '20:00'] });
    const medication = createStoppedMedication(original, NEW_YORK, parseTime('14:00'));
    expect(listDosesAt(parseTime('23:00'), medication)).toMatchObject([{ localTime: '08:00' }]);
  });

  it('prompts no second dose when an offline phone recorded a time that has since moved', () => {
    const original = buildMedication();
    const changedAt = parseTime('15:00', '2027-01-11');
    const medication = buildEditedMedication(original, { timesOfDay: ['10:00'] }, changedAt);
    const doseLogs = [takeDose(original, parseTime('09:05'))];
    expect(listDosesAt(parseTime('10:00'), medication, { doseLogs })).toEqual(doseLogs);
  });

  it('E10: neither loses nor doubles a taken slot when the zone changes', () => {
    const medication = buildMedication({ timesOfDay: ['09:00', '21:00'] });
    const doseLogs = [takeDose(medication, parseTime('09:05'))];
    const options = { doseLogs, timezone: 'America/Chicago' };
    expect(listDosesAt(parseTime('12:00'), medication, options)).toMatchObject([
      { localTime: '09:00', status: 'taken' },
      { localTime: '21:00', scheduledAt: Date.parse('2027-01-12T21:00:00-06:00') },
    ]);
  });
});

describe('recording', () => {
  it.each([
    ['04:59', TODAY, false],
    ['05:00', TODAY, true],
    ['08:59', '2027-01-13', true],
    ['09:00', '2027-01-13', false],
  ])('at %s on %s, a 09:00 dose of 12 January is recordable: %s', (time, date, expected) => {
    const [dose] = listDosesAt(parseTime('09:00'), buildMedication());
    expect(canRecordDose(dose, parseTime(time, date))).toBe(expected);
  });

  it("applies a correction made after the phone's clock was set back", () => {
    const medication = buildMedication();
    const log = takeDose(medication, parseTime('10:00'));
    const record = createDoseRecord(medication, log, 'missed', parseTime('09:30'));
    expect(applyDoseRecord(log, log, record).status).toBe('missed');
  });
});

describe('medicationDetailsSchema', () => {
  it.each([
    ['endDate', { endDate: '2026-12-31' }],
    ['timesOfDay.2', { timesOfDay: ['09:00', '21:00', '09:00'] }],
    ['timesOfDay', { timesOfDay: ['01:00', '02:00', '03:00', '04:00', '05:00'] }],
    ['name', { name: '  ' }],
  ])('reports an error on %s for %j', (field, changes) => {
    const result = medicationDetailsSchema.safeParse({ ...defaultMedicationDetails, ...changes });
    expect(result.error.issues.map(({ path }) => path.join('.'))).toEqual([field]);
  });

  it('reports a repeated time and an early end date together', () => {
    const changes = { timesOfDay: ['09:00', '09:00'], endDate: '2026-12-31' };
    const result = medicationDetailsSchema.safeParse({ ...defaultMedicationDetails, ...changes });
    expect(result.error.issues).toHaveLength(2);
  });
});

describe('calculateAdherence', () => {
  const counts = {
    '2027-01-01': { takenCount: 0, missedCount: 4 },
    '2027-01-02': { takenCount: 2, missedCount: 1 },
  };

  it('counts only the dates of the window', () => {
    expect(calculateAdherence(counts, '2027-01-02', TODAY).percent).toBe(67);
  });

  it('is blank without taken or missed doses', () => {
    expect(calculateAdherence(counts, '2027-01-03', TODAY).percent).toBeNull();
  });
});

it('lists the start, the change of dose and the stop of a medication', () => {
  const changedAt = parseTime('10:00', '2027-01-06');
  const edited = buildEditedMedication(buildMedication(), { dose: '100 mg' }, changedAt);
  const medication = createStoppedMedication(edited, NEW_YORK, parseTime('10:00'));
  expect(listMedicationChanges([medication], TODAY)).toEqual([
    { localDate: '2027-01-01', label: 'Sertraline 50 mg started' },
    { localDate: '2027-01-06', label: 'Sertraline 50 mg to 100 mg' },
    { localDate: TODAY, label: 'Sertraline stopped' },
  ]);
});
