import { createTestBackend } from '../../test-support/test-backend';
import { acknowledgeRiskFlag } from '../risk-flag/acknowledge-risk-flag';
import { processMoodEntry } from './process-mood-entry';

const backend = createTestBackend();
const { context } = backend;

let expert;
beforeEach(async () => {
  expert = await backend.addExpert();
  await backend.addPatient({ expert, user: { id: 'sam' } });
});

/** The test clock is on 12 January. */
function buildEntry(day, score, id = `entry-${day}`) {
  const localDate = `2027-01-${String(day).padStart(2, '0')}`;
  const loggedAt = Date.parse(`${localDate}T13:00:00Z`);
  return { id, patientId: 'sam', score, tags: ['work'], note: null, loggedAt, localDate };
}

const getEntryPath = (id) => `patients/sam/moodEntries/${id}`;
const saveEntry = (entry) => backend.write(getEntryPath(entry.id), entry, processMoodEntry);
const deleteEntry = (id) => backend.write(getEntryPath(id), null, processMoodEntry);
const getSummary = () => backend.getDocument('patientSummaries/sam');
const listFlags = () => backend.listDocuments('patients/sam/riskFlags');
const getBalance = async () =>
  (await backend.getDocument('patients/sam/privateState/points'))?.balance ?? 0;

async function saveLowDays(...days) {
  for (const day of days) await saveEntry(buildEntry(day, 2));
}

describe('mood points', () => {
  it('awards 5 points and adds one day to the summary (acceptance 2)', async () => {
    await saveEntry(buildEntry(12, 2));
    expect(await getBalance()).toBe(5);
    expect(await getSummary()).toMatchObject({
      dailyMoodMeans: { '2027-01-12': 2 },
      lastActivityDate: '2027-01-12',
    });
  });

  it('awards once per local date, even after a deletion', async () => {
    await saveEntry(buildEntry(12, 3, 'first'));
    await deleteEntry('first');
    await saveEntry(buildEntry(12, 4, 'second'));
    expect(await getBalance()).toBe(5);
  });

  it('awards nothing for a date in the future', async () => {
    await saveEntry(buildEntry(13, 3));
    expect(await getBalance()).toBe(0);
  });
});

describe('the mood summary', () => {
  it("uses the patient's date for a mood at 00:40 in UTC+2 (E2)", async () => {
    await context.firestore.doc('patients/sam').update({ timezone: 'Europe/Berlin' });
    context.clock.setTime('2027-06-10T00:40:00+02:00');
    const loggedAt = context.clock.getCurrentTime();
    await saveEntry({ ...buildEntry(1, 3), loggedAt, localDate: '2027-06-10' });

    expect((await getSummary()).dailyMoodMeans).toEqual({ '2027-06-10': 3 });
    expect(await getBalance()).toBe(5);
  });

  it('averages a day and keeps the latest date after a backdated entry (E3)', async () => {
    await saveEntry(buildEntry(12, 3, 'morning'));
    await saveEntry(buildEntry(12, 4, 'evening'));
    await saveEntry(buildEntry(9, 5));
    expect(await getSummary()).toMatchObject({
      dailyMoodMeans: { '2027-01-09': 5, '2027-01-12': 3.5 },
      lastActivityDate: '2027-01-12',
    });
  });

  it('follows an entry that moves to another date', async () => {
    await saveEntry(buildEntry(12, 3, 'entry'));
    await saveEntry(buildEntry(10, 4, 'entry'));
    const { dailyMoodMeans, lastActivityDate } = await getSummary();
    expect([dailyMoodMeans, lastActivityDate]).toEqual([{ '2027-01-10': 4 }, '2027-01-10']);
  });

  it('stays empty when a creation is delivered after its deletion', async () => {
    const creation = await backend.write(getEntryPath('entry'), buildEntry(12, 3, 'entry'));
    await deleteEntry('entry');
    await processMoodEntry.handle(context, creation);
    const { dailyMoodMeans, lastActivityDate } = await getSummary();
    expect([dailyMoodMeans, lastActivityDate]).toEqual([{}, null]);
  });

  it('drops days that have left the 14-day window', async () => {
    await saveEntry(buildEntry(6, 3));
    context.clock.setTime('2027-01-20T12:00:00-05:00');
    await saveEntry(buildEntry(20, 4));
    expect((await getSummary()).dailyMoodMeans).toEqual({ '2027-01-20': 4 });
  });

  it('omits a date far in the future', async () => {
    await saveEntry(buildEntry(25, 3));
    expect((await getSummary()).lastActivityDate).toBeNull();
  });

  it('is not written for a deleted patient', async () => {
    await context.firestore.doc('patients/sam').update({ status: 'deleted' });
    await saveEntry(buildEntry(12, 3));
    expect([(await getSummary()).lastActivityDate, await getBalance()]).toEqual([null, 0]);
  });
});

describe('the low-streak flag', () => {
  it('is raised and alerted once when entries arrive out of order and twice', async () => {
    await saveLowDays(12, 10, 11, 11, 12);
    expect(await listFlags()).toMatchObject([{ source: 'mood_low_streak', status: 'open' }]);
    expect((await getSummary()).openFlags).toHaveLength(1);
    expect(await backend.listDocuments(`users/${expert.id}/notifications`)).toHaveLength(1);
  });

  it('is raised from a phone whose clock is days ahead', async () => {
    await saveLowDays(15, 16, 17);
    expect(await listFlags()).toMatchObject([{ status: 'open', value: 3 }]);
  });

  it('grows with the streak while it is open', async () => {
    await saveLowDays(9, 10, 11, 12);
    expect(await listFlags()).toMatchObject([{ value: 4, streakEndDate: '2027-01-12' }]);
    expect((await getSummary()).openFlags).toMatchObject([{ value: 4 }]);
  });

  it('is raised again by three further low days after acknowledgement', async () => {
    await saveLowDays(6, 7, 8, 9);
    const [{ id: flagId }] = await listFlags();
    await backend.call(acknowledgeRiskFlag, expert, { patientId: 'sam', flagId, note: null });

    await saveLowDays(10, 11);
    expect(await listFlags()).toHaveLength(1);
    await saveLowDays(12);
    expect(await listFlags()).toHaveLength(2);
  });

  it('is raised when a deletion lowers the mean of a day', async () => {
    await saveEntry(buildEntry(11, 5, 'high'));
    await saveLowDays(10, 11, 12);
    expect(await listFlags()).toEqual([]);
    await deleteEntry('high');
    expect(await listFlags()).toHaveLength(1);
  });

  it('stays open after an edit', async () => {
    await saveLowDays(10, 11, 12);
    await saveEntry(buildEntry(11, 5));
    expect(await listFlags()).toMatchObject([{ status: 'open', value: 3 }]);
  });
});
