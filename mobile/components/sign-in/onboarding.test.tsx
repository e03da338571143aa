import { acceptConsentContract } from '@seaglass/domain/consent';
import { AppError, getPatientPath } from '@seaglass/domain/core';
import { requestCodeContract, verifyCodeContract } from '@seaglass/domain/sign-in';
import { saveUserProfileContract } from '@seaglass/domain/user';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { pressControl, typeText } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

const renderSignIn = () => renderScreen('/sign-in', createTestPhone(), { isSignedIn: false });

async function requestCode(email) {
  await typeText('Email', email);
  await pressControl('Send code');
}

function rejectCall(phone, contract, reason, details) {
  phone.server.handleCall(contract, () => {
    throw new AppError(reason, 'Refused by the test', details);
  });
}

function updatePatient(phone, fields) {
  const path = getPatientPath(phone.patientId);
  phone.server.setData(path, { ...phone.server.getData(path), ...fields });
  return {};
}

describe('sign-in', () => {
  afterEach(() => jest.useRealTimers());

  it('refuses a malformed e-mail address and keeps the text', async () => {
    await renderSignIn();
    await requestCode('sam@example');
    expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example');
  });

  it('sends the invitation code with the normalized address', async () => {
    const { phone } = await renderSignIn();
    const handler = phone.server.handleCall(requestCodeContract);
    await typeText('Invitation code', ' ABCD-1234 ');
    await requestCode(' Sam@Example.com ');
    expect(handler).toHaveBeenCalledWith({ email: 'sam@example.com', inviteCode: 'ABCD-1234' });
  });

  it('explains an invitation code that the server refuses', async () => {
    const { phone } = await renderSignIn();
    rejectCall(phone, requestCodeContract, 'invalid_invitation', { field: 'inviteCode' });
    await typeText('Invitation code', 'WRONG');
    await requestCode('sam@example.com');
    expect(screen.getByText(/This invitation code doesn't work/)).toBeOnTheScreen();
  });

  it('says "Connect to sign in" while offline', async () => {
    const { phone, setOnline } = await renderSignIn();
    await setOnline(false);
    await requestCode(phone.user.email);
    expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
  });

  it('E1: a pasted " 042 917" becomes 042917', async () => {
    const { phone } = await renderSignIn();
    await requestCode(phone.user.email);
    await typeText('6-digit code', ' 042 917');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('042917');
  });

  it.each([
    ['invalid_code', /wrong or has expired/],
    ['address_locked', /try again in 15 minutes/],
    ['portal_required', /This app is for patients/],
  ])('explains the %s refusal of a code', async (reason, expectedMessage) => {
    const { phone } = await renderSignIn();
    rejectCall(phone, verifyCodeContract, reason);
    await requestCode(phone.user.email);
    await typeText('6-digit code', '123456');
    await pressControl('Continue');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('offers a new code only after the countdown', async () => {
    const { phone } = await renderSignIn();
    const handler = phone.server.handleCall(requestCodeContract);
    jest.useFakeTimers({
      doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'],
    });
    await requestCode(phone.user.email);
    expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
    act(() => jest.advanceTimersByTime(30_000));
    await pressControl('Send again');
    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('keeps the address after "Use another email"', async () => {
    await renderSignIn();
    await requestCode('sam@exmaple.com');
    await pressControl('Use another email');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@exmaple.com');
  });

  it('opens Home after the right code', async () => {
    const { phone } = await renderSignIn();
    await requestCode(phone.user.email);
    await typeText('6-digit code', '123456');
    await pressControl('Continue');
    expect(await screen.findByText(/Good morning, Sam/)).toBeOnTheScreen();
  });
});

describe('consent', () => {
  const renderConsent = (patient = { consentVersion: null, isProfileComplete: false }) =>
    renderScreen('/', createTestPhone({ patient }));

  function tickBoxes(indexes) {
    indexes.forEach((index) => fireEvent.press(screen.getAllByRole('checkbox')[index]));
  }

  it.each([0, 1, 2])(
    'acceptance 1: Agree stays disabled while box %i is unticked',
    async (untickedIndex) => {
      await renderConsent();
      tickBoxes([0, 1, 2].filter((index) => index !== untickedIndex));
      expect(screen.getByRole('button', { name: 'Agree' })).toBeDisabled();
    }
  );

  it('acceptance 1: ticking every box records consent, and profile set-up leads to Home', async () => {
    const { phone } = await renderConsent();
    const handler = phone.server.handleCall(acceptConsentContract, ({ documentVersion }) =>
      updatePatient(phone, { consentVersion: documentVersion })
    );
    phone.server.handleCall(saveUserProfileContract, (profile) =>
      updatePatient(phone, { ...profile, isProfileComplete: true })
    );
    tickBoxes([0, 1, 2]);
    await pressControl('Agree');
    await typeText('Name', 'Sammy Rivera');
    await pressControl('Continue');
    expect(await screen.findByText(/Good morning, Sammy/)).toBeOnTheScreen();
    expect(handler).toHaveBeenCalledWith({
      documentVersion: '1',
      privacyAccepted: true,
      termsAccepted: true,
      disclaimerAccepted: true,
    });
  });

  it('names the configured clinic in the full privacy notice', async () => {
    const { phone } = await renderConsent();
    await pressControl('Read the full text: Privacy notice');
    expect(
      screen.getByText(`${phone.settings.clinicName} is responsible`, { exact: false })
    ).toBeOnTheScreen();
  });

  it('says that the texts have changed to a patient who accepted an earlier version', async () => {
    await renderConsent({ consentVersion: '0' });
    expect(screen.getByText(/has updated these texts/)).toBeOnTheScreen();
  });

  it('keeps the boxes ticked when saving fails', async () => {
    await renderConsent();
    tickBoxes([0, 1, 2]);
    await pressControl('Agree');
    expect(screen.getByText(/We couldn't connect/)).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });
});

describe('profile', () => {
  async function renderProfile() {
    const { phone } = await renderScreen('/you');
    await pressControl(/edit profile/);
    return phone.server.handleCall(saveUserProfileContract);
  }

  it('saves a time zone that was found by searching', async () => {
    const handler = await renderProfile();
    await pressControl('Time zone, New York');
    await typeText('Search', 'berl');
    await pressControl('Berlin, Europe', 'radio');
    await pressControl('Save profile');
    expect(handler).toHaveBeenCalledWith(
      expect.objectContaining({ timezone: 'Europe/Berlin', emergencyContact: null })
    );
  });

  it('refuses an emergency contact without a phone number', async () => {
    const handler = await renderProfile();
    await typeText("Contact's name", 'Alex');
    await pressControl('Save profile');
    expect(screen.getByText(/^Enter a phone number/)).toBeOnTheScreen();
    expect(handler).not.toHaveBeenCalled();
  });

  it('asks before leaving with unsaved changes', async () => {
    await renderProfile();
    await typeText('Name', 'Sammy');
    await pressControl('Back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('leaves without asking after a save', async () => {
    await renderProfile();
    await typeText('Name', 'Sammy');
    await pressControl('Save profile');
    await pressControl('Back');
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

describe('crisis help', () => {
  it.each([
    ['signed in', true],
    ['signed out', false],
  ])('acceptance 12: opens the dialer with the crisis line offline, %s', async (_, isSignedIn) => {
    const { phone, setOnline } = await renderScreen('/', createTestPhone(), { isSignedIn });
    await setOnline(false);
    await pressControl('Crisis help');
    await pressControl('Call 988');
    expect(phone.dialer.openCall).toHaveBeenCalledWith('988');
  });

  it('shows the number when the dialer cannot open', async () => {
    const { phone } = await renderSignIn();
    phone.dialer.openCall.mockRejectedValue(new Error('No dialer'));
    await pressControl('Crisis help');
    await pressControl('Call 988');
    expect(screen.getByText(/From any phone, dial/)).toBeOnTheScreen();
    expect(screen.getByText('988')).toBeOnTheScreen();
  });

  it('offers no text button when the crisis line has no text number', async () => {
    const phone = createTestPhone();
    phone.settings = {
      ...phone.settings,
      crisisLine: { ...phone.settings.crisisLine, textNumber: null },
    };
    await renderScreen('/', phone);
    await pressControl('Crisis help');
    expect(screen.getAllByRole('button', { name: /988/ })).toHaveLength(1);
  });

  it('opens from the header of another sheet', async () => {
    await renderScreen('/settings/profile');
    await pressControl('Time zone, New York');
    fireEvent.press(
      within(screen.getByLabelText('Time zone')).getByRole('button', { name: 'Crisis help' })
    );
    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });
});
