import { DAY_MS, getPatientCollectionPath, getPatientDocumentPath } from '@seaglass/domain/core';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { pressControl, typeText } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

import { buildMedication } from '../../../dev/builders/medications';

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

function storeDocument(collection, fields) {
  const path = getPatientDocumentPath(phone.patientId, collection, fields.id);
  phone.server.setData(path, { ...fields, patientId: phone.patientId });
}

describe('rewards', () => {
  function storeJournalAwards(sourceKeys) {
    const recentEventIds = sourceKeys.map((sourceKey) => `journal_${sourceKey}`);
    recentEventIds.forEach((id, index) => {
      const earnedAt = phone.clock.getCurrentTime() - index * DAY_MS;
      storeDocument('pointsEvents', { id, task: 'journal', points: 3, earnedAt });
    });
    storeDocument('privateState', { id: 'points', balance: 3 * sourceKeys.length, recentEventIds });
  }

  async function writeEntryOffline() {
    const app = await renderScreen('/rewards', phone);
    await app.setOnline(false);
    await pressControl(/^Write an entry/);
    await typeText('Your entry', 'A line');
    await pressControl('Save entry');
    return app;
  }

  it('says that points have no monetary value', async () => {
    await renderScreen('/rewards', phone);
    expect(screen.getByText(/no monetary value/)).toBeVisible();
  });

  it('shows points earned offline in the balance, the tasks and the history', async () => {
    await writeEntryOffline();
    expect(screen.getByText('3 points')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Write an entry.*Done$/ })).toBeVisible();
    expect(screen.getByText('Waiting to sync')).toBeVisible();
  });

  it('counts offline points once after the server confirms them', async () => {
    const { setOnline } = await writeEntryOffline();
    storeJournalAwards(['2027-01-12']);
    await setOnline(true);
    expect(screen.getByText('3 points')).toBeVisible();
    expect(screen.getAllByText('Vent Zone entry')).toHaveLength(1);
    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });

  it('celebrates new points once', async () => {
    const { restartApp } = await writeEntryOffline();
    expect(screen.getByText('+3 new. Nicely done.')).toBeOnTheScreen();
    await restartApp('/rewards');
    expect(screen.queryByText(/Nicely done/)).toBeNull();
  });

  it('celebrates without a transition under reduced motion', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
    await renderScreen('/rewards', phone);
    const timing = jest.spyOn(Animated, 'timing');
    await act(async () => storeJournalAwards(['2027-01-12']));
    const durations = timing.mock.calls.map(([, { duration }]) => duration);
    timing.mockRestore();
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
    expect(durations).toEqual([0]);
  });

  it("links to today's doses when a medication is due", async () => {
    storeDocument('medications', buildMedication({ patientId: phone.patientId }));
    await renderScreen('/rewards', phone);
    await pressControl(/^Record a dose.*2 points$/);
    expect(screen.getByText(/not a medical record/)).toBeVisible();
  });

  it('loads the history 20 events at a time', async () => {
    storeJournalAwards([...Array(25).keys()]);
    await renderScreen('/rewards', phone);
    expect(screen.getAllByText('Vent Zone entry')).toHaveLength(20);
    await pressControl('Show earlier points');
    expect(screen.getAllByText('Vent Zone entry')).toHaveLength(25);
  });
});

describe('mood history', () => {
  function storeMood(id, localDate, score, note = null) {
    const loggedAt = Date.parse(`${localDate}T09:00:00-05:00`);
    storeDocument('moodEntries', { id, localDate, score, note, tags: [], loggedAt });
  }
  const listMoods = () =>
    phone.server.listData(getPatientCollectionPath(phone.patientId, 'moodEntries'));

  it("puts Saturday's mood on Saturday when it is added on Monday (E3)", async () => {
    phone.clock.setTime('2027-01-11T10:00:00-05:00');
    await renderScreen('/mood/history', phone);
    await pressControl('Saturday 9 January, no mood', 'radio');
    await pressControl('Add a mood for 9 Jan');
    await pressControl('Good', 'radio');
    await pressControl('Save mood');
    expect(screen.getByRole('radio', { name: 'Saturday 9 January, Good' })).toBeVisible();
    expect(listMoods()).toMatchObject([{ localDate: '2027-01-09' }]);
  });

  it("names a day by its entries' mean", async () => {
    storeMood('first', '2027-01-05', 1);
    storeMood('second', '2027-01-05', 5);
    await renderScreen('/mood/history', phone);
    expect(screen.getByRole('radio', { name: 'Tuesday 5 January, Okay' })).toBeVisible();
  });

  it('offers backdating for 7 days and not for 8', async () => {
    await renderScreen('/mood/history', phone);
    await pressControl(/ 5 January/, 'radio');
    expect(screen.getByRole('button', { name: 'Add a mood for 5 Jan' })).toBeVisible();
    await pressControl(/ 4 January/, 'radio');
    expect(screen.queryByRole('button', { name: /^Add a mood/ })).toBeNull();
  });

  it('edits an entry of the previous year in place', async () => {
    storeMood('entry', '2026-12-31', 2);
    await renderScreen('/mood/history', phone);
    await pressControl('Previous month');
    await pressControl(/^Edit mood: Low/);
    await pressControl('Great', 'radio');
    await pressControl('Save mood');
    expect(listMoods()).toMatchObject([{ id: 'entry', localDate: '2026-12-31', score: 5 }]);
  });

  it('deletes an entry offline after confirmation', async () => {
    storeMood('entry', '2027-01-12', 2);
    const { setOnline } = await renderScreen('/mood/history', phone);
    await setOnline(false);
    await pressControl(/^Delete mood: Low/);
    await pressControl('Delete');
    expect(screen.getByRole('radio', { name: 'Tuesday 12 January, no mood' })).toBeVisible();
    await setOnline(true);
    expect(listMoods()).toEqual([]);
  });

  it('says that days may be missing when only part of the month is on the phone', async () => {
    storeMood('entry', '2027-01-12', 3);
    const { setOnline, restartApp } = await renderScreen('/', phone);
    await setOnline(false);
    await restartApp('/mood/history');
    expect(screen.getByText(/Some days may be missing/)).toBeVisible();
  });

  it('shows a note literally (E20)', async () => {
    storeMood('entry', '2027-01-12', 3, '今天 مرحبا 🙂 <b>& =1+1');
    await renderScreen('/mood/history', phone);
    expect(screen.getByText('今天 مرحبا 🙂 <b>& =1+1')).toBeVisible();
  });
});
