import { AppError, DAY_MS } from '@seaglass/domain/core';
import {
  acceptHealthConsentContract,
  buildHealthSample,
  deleteHealthSamplesContract,
  withdrawHealthConsentContract,
} from '@seaglass/domain/health';
import { addDays, getLocalDate } from '@seaglass/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { startPatientApp } from '@/bootstrap/patient-app';
import { createSignInService } from '@/services/sign-in-service';
import { pressControl, setAppState } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

import { createFakeHealthSource } from '../../../dev/mobile/fakes/fake-health-source';

function createHealthPhone({ scenario = 'granted', hasHealthConsent = true } = {}) {
  const phone = createTestPhone({ patient: { hasHealthConsent } });
  const { server, patientId } = phone;
  const patientPath = `patients/${patientId}`;
  const setConsent = (value) =>
    server.setData(patientPath, { ...server.getData(patientPath), hasHealthConsent: value });
  const listSamples = () => server.listData(`${patientPath}/healthSamples`);
  const healthSource = createFakeHealthSource(scenario);
  server.handleCall(acceptHealthConsentContract, () => setConsent(true));
  server.handleCall(withdrawHealthConsentContract, () => setConsent(false));
  server.handleCall(deleteHealthSamplesContract, () =>
    listSamples().forEach(({ id }) => server.setData(`${patientPath}/healthSamples/${id}`, null))
  );
  jest.spyOn(healthSource, 'read');
  ['setDocument', 'getQuery', 'subscribeToQuery'].forEach((method) => jest.spyOn(server, method));
  return { ...phone, healthSource, setConsent, listSamples };
}

async function renderWithSteps(options) {
  const app = await renderScreen('/health', createHealthPhone(options));
  await pressControl('Steps', 'switch');
  return app;
}

async function withdrawConsent() {
  await pressControl('Stop sharing health data');
  await pressControl('Yes, stop sharing');
}

describe('linking', () => {
  it('asks for its own consent, and then starts with everything off', async () => {
    const { phone } = await renderScreen('/health', createHealthPhone({ hasHealthConsent: false }));
    expect(screen.queryByRole('switch')).toBeNull();
    await pressControl('I agree to share health data');
    expect(await screen.findAllByRole('switch', { checked: false })).toHaveLength(6);
    expect(phone.healthSource.read).not.toHaveBeenCalled();
  });

  it('stores four weeks of the chosen metric only, and shows the time', async () => {
    const { phone } = await renderWithSteps();
    await screen.findByText(/^Last synced: Today at/);
    expect(phone.listSamples().map(({ metric }) => metric)).toEqual(Array(28).fill('steps'));
  });

  it.each([
    ['denied', 'Open Settings', 'Open Settings, then Health Connect.'],
    ['empty', 'Open the Health app', 'Open Settings, then Privacy & Security.'],
  ])(
    'shows Settings instructions and stores nothing when the read is %s (acceptance 10, E26)',
    async (scenario, buttonName, instruction) => {
      const { phone } = await renderWithSteps({ scenario });
      await screen.findByText(instruction);
      await pressControl(buttonName);
      expect(phone.healthSource.settingsOpenCount).toBe(1);
      expect(phone.listSamples()).toEqual([]);
      expect(screen.queryByText(/0 steps/)).toBeNull();
    }
  );

  it('points to the fitness app when Health Connect allows the read but has no data', async () => {
    const phone = createHealthPhone({ scenario: 'denied' });
    phone.healthSource.scenario = 'empty';
    await renderScreen('/health', phone);
    await pressControl('Steps', 'switch');
    expect(await screen.findByText(/Check that your watch or fitness app/)).toBeTruthy();
  });

  it('offers to install Health Connect, and notices it on return', async () => {
    const { phone } = await renderScreen(
      '/health',
      createHealthPhone({ scenario: 'notInstalled' })
    );
    await pressControl('Get Health Connect');
    phone.healthSource.scenario = 'granted';
    await setAppState('active');
    expect(await screen.findByRole('switch', { name: 'Steps' })).toBeTruthy();
  });

  it('shows the privacy notice to a signed-out user, and returns to sign-in', async () => {
    await renderScreen('/health-privacy', createHealthPhone(), { isSignedIn: false });
    await screen.findByText('What Seaglass reads');
    await pressControl('Back');
    expect(await screen.findByLabelText(/^Email/)).toBeTruthy();
  });
});

