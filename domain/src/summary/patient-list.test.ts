import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../core';
import type { RiskFlagSource } from '../risk-flag';
import {
  DEFAULT_PATIENT_SORT,
  PATIENT_SORT_KEYS,
  createPatientRow,
  filterPatientRows,
  getNextPatientSort,
  searchPatientRows,
  sortPatientRows,
  type PatientRow,
  type PatientSummary,
} from '.';

const NOW = Date.parse('2027-06-10T12:00:00Z');
const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

function buildRow(id: string, overrides: Partial<PatientSummary> = {}, now = NOW) {
  const summary: PatientSummary = {
    id,
    patientId: id,
    status: 'active',
    displayName: id,
    timezone: 'UTC',
    assignedExpertId: 'expert',
    expertIds: ['expert'],
    activatedAt: NOW - 100 * DAY_MS,
    openFlags: [],
    dailyMoodMeans: {},
    lastActivityDate: '2027-06-10',
    scores: { PHQ9: null, GAD7: null },
    dailyDoseCounts: {},
    upcomingAppointmentTimes: {},
    lastAppointmentAt: null,
    thread: null,
    ...overrides,
  };
  return createPatientRow(summary, now);
}

const buildFlag = (source: RiskFlagSource, value: number, ageMinutes: number) => ({
  id: `${source}-${ageMinutes}`,
  source,
  value,
  createdAt: NOW - ageMinutes * MINUTE_MS,
});
const buildScores = (total: number, previousTotal: number | null = null) => ({
  scores: { PHQ9: { total, previousTotal, submittedAt: NOW }, GAD7: null },
});
const listIds = (rows: PatientRow[]) => rows.map((row) => row.id);
const sortByPriority = (rows: PatientRow[]) => listIds(sortPatientRows(rows, DEFAULT_PATIENT_SORT));

const flagArbitrary = fc.oneof(
  fc
    .tuple(fc.integer({ min: 1, max: 3 }), fc.nat(50))
    .map(([answer, age]) => buildFlag('phq9_item9', answer, age)),
  fc.nat(50).map((age) => buildFlag('gad7_severe', 18, age))
);
const rowsArbitrary = fc
  .array(
    fc.record({
      displayName: fc.constantFrom('Ana', 'Ben', 'Zoë'),
      openFlags: fc.array(flagArbitrary, { maxLength: 2 }),
      lastActivityDate: fc.constantFrom('2027-06-10', '2027-06-03', '2027-05-01'),
      scores: fc.option(fc.nat(27)).map((total) => ({
        PHQ9: total === null ? null : buildScores(total).scores.PHQ9,
        GAD7: null,
      })),
    }),
    { maxLength: 12 }
  )
  .map((items) => items.map((overrides, index) => buildRow(`patient-${index}`, overrides)));

