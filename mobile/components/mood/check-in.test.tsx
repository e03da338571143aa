import { AppError, DAY_MS, getPatientCollectionPath } from '@seaglass/domain/core';
import {
  ANSWER_LABELS,
  scoreQuestionnaire,
  submitQuestionnaireContract,
} from '@seaglass/domain/questionnaire';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { CrisisSheet } from '@/components/crisis/CrisisSheet';
import { pressControl, pressTwice, setAppState, typeText } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

const getMoodsPath = (phone) => getPatientCollectionPath(phone.patientId, 'moodEntries');
const listMoods = (phone) => phone.server.listData(getMoodsPath(phone));

function createPhoneWithMoods(entries) {
  const phone = createTestPhone();
  entries.forEach((fields, index) => {
    const entry = {
      id: `entry-${index}`,
      patientId: phone.patientId,
      tags: [],
      note: null,
      loggedAt: index,
      ...fields,
    };
    phone.server.setData(`${getMoodsPath(phone)}/${entry.id}`, entry);
  });
  return phone;
}

describe('mood log', () => {
  it("takes two taps from Home, which then shows today's mood", async () => {
    await renderScreen('/');
    await pressControl('Log mood: Good');
    await pressControl('Save mood');
    expect(await screen.findByText('Logged today: Good at 9:41')).toBeOnTheScreen();
  });

  it('stores one entry when Save is tapped twice', async () => {
    const { phone } = await renderScreen('/mood/log?score=3');
    await pressTwice('Save mood');
    expect(listMoods(phone)).toHaveLength(1);
  });

  it('refuses a score of 6', async () => {
    const { phone } = await renderScreen('/mood/log?score=6');
    await pressControl('Save mood');
    expect(screen.getByText('Choose a mood score from 1 to 5.')).toBeOnTheScreen();
    expect(listMoods(phone)).toEqual([]);
  });

  it('refuses a 1,001-character note and keeps all of it', async () => {
    const { phone } = await renderScreen('/mood/log?score=3');
    await typeText('Note', 'a'.repeat(1001));
    await pressControl('Save mood');
    expect(screen.getByText('The note can have up to 1,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(1001));
    expect(listMoods(phone)).toEqual([]);
  });

  it('restores the draft after a restart', async () => {
    const { restartApp } = await renderScreen('/mood/log?score=2');
    await pressControl('Tired', 'checkbox');
    await typeText('Note', 'A long day');
    await restartApp('/mood/log');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('A long day');
    expect(screen.getByRole('checkbox', { name: 'Tired' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Low' })).toBeChecked();
  });

  it('starts empty after a save', async () => {
    const { restartApp } = await renderScreen('/mood/log?score=2');
    await typeText('Note', 'A long day');
    await pressControl('Save mood');
    await restartApp('/mood/log');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('opens the crisis sheet for a note with crisis language, and still saves it', async () => {
    const { phone } = await renderScreen('/mood/log?score=1');
    await typeText('Note', 'I want to end my life');
    await pressControl('Save mood');
    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
    expect(listMoods(phone)).toHaveLength(1);
  });

  it('saves a custom tag', async () => {
    const { phone } = await renderScreen('/mood/log?score=2');
    await pressControl('Add your own tag');
    await typeText('Tag', ' Exams ');
    await pressControl('Add tag');
    await pressControl('Save mood');
    expect(listMoods(phone)).toMatchObject([{ tags: ['exams'] }]);
  });

  it('E3: stores a backdated mood on its own date', async () => {
    const { phone } = await renderScreen('/mood/log?score=4&localDate=2027-01-09');
    await pressControl('Save mood');
    expect(listMoods(phone)).toMatchObject([{ score: 4, localDate: '2027-01-09' }]);
  });

  it.each(['2027-01-04', '2027-01-13', 'tomorrow'])(
    'refuses to add a mood for %s',
    async (localDate) => {
      await renderScreen(`/mood/log?localDate=${localDate}`);
      expect(screen.getByText("That day can't be added")).toBeOnTheScreen();
    }
  );

  it('keeps the form for the oldest allowed date open past midnight', async () => {
    const { phone } = await renderScreen('/mood/log?score=4&localDate=2027-01-05');
    await typeText('Note', 'Written at 23:59');
    phone.clock.setTime('2027-01-13T00:01:00-05:00');
    await setAppState('active');
    await pressControl('Save mood');
    expect(listMoods(phone)).toMatchObject([{ note: 'Written at 23:59', localDate: '2027-01-05' }]);
  });

  it("does not move a backdated note to today when a reminder opens today's form", async () => {
    await renderScreen('/mood/log?score=4&localDate=2027-01-09');
    await typeText('Note', 'About Saturday');
    await act(async () => router.navigate('/mood/log'));
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('edits an entry without changing its date or time', async () => {
    const phone = createPhoneWithMoods([{ score: 2, note: 'Before', localDate: '2026-12-20' }]);
    const [entry] = listMoods(phone);
    await renderScreen('/mood/log?entryId=entry-0&localDate=2026-12-20', phone);
    await pressControl('Great', 'radio');
    await pressControl('Save mood');
    expect(listMoods(phone)).toEqual([{ ...entry, score: 5 }]);
  });
});

describe('trends', () => {
  const entries = [
    { score: 1, tags: ['work'], localDate: '2026-12-20' },
    { score: 2, tags: ['work', 'tired'], localDate: '2027-01-10' },
    { score: 3, tags: ['family'], localDate: '2027-01-12' },
    { score: 4, localDate: '2027-01-12' },
  ];

  it('acceptance 2: a first mood replaces the empty state with one point and earns 5 points', async () => {
    await renderScreen('/trends');
    expect(await screen.findByText('Log a mood to see trends.')).toBeOnTheScreen();
    await pressControl('Log a mood');
    await pressControl('Low', 'radio');
    await pressControl('Work', 'checkbox');
    await pressControl('Save mood');
    expect(
      await screen.findByLabelText('Mood chart. 1 of 30 days logged. Latest 2.0, Low, on 12 Jan.')
    ).toBeOnTheScreen();
    await act(async () => fireEvent.press(screen.getByLabelText('Home')));
    expect(await screen.findByText('5 points')).toBeOnTheScreen();
  });

  it('limits the chart to the chosen period', async () => {
    await renderScreen('/trends', createPhoneWithMoods(entries));
    await pressControl('7 days', 'radio');
    expect(screen.getByLabelText(/^Mood chart\. 2 of 7 days logged/)).toBeOnTheScreen();
  });

  it('counts tags on low days only', async () => {
    await renderScreen('/trends', createPhoneWithMoods(entries));
    expect(await screen.findByLabelText('Low days tagged work')).toHaveAccessibilityValue({
      now: 2,
      max: 2,
    });
    expect(screen.queryByText('Family')).toBeNull();
  });

  it("shows a day's mean on touch", async () => {
    await renderScreen('/trends', createPhoneWithMoods(entries));
    fireEvent(await screen.findByTestId('chart-touch-area'), 'responderGrant', {
      nativeEvent: { locationX: 280 },
    });
    expect(screen.getByText('12 Jan: 3.5 · Good')).toBeOnTheScreen();
  });
});

describe('questionnaires', () => {
  const ZERO_ANSWERS = Array(8).fill(0);

  function storeResponse(phone, submission) {
    const { total, band, item9 } = scoreQuestionnaire(submission.type, submission.answers);
    const response = {
      ...submission,
      patientId: phone.patientId,
      total,
      band,
      item9,
      receivedAt: submission.submittedAt,
    };
    phone.server.setData(
      `${getPatientCollectionPath(phone.patientId, 'questionnaireResponses')}/${response.id}`,
      response
    );
    return response;
  }

  /** Opens the questionnaire with `draftAnswers` already given, which saves waiting on each item. */
  async function renderQuestionnaire(type, draftAnswers = []) {
    const app = await renderScreen('/unsent');
    const { phone, getStores } = app;
    const handler = phone.server.handleCall(submitQuestionnaireContract, (submission) =>
      storeResponse(phone, submission)
    );
    await getStores().drafts.setValue(`questionnaire/${type}`, {
      answers: draftAnswers,
      savedAt: phone.clock.getCurrentTime(),
    });
    await act(async () => router.push(`/questionnaires/${type}`));
    return { ...app, handler };
  }

  async function answerItems(answers, firstItemNumber = 1) {
    for (const [index, answer] of answers.entries()) {
      await screen.findByText(`Question ${firstItemNumber + index} of`, { exact: false });
      await pressControl(ANSWER_LABELS[answer], 'radio');
    }
  }

  it('shows the band after Finish', async () => {
    await renderQuestionnaire('GAD7');
    await answerItems([2, 2, 2, 1, 1, 1, 1]);
    await pressControl('Finish');
    expect(screen.getByText('Moderate')).toBeOnTheScreen();
    expect(screen.getByText(/discuss these results with Dr. Okafor/)).toBeOnTheScreen();
  });

  it('refuses to finish PHQ-9 with 8 answers', async () => {
    await renderQuestionnaire('PHQ9', ZERO_ANSWERS);
    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  });

  it('advances one item when an answer is tapped twice', async () => {
    await renderQuestionnaire('PHQ9');
    await pressTwice('Several days', 'radio');
    await screen.findByText('PHQ-9 · Question 2 of 9');
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('resumes with the earlier answers after a restart', async () => {
    const { restartApp } = await renderQuestionnaire('PHQ9');
    await answerItems([0, 3]);
    await restartApp('/questionnaires/PHQ9');
    await pressControl('Previous question');
    expect(screen.getByRole('radio', { name: 'Nearly every day' })).toBeChecked();
  });

  it('starts again when the unfinished answers are a week old', async () => {
    const { phone, restartApp } = await renderQuestionnaire('PHQ9', ZERO_ANSWERS);
    phone.clock.advanceTime(7 * DAY_MS);
    await restartApp('/questionnaires/PHQ9');
    expect(screen.getByText('PHQ-9 · Question 1 of 9')).toBeOnTheScreen();
  });

  it('acceptance 4: after a PHQ-9 today, the list shows a due date 7 days ahead', async () => {
    const { restartApp } = await renderQuestionnaire('PHQ9', ZERO_ANSWERS);
    await answerItems([0], 9);
    await pressControl('Finish');
    await restartApp('/questionnaires');
    expect(screen.getByText('PHQ-9 · Next due on 19 Jan')).toBeOnTheScreen();
    expect(screen.getByText(/GAD-7 · Due now/)).toBeOnTheScreen();
  });

  it('asks again on the seventh day', async () => {
    const phone = createTestPhone();
    storeResponse(phone, {
      id: 'earlier',
      type: 'GAD7',
      answers: Array(7).fill(1),
      submittedAt: phone.clock.getCurrentTime() - 7 * DAY_MS,
    });
    await renderScreen('/questionnaires/GAD7', phone);
    expect(screen.getByText('GAD-7 · Question 1 of 7')).toBeOnTheScreen();
  });

  it('E5: the link of an old GAD-7 reminder shows it as done, with the next due date', async () => {
    const { restartApp } = await renderQuestionnaire('GAD7', Array(7).fill(0));
    await pressControl('Finish');
    await restartApp('/questionnaires/GAD7');
    expect(screen.getByText('Next due on Tuesday 19 January')).toBeOnTheScreen();
  });

  it('E4: a double tap on Finish and a lost reply submit a single response id', async () => {
    const { handler, restartApp } = await renderQuestionnaire('PHQ9', ZERO_ANSWERS);
    handler.mockRejectedValueOnce(new AppError('unavailable', 'The reply was lost'));
    await answerItems([0], 9);
    await pressTwice('Finish');
    await restartApp('/');
    await waitFor(() => expect(handler).toHaveBeenCalledTimes(2));
    expect(handler.mock.calls[1]).toEqual(handler.mock.calls[0]);
    expect(screen.getByText('10 points')).toBeOnTheScreen();
  });

  it.each([
    [0, 0],
    [1, 1],
  ])('acceptance 5: item 9 = %i opens %i crisis sheets', async (item9, expectedCount) => {
    await renderQuestionnaire('PHQ9', ZERO_ANSWERS);
    await answerItems([item9], 9);
    await pressControl('Finish');
    expect(screen.queryAllByRole('button', { name: 'Call 988' })).toHaveLength(expectedCount);
  });

  it('E28: offline, the crisis sheet says that the expert has not received item 9, until reconnection', async () => {
    const { handler, setOnline } = await renderQuestionnaire('PHQ9', ZERO_ANSWERS);
    await setOnline(false);
    await answerItems([2], 9);
    await pressControl('Finish');
    const sheet = within(screen.UNSAFE_getByType(CrisisSheet));
    expect(sheet.getByText(/Dr. Okafor has not received your answers/)).toBeOnTheScreen();

    await setOnline(true);
    expect(handler.mock.calls).toMatchObject([[{ answers: [...ZERO_ANSWERS, 2] }]]);
    expect(sheet.getByText(/Dr. Okafor has received your answers/)).toBeOnTheScreen();
  });
});
