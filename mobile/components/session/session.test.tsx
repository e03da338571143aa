import { AppError, CLINIC_CONFIG_PATH, getPatientCollectionPath } from '@seaglass/domain/core';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

const moodEntry = {
  id: 'entry-1',
  score: 2,
  tags: [],
  note: 'A marker note',
  loggedAt: 1,
  localDate: '2027-01-12',
};

function listMoodEntries(phone, patientId = phone.patientId) {
  return phone.server.listData(getPatientCollectionPath(patientId, 'moodEntries'));
}

describe('route guards', () => {
  it('opens a deep link for a signed-in patient', async () => {
    await renderScreen('/you');
    expect(await screen.findByText('Sam Rivera')).toBeOnTheScreen();
  });

  it('shows sign-in instead of a deep link when signed out', async () => {
    await renderScreen('/you', createTestPhone(), { isSignedIn: false });
    expect(await screen.findByLabelText(/^Email/)).toBeOnTheScreen();
  });

  it('shows consent instead of a deep link before consent', async () => {
    await renderScreen('/you', createTestPhone({ patient: { consentVersion: null } }));
    expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
  });

  it('asks for consent again when the version changes', async () => {
    const { phone } = await renderScreen('/you');
    act(() => phone.server.setData(CLINIC_CONFIG_PATH, { consentVersion: '2' }));
    expect(await screen.findAllByRole('checkbox')).toHaveLength(3);
  });
});

describe('session', () => {
  it('renders from the cache after a restart without a network', async () => {
    const { setOnline, restartApp } = await renderScreen('/');
    await setOnline(false);
    await restartApp('/you');
    expect(await screen.findByText('Sam Rivera')).toBeOnTheScreen();
  });

  it('warns about unsent writes before signing out', async () => {
    const { setOnline, getStores } = await renderScreen('/you');
    await setOnline(false);
    await act(() => getStores().mood.saveEntry(moodEntry));
    await pressControl('Sign out');
    expect(screen.getByText(/1 thing you saved hasn't been sent/)).toBeOnTheScreen();
  });

  it('returns to sign-in after signing out', async () => {
    await renderScreen('/you');
    await pressControl('Sign out');
    await pressControl('Yes, sign out');
    expect(await screen.findByLabelText(/^Email/)).toBeOnTheScreen();
  });
});

describe("the Couldn't be sent list", () => {
  async function renderRefusedMood() {
    const app = await renderScreen('/unsent');
    jest
      .spyOn(app.phone.server, 'setDocument')
      .mockRejectedValueOnce(new AppError('permission_denied', 'Refused'));
    await act(() => app.getStores().mood.saveEntry(moodEntry));
    return app;
  }

  it('shows the text of a refused write', async () => {
    await renderRefusedMood();
    expect(await screen.findByText(/A marker note/)).toBeOnTheScreen();
  });

  it('says what can be done about a refusal that has no text of its own', async () => {
    await renderRefusedMood();
    expect(await screen.findByText(/Try again, or copy it/)).toBeOnTheScreen();
  });

  it('sends a refused write on Retry', async () => {
    const { phone } = await renderRefusedMood();
    await pressControl('Retry');
    await waitFor(() => expect(listMoodEntries(phone)).toHaveLength(1));
  });
});
