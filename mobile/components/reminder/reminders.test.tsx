import { MINUTE_MS, getPatientDocumentPath, getUserPath } from '@seaglass/domain/core';
import { createStoppedMedication, recordDoseContract } from '@seaglass/domain/medication';
import { saveUserProfileContract } from '@seaglass/domain/user';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressControl } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

import { buildMedication } from '../../../dev/builders/medications';

let phone;
let recordDose;

function storeMedication(options, transform = (medication) => medication) {
  const medication = transform(buildMedication({ patientId: phone.patientId, ...options }));
  phone.server.setData(
    getPatientDocumentPath(phone.patientId, 'medications', medication.id),
    medication
  );
}

function listScheduled(reminderKind) {
  return [...phone.localNotifications.scheduled.values()].filter(
    ({ data }) => data.reminderKind === reminderKind
  );
}

const listTriggers = (reminderKind) => listScheduled(reminderKind).map(({ trigger }) => trigger);

/** Taps the 09:00 dose reminder of this morning. */
function tapDoseReminder(action, patientId = phone.patientId) {
  const data = { reminderKind: 'medication', patientId, localTime: '09:00', link: '/medications' };
  const deliveredAt = Date.parse('2027-01-12T09:00:00-05:00');
  return act(async () => phone.localNotifications.emitTap({ action, data, deliveredAt }));
}

async function pickDoseReminderTime(hour, minute) {
  await pressControl(/9:00 dose, Remind me at/);
  const date = new Date(2027, 0, 15, hour, minute);
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', { type: 'set' }, date)
  );
  if (Platform.OS === 'ios') await pressControl('Done');
}

beforeEach(() => {
  phone = createTestPhone();
  recordDose = phone.server.handleCall(recordDoseContract);
  storeMedication();
});

describe('scheduling', () => {
  it('schedules a daily mood reminder that is turned on offline', async () => {
    const { setOnline } = await renderScreen('/reminders', phone);
    await setOnline(false);
    await pressControl('Daily mood', 'switch');
    await waitFor(() =>
      expect(listTriggers('mood')).toEqual([{ type: 'daily', deviceTime: '20:00' }])
    );
  });

  it('moves a dose reminder to the picked time', async () => {
    await renderScreen('/reminders', phone);
    await pickDoseReminderTime(8, 30);
    await waitFor(() =>
      expect(listTriggers('medication')).toEqual([{ type: 'daily', deviceTime: '08:30' }])
    );
  });

  it('refuses a reminder time far from its dose', async () => {
    await renderScreen('/reminders', phone);
    await pickDoseReminderTime(18, 0);
    expect(screen.getByText('Choose a time less than 4 hours from the dose.')).toBeOnTheScreen();
  });

  it("cancels a medication's reminders when it is stopped", async () => {
    await renderScreen('/reminders', phone);
    await waitFor(() => expect(listScheduled('medication')).toHaveLength(1));
    const now = phone.clock.getCurrentTime();
    await act(async () =>
      storeMedication({}, (item) => createStoppedMedication(item, 'America/New_York', now))
    );
    await waitFor(() => expect(listScheduled('medication')).toEqual([]));
  });

  it.each(['user', 'expired'])(
    'E27: cancels every reminder at a sign-out with reason %s',
    async (reason) => {
      const { getStores } = await renderScreen('/reminders', phone);
      await waitFor(() => expect(listScheduled('medication')).toHaveLength(1));
      await act(() => getStores().session.signOut(reason));
      expect(phone.localNotifications.scheduled.size).toBe(0);
    }
  );

  it('schedules reminders once the permission is given', async () => {
    phone.localNotifications.permission = 'undetermined';
    await renderScreen('/reminders', phone);
    expect(listScheduled('medication')).toEqual([]);
    await pressControl('Allow');
    await waitFor(() => expect(listScheduled('medication')).toHaveLength(1));
  });

  it('leads to Settings when the permission is denied', async () => {
    phone.localNotifications.permission = 'denied';
    await renderScreen('/reminders', phone);
    await pressControl('Open Settings');
    expect(phone.localNotifications.settingsOpenCount).toBe(1);
  });
});

describe('tapping a reminder', () => {
  it('records only the doses of that time when Taken launches the app offline', async () => {
    storeMedication({ id: 'buspirone', name: 'Buspirone', timesOfDay: ['09:00', '11:00'] });
    const { setOnline, restartApp } = await renderScreen('/', phone);
    await setOnline(false);
    screen.unmount();
    await tapDoseReminder('taken');
    await restartApp('/');
    expect(await screen.findByText('Logged as taken')).toBeOnTheScreen();
    expect(screen.getAllByText('Taken at 9:41')).toHaveLength(2);
  });

  it('does not record again when Taken is delivered again after Undo', async () => {
    await renderScreen('/', phone);
    await tapDoseReminder('taken');
    await pressControl('Undo');
    await tapDoseReminder('taken');
    expect(recordDose.mock.calls.map(([{ status }]) => status)).toEqual(['taken', 'pending']);
  });

  it("E27: ignores Taken on another patient's reminder", async () => {
    await renderScreen('/', phone);
    await tapDoseReminder('taken', 'other-patient');
    expect(recordDose).not.toHaveBeenCalled();
  });

  it('reminds again 10 minutes after Snooze, until the dose is taken', async () => {
    await renderScreen('/medications', phone);
    await tapDoseReminder('snooze');
    const trigger = { type: 'date', fireAt: phone.clock.getCurrentTime() + 10 * MINUTE_MS };
    expect(listTriggers('medication')).toContainEqual(trigger);
    await pressControl('Taken: Sertraline at 9:00');
    await waitFor(() => expect(listTriggers('medication')).not.toContainEqual(trigger));
  });

  it('E5: shows a finished GAD-7 as done when its old reminder is tapped', async () => {
    const { getStores, setOnline } = await renderScreen('/', phone);
    await setOnline(false);
    await act(() =>
      getStores().questionnaire.submit({ id: 'response', type: 'GAD7', answers: Array(7).fill(1) })
    );
    const data = {
      reminderKind: 'questionnaire',
      patientId: phone.patientId,
      localTime: '18:00',
      link: '/questionnaires/GAD7',
    };
    await act(async () =>
      phone.localNotifications.emitTap({ action: 'open', data, deliveredAt: 0 })
    );
    expect(await screen.findByText(/Next due on .*19 Jan/)).toBeOnTheScreen();
  });
});

describe('a phone in another time zone', () => {
  beforeEach(() => phone.device.getTimezone.mockReturnValue('America/Chicago'));

  it('E10: asks once, and keeps reminders at the times of the slots', async () => {
    const { restartApp } = await renderScreen('/medications', phone);
    await pressControl('Keep New York');
    await restartApp('/medications');
    expect(screen.queryByText('Switch to Chicago time?')).toBeNull();
    expect(listTriggers('medication')).toEqual([{ type: 'daily', deviceTime: '08:00' }]);
  });

  it('E10: moves the reminders when the patient switches', async () => {
    phone.server.handleCall(saveUserProfileContract, ({ timezone }) =>
      phone.server.setData(getUserPath(phone.patientId), { ...phone.user, timezone })
    );
    await renderScreen('/medications', phone);
    await pressControl('Switch');
    await waitFor(() =>
      expect(listTriggers('medication')).toEqual([{ type: 'daily', deviceTime: '09:00' }])
    );
  });
});
