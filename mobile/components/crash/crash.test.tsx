import { COMPANION_CONSENT_ID, getCompanionStatusContract } from '@seaglass/domain/companion';
import { getPatientDocumentPath, getPatientPath } from '@seaglass/domain/core';
import { close, flush, getClient } from '@sentry/react-native';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createSentryCrashReporter } from '@/adapters/sentry-crash-reporter';
import { pressControl, typeText } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

const MARKER = 'PrivateMarker7';
let phone;

/** Makes the next render of any screen that shows a time throw `error`. */
async function forceRenderError(error) {
  phone.device.uses24HourClock.mockImplementation(() => {
    throw error;
  });
  const path = getPatientPath(phone.patientId);
  await act(async () =>
    phone.server.setData(path, { ...phone.server.getData(path), pronouns: 'they' })
  );
  await screen.findByText('Something went wrong');
}

beforeEach(() => {
  phone = createTestPhone();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

describe('the error screen', () => {
  beforeEach(async () => {
    await renderScreen('/', phone);
    await forceRenderError(new Error(MARKER));
  });

  it('keeps Crisis help', async () => {
    await pressControl('Crisis help');
    await pressControl('Call 988');
    expect(phone.dialer.openCall).toHaveBeenCalledWith('988');
  });

  it('returns to the app on Try again', async () => {
    phone.device.uses24HourClock.mockImplementation(() => true);
    await pressControl('Try again');
    expect(await screen.findByText(/How are you feeling/)).toBeOnTheScreen();
  });
});

describe('Sentry', () => {
  it('is not initialized without a DSN', () => {
    createSentryCrashReporter(null).start();
    expect(getClient()).toBeUndefined();
  });

  it('receives no text typed in the journal or the chat, also when the error quotes it', async () => {
    const fetchMock = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue({ status: 200, headers: new Map() });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    phone.crashReporter = createSentryCrashReporter('http://key@127.0.0.1/1');
    phone.crashReporter.start();
    phone.server.handleCall(getCompanionStatusContract, () => ({ isModelConfigured: true }));
    const consentPath = getPatientDocumentPath(
      phone.patientId,
      'privateState',
      COMPANION_CONSENT_ID
    );
    phone.server.setData(consentPath, { acceptedAt: 1, withdrawnAt: null });

    await renderScreen('/companion', phone);
    await typeText('Message to the companion', MARKER);
    await act(async () => router.push('/journal/write'));
    await typeText('Your entry', MARKER);
    console.warn(MARKER);
    const message = `${MARKER}\n    at ${MARKER} (${MARKER}.js:1:2)\n    at ${MARKER} (main.jsbundle:1:4242)`;
    await forceRenderError(
      Object.assign(new TypeError(message, { cause: new Error(MARKER) }), { text: MARKER })
    );
    await act(() => flush());
    await close();

    const envelopes = fetchMock.mock.calls.map(([, { body }]) => String(body)).join();
    expect(envelopes).toContain('"type":"TypeError"');
    expect(envelopes).toMatch(/"colno":424[23]/);
    expect(envelopes).not.toContain(MARKER);
    expect(envelopes).not.toContain(phone.patientId);
  });
});