describe('priority order', () => {
  it('acceptance 5: lists a new item-9 flag before an older flag of another source', () => {
    const rows = [
      buildRow('severe', { openFlags: [buildFlag('phq9_severe', 27, 900)] }),
      buildRow('item9', { openFlags: [buildFlag('phq9_item9', 1, 0)] }),
    ];
    expect(sortByPriority(rows)).toEqual(['item9', 'severe']);
  });

  it('lists the higher item-9 answer first, then the older flag', () => {
    const rows = [
      buildRow('a', { openFlags: [buildFlag('phq9_item9', 1, 5)] }),
      buildRow('b', { openFlags: [buildFlag('phq9_item9', 1, 60)] }),
      buildRow('c', { openFlags: [buildFlag('phq9_item9', 3, 1)] }),
    ];
    expect(sortByPriority(rows)).toEqual(['c', 'b', 'a']);
  });

  it('lists an urgent message after the flags and before inactivity', () => {
    const thread = {
      lastMessageAt: NOW,
      lastMessagePreview: '',
      isLastMessageFromPatient: true,
      unreadCount: 1,
      isUrgent: true,
    };
    const rows = [
      buildRow('a', { lastActivityDate: '2027-05-01' }),
      buildRow('b', { thread }),
      buildRow('c', { openFlags: [buildFlag('mood_low_streak', 3, 1)] }),
    ];
    expect(sortByPriority(rows)).toEqual(['c', 'b', 'a']);
  });

  it('always groups item-9 flags, other flags, inactive patients and the rest in that order', () => {
    const getGroupIndex = (row: PatientRow) =>
      [
        row.openFlags.some((flag) => flag.source === 'phq9_item9'),
        row.openFlags.length > 0,
        row.lastActivityDate !== '2027-06-10',
        true,
      ].indexOf(true);
    const property = fc.property(rowsArbitrary, (rows) => {
      const indexes = sortPatientRows(rows, DEFAULT_PATIENT_SORT).map(getGroupIndex);
      expect(indexes).toEqual([...indexes].sort());
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('sorting', () => {
  it('gives the same order whatever order the rows arrive in', () => {
    const sortArbitrary = fc.record({
      key: fc.constantFrom(...PATIENT_SORT_KEYS),
      direction: fc.constantFrom('ascending' as const, 'descending' as const),
    });
    const property = fc.property(rowsArbitrary, sortArbitrary, (rows, sort) => {
      expect(sortPatientRows([...rows].reverse(), sort)).toEqual(sortPatientRows(rows, sort));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['ascending', ['low', 'high', 'blank']],
    ['descending', ['high', 'low', 'blank']],
  ] as const)('puts a missing score last when %s', (direction, expectedIds) => {
    const rows = [
      buildRow('blank'),
      buildRow('high', buildScores(20)),
      buildRow('low', buildScores(0)),
    ];
    expect(listIds(sortPatientRows(rows, { key: 'PHQ9', direction }))).toEqual(expectedIds);
  });

  it('reverses the direction when the current key is chosen again', () => {
    const sort = getNextPatientSort(DEFAULT_PATIENT_SORT, 'PHQ9');
    expect([sort.direction, getNextPatientSort(sort, 'PHQ9').direction]).toEqual([
      'descending',
      'ascending',
    ]);
  });
});

describe('createPatientRow', () => {
  it.each([
    ['2027-06-04', null],
    ['2027-06-03', 7],
  ])('with the last activity on %s has inactiveDayCount %s', (lastActivityDate, expectedCount) => {
    expect(buildRow('a', { lastActivityDate }).inactiveDayCount).toBe(expectedCount);
  });

  it('counts inactivity from the first sign-in until the first activity', () => {
    const row = buildRow('a', { lastActivityDate: null, activatedAt: NOW - 9 * DAY_MS });
    expect(row.inactiveDayCount).toBe(9);
  });

  it('does not mark a patient who has never signed in as inactive', () => {
    expect(
      buildRow('a', { lastActivityDate: null, activatedAt: null }).inactiveDayCount
    ).toBeNull();
  });

  it("E2: ends the mood window on the patient's local date", () => {
    const overrides = { timezone: 'Europe/Berlin', dailyMoodMeans: { '2027-06-10': 2 } };
    const row = buildRow('a', overrides, Date.parse('2027-06-09T22:40:00Z'));
    expect(row.recentMoodMeans).toEqual([...Array(13).fill(null), 2]);
  });

  it('drops moods, doses and appointments from an unchanged summary as time passes', () => {
    const overrides = {
      dailyMoodMeans: { '2027-06-10': 4 },
      dailyDoseCounts: { '2027-06-10': { takenCount: 3, missedCount: 1 } },
      upcomingAppointmentTimes: { appointment: NOW + DAY_MS },
    };
    expect(buildRow('a', overrides, NOW + 28 * DAY_MS)).toMatchObject({
      recentMoodMeans: Array(14).fill(null),
      adherencePercent: null,
      nextAppointmentAt: null,
    });
  });

  it('divides taken doses by recorded doses over 28 days', () => {
    const dailyDoseCounts = {
      '2027-05-13': { takenCount: 0, missedCount: 9 },
      '2027-05-14': { takenCount: 1, missedCount: 1 },
      '2027-06-10': { takenCount: 2, missedCount: 0 },
    };
    expect(buildRow('a', { dailyDoseCounts }).adherencePercent).toBe(75);
  });

  it('keeps an appointment that is under way as the next one', () => {
    const upcomingAppointmentTimes = { later: NOW + DAY_MS, current: NOW - 10 * MINUTE_MS };
    expect(buildRow('a', { upcomingAppointmentTimes }).nextAppointmentAt).toBe(
      NOW - 10 * MINUTE_MS
    );
  });
});

describe('search and filters', () => {
  it('ignores case, accents and word order', () => {
    expect(
      listIds(searchPatientRows([buildRow('Zoë Martin'), buildRow('Zoe Li')], ' MART zoe'))
    ).toEqual(['Zoë Martin']);
  });

  it('keeps only reliable increases under scoreIncreased', () => {
    const rows = [
      buildRow('up6', buildScores(16, 10)),
      buildRow('up5', buildScores(15, 10)),
      buildRow('down6', buildScores(4, 10)),
      buildRow('first', buildScores(20)),
    ];
    expect(listIds(filterPatientRows(rows, 'scoreIncreased'))).toEqual(['up6']);
  });
});