describe('syncing', () => {
  it('writes nothing the second time, even after a restart', async () => {
    const { phone, restartApp } = await renderWithSteps();
    await pressControl('Sleep', 'switch');
    phone.server.setDocument.mockClear();
    phone.healthSource.read.mockClear();
    await restartApp('/health');
    await pressControl('Sync now');
    expect(phone.healthSource.read).toHaveBeenCalledTimes(4);
    expect(phone.server.setDocument).not.toHaveBeenCalled();
  });

  it('reads nothing on reconnecting while the app is in the background', async () => {
    const { phone, setOnline } = await renderWithSteps();
    const { currentState } = AppState;
    phone.healthSource.read.mockClear();
    await setOnline(false);
    AppState.currentState = 'background';
    await setOnline(true);
    AppState.currentState = currentState;
    expect(phone.healthSource.read).not.toHaveBeenCalled();
  });

  it('adds only the new day when the app comes to the front', async () => {
    const { phone } = await renderWithSteps();
    phone.server.setDocument.mockClear();
    phone.clock.advanceTime(DAY_MS);
    await setAppState('active');
    expect(phone.server.setDocument).toHaveBeenCalledTimes(1);
  });

  it('replaces and removes recent days that changed on the phone', async () => {
    const { phone } = await renderWithSteps();
    const now = phone.clock.getCurrentTime();
    phone.healthSource.read.mockResolvedValue([{ startAt: now, endAt: now, value: 42 }]);
    await pressControl('Sync now');
    expect(phone.listSamples()).toHaveLength(22);
    expect(phone.listSamples().at(-1).value).toBe(42);
  });

  it('keeps the stored samples when a later read is empty', async () => {
    const { phone } = await renderWithSteps();
    phone.healthSource.scenario = 'empty';
    await pressControl('Sync now');
    expect(phone.listSamples()).toHaveLength(28);
  });

  it('shows a failed write, and repeats it on the next sync', async () => {
    const { phone } = await renderScreen('/health', createHealthPhone());
    phone.server.setDocument.mockRejectedValueOnce(new AppError('internal', 'Write failed'));
    await pressControl('Steps', 'switch');
    await screen.findByText(/The last sync didn't finish/);
    await pressControl('Sync now');
    expect(phone.listSamples()).toHaveLength(28);
  });

  it('waits while offline, and syncs on reconnecting', async () => {
    const { phone, setOnline } = await renderScreen('/health', createHealthPhone());
    await setOnline(false);
    await pressControl('Steps', 'switch');
    await screen.findByText('Waiting to sync');
    await setOnline(true);
    await waitFor(() => expect(phone.listSamples()).toHaveLength(28));
  });

  it('reads no samples from the server on Home', async () => {
    const { phone, restartApp } = await renderWithSteps();
    await restartApp('/');
    const { getQuery, subscribeToQuery } = phone.server;
    const paths = [...getQuery.mock.calls, ...subscribeToQuery.mock.calls].map(
      ([{ path }]) => path
    );
    expect(paths).toContain(`patients/${phone.patientId}/moodEntries`);
    expect(paths).not.toContain(`patients/${phone.patientId}/healthSamples`);
  });
});

describe('background sync', () => {
  /** Starts the app a day later as the system does for the task, without rendering. */
  async function runHeadless(phone, prepare = () => {}) {
    screen.unmount();
    prepare();
    phone.healthSource.read.mockClear();
    phone.clock.advanceTime(DAY_MS);
    const { sessionStore } = startPatientApp(phone);
    await phone.backgroundTask.runHandler();
    const { isRegistered } = phone.backgroundTask;
    await sessionStore.store.getState().scope?.session.signOut('expired');
    return { isRegistered };
  }

  it('reads nothing without its own opt-in', async () => {
    const { phone } = await renderWithSteps();
    expect(phone.backgroundTask.isRegistered).toBe(false);
    await runHeadless(phone);
    expect(phone.healthSource.read).not.toHaveBeenCalled();
  });

  it('stores the new day when the system starts the app without a UI', async () => {
    const { phone } = await renderWithSteps();
    await pressControl('Sync in the background', 'switch');
    expect(await runHeadless(phone)).toEqual({ isRegistered: true });
    expect(phone.listSamples()).toHaveLength(29);
  });

  it('asks the server for consent before it reads', async () => {
    const { phone } = await renderWithSteps();
    await pressControl('Sync in the background', 'switch');
    const result = await runHeadless(phone, () =>
      jest.spyOn(phone.server, 'getDocument').mockResolvedValue({ hasHealthConsent: false })
    );
    expect(result).toEqual({ isRegistered: false });
    expect(phone.healthSource.read).not.toHaveBeenCalled();
  });

  it('stays off when the phone refuses it', async () => {
    await renderScreen('/health', createHealthPhone({ scenario: 'denied' }));
    await pressControl('Sync in the background', 'switch');
    await screen.findByText(/Your phone didn't allow this/);
    expect(screen.queryByRole('switch', { checked: true })).toBeNull();
  });

  it('passes no toggle or task to a second patient on the phone (E27)', async () => {
    const { phone, getStores, restartApp } = await renderWithSteps();
    await pressControl('Sync in the background', 'switch');
    await act(() => getStores().session.signOut('expired'));
    const secondUser = phone.addPatient({}, { hasHealthConsent: true });
    await createSignInService(phone, 'phone').signIn(secondUser.email, '123456');
    await restartApp('/health');
    expect(await screen.findAllByRole('switch', { checked: false })).toHaveLength(6);
    expect(phone.backgroundTask.isRegistered).toBe(false);
    expect(phone.server.listData(`patients/${secondUser.id}/healthSamples`)).toEqual([]);
  });
});

describe('withdrawing consent', () => {
  it('discards a read that is still in progress', async () => {
    const { phone } = await renderScreen('/health', createHealthPhone());
    let resolveRead;
    phone.healthSource.read.mockReturnValueOnce(new Promise((resolve) => (resolveRead = resolve)));
    await pressControl('Steps', 'switch');
    await withdrawConsent();
    const now = phone.clock.getCurrentTime();
    await act(async () => resolveRead([{ startAt: now, endAt: now, value: 3000 }]));
    expect(phone.listSamples()).toEqual([]);
  });

  it('offers to delete the samples', async () => {
    const { phone } = await renderWithSteps();
    await withdrawConsent();
    await pressControl("I know this can't be undone", 'checkbox');
    await pressControl('Delete health data');
    expect(phone.listSamples()).toEqual([]);
  });

  it('deletes nothing on a second tap in the same spot', async () => {
    const { phone } = await renderWithSteps();
    await withdrawConsent();
    await pressControl('Delete health data');
    expect(phone.listSamples()).toHaveLength(28);
  });

  it('still offers the deletion after the samples were kept', async () => {
    const { phone } = await renderWithSteps();
    await withdrawConsent();
    await pressControl('Keep it');
    expect(await screen.findByRole('button', { name: 'Delete it' })).toBeTruthy();
    expect(phone.listSamples()).toHaveLength(28);
  });

  it('stops syncing offline, and says what the expert still sees', async () => {
    const { setOnline } = await renderWithSteps();
    await setOnline(false);
    await withdrawConsent();
    await screen.findByText(/your expert can still see your earlier data/);
    await pressControl('Cancel');
    expect(screen.queryByRole('switch', { checked: true })).toBeNull();
  });

  it('on another phone stops this one too', async () => {
    const { phone } = await renderWithSteps();
    await pressControl('Sync in the background', 'switch');
    await act(async () => phone.setConsent(false));
    phone.healthSource.read.mockClear();
    await setAppState('active');
    expect(phone.healthSource.read).not.toHaveBeenCalled();
    expect(phone.backgroundTask.isRegistered).toBe(false);
  });
});

describe('Trends', () => {
  /** Even days have a good mood and long sleep, and odd days a low mood and short sleep. */
  function renderTrends(dayCount) {
    const phone = createHealthPhone();
    const { patientId, user, clock, server } = phone;
    for (let index = 0; index < dayCount; index += 1) {
      const localDate = addDays(getLocalDate(clock.getCurrentTime(), user.timezone), -index);
      const [score, value] = index % 2 === 0 ? [4, 460] : [2, 320];
      const fields = { patientId, metric: 'sleep_minutes', localDate, value };
      const sample = buildHealthSample(fields, user.timezone);
      const entry = { id: localDate, patientId, localDate, score, tags: [], loggedAt: index };
      server.setData(`patients/${patientId}/healthSamples/${sample.id}`, sample);
      server.setData(`patients/${patientId}/moodEntries/${entry.id}`, entry);
    }
    return renderScreen('/trends', phone);
  }

  it('shows a finding with both counts and no claim of cause', async () => {
    await renderTrends(11);
    await screen.findByText('Your mood was higher on days with more sleep');
    screen.getByLabelText('7 h 30 min or more: average mood 4.0 · Good, over 6 days');
    screen.getByLabelText(/^Under 7 h 30 min: average mood 2.0 .*over 5 days$/);
    expect(screen.getByText(/not what caused what/)).toBeTruthy();
  });

  it('says how many more days a pattern needs', async () => {
    await renderTrends(9);
    await screen.findByText('Needs at least 1 more day with both mood and sleep recorded.');
    expect(screen.queryByText(/^Your mood was/)).toBeNull();
  });

  it('averages only the nights with data, and charts no other metric (E25)', async () => {
    await renderTrends(2);
    await screen.findByRole('img', { name: /^Sleep chart. 2 of 30 days have data/ });
    expect(screen.getByText('6 h 30 min')).toBeTruthy();
    expect(screen.queryByText('Steps')).toBeNull();
  });
});
