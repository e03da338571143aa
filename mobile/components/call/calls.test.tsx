import {
  applyAction,
  endAppointmentContract,
  joinAppointmentContract,
} from '@seaglass/domain/appointment';
import {
  AppError,
  CLINIC_CONFIG_PATH,
  HOUR_MS,
  getAppointmentPath,
  getSignalingMessagesPath,
} from '@seaglass/domain/core';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { connections, mediaDevices, tracks } from 'react-native-webrtc';

import { createPhoneCallProvider } from '@/adapters/call/phone-call-provider';
import { pressControl, setAppState } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

import { buildAppointment } from '../../../dev/builders/appointments';

jest.mock('react-native-webrtc', () =>
  jest.requireActual('@/test-support/stub-webrtc').createStubWebRtc()
);
jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));

const MESSAGES_PATH = getSignalingMessagesPath('a1');
const ADMISSION = {
  roomId: 'a1',
  iceServers: [{ urls: ['turn:turn.example'], username: 'user', credential: 'credential' }],
};
const SERVICE_COUNT = Platform.OS === 'android' ? 1 : 0;
let phone, appointment, endAppointment, app;

beforeEach(() => {
  jest.clearAllMocks();
  tracks.length = 0;
  connections.length = 0;
  phone = { ...createTestPhone(), createCallProvider: createPhoneCallProvider };
  phone.server.handleCall(joinAppointmentContract, () => ADMISSION);
  endAppointment = phone.server.handleCall(endAppointmentContract, () => ({ isEnded: true }));
  storeAppointment(phone.clock.getCurrentTime());
});

function storeAppointment(startAt) {
  appointment = buildAppointment({ id: 'a1', patient: phone.user, expert: phone.expert, startAt });
  phone.server.setData(getAppointmentPath('a1'), appointment);
}

async function cancelAppointment() {
  const cancelled = applyAction(
    appointment,
    { type: 'cancel', actor: 'expert' },
    appointment.startAt
  );
  await act(async () => phone.server.setData(getAppointmentPath('a1'), cancelled));
}

async function receiveSignal(body, senderId = phone.expert.id, sessionId = '000001-expert') {
  const sequence = phone.server.listData(MESSAGES_PATH).length + 1;
  const payload = JSON.stringify({ sessionId, sequence, body });
  await act(async () =>
    phone.server.setData(`${MESSAGES_PATH}/${sequence}`, { senderId, payload })
  );
}

const listSentSignals = () =>
  phone.server
    .listData(MESSAGES_PATH)
    .filter(({ senderId }) => senderId === phone.patientId)
    .map(({ payload }) => JSON.parse(payload));
const getSentPresence = () =>
  listSentSignals().findLast(({ body }) => body.type === 'presence').body;
const listLiveKinds = () =>
  tracks.filter(({ readyState }) => readyState === 'live').map(({ kind }) => kind);
const setConnectionState = (state) => act(async () => connections[0].setConnectionState(state));
const goBack = async () => act(async () => router.back());

async function openLobby() {
  app = await renderScreen('/appointments/a1', phone);
  await pressControl('Join');
}

async function joinCall(buttonName = 'Join call') {
  await openLobby();
  await screen.findByText('Microphone ready');
  await pressControl(buttonName);
}

async function connectCall() {
  await joinCall();
  await receiveSignal({ type: 'presence', isMuted: false, isVideoOn: true });
  const recipientSessionId = listSentSignals()[0].sessionId;
  await receiveSignal({ type: 'offer', sdp: 'offer', round: 1, recipientSessionId });
  await act(async () => {
    connections[0].dispatchEvent('track', connections[0].getTransceivers()[1].receiver);
  });
  await setConnectionState('connected');
}

async function hangUp(choice) {
  await pressControl('Hang up');
  await pressControl(choice);
}

describe('before joining', () => {
  it('opens no device for a visit that is an hour away', async () => {
    storeAppointment(phone.clock.getCurrentTime() + HOUR_MS);
    await renderScreen('/call/a1', phone);
    expect(await screen.findByText("You're a little early")).toBeVisible();
    expect(tracks).toEqual([]);
  });

  it('leads to Settings and blocks joining when the microphone is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    mediaDevices.getUserMedia.mockRejectedValueOnce({ name: 'SecurityError' });
    await openLobby();
    await pressControl('Open Settings');
    expect(openSettings).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Join call' })).toBeDisabled();
  });

  it('releases the camera for an audio-only call', async () => {
    await joinCall('Join with audio only');
    expect(listLiveKinds()).toEqual(['audio']);
  });

  it('releases both devices when the visit is cancelled', async () => {
    await openLobby();
    await cancelAppointment();
    expect(screen.getByText('This call is closed')).toBeVisible();
    expect(listLiveKinds()).toEqual([]);
  });

  it('shows a banner when joining fails, and joins on the next try', async () => {
    phone.server
      .handleCall(joinAppointmentContract, () => ADMISSION)
      .mockRejectedValueOnce(new AppError('unavailable', 'Refused by the test'));
    await joinCall();
    expect(screen.getByText("We couldn't join the call")).toBeVisible();
    await pressControl('Join call');
    expect(screen.getByText('Waiting for Dr. Okafor')).toBeVisible();
  });
});

describe('in the call', () => {
  it('connects through the issued TURN server', async () => {
    await connectCall();
    expect(connections[0].configuration.iceServers).toEqual(ADMISSION.iceServers);
  });

  it("replaces the video with an avatar while the expert's camera is off", async () => {
    await connectCall();
    expect(screen.getByLabelText('Video of Dr. Okafor')).toBeVisible();
    await receiveSignal({ type: 'presence', isMuted: false, isVideoOn: false });
    expect(screen.queryByLabelText('Video of Dr. Okafor')).toBeNull();
  });

  it('flips to the rear camera', async () => {
    await joinCall();
    await pressControl('Flip');
    const video = expect.objectContaining({ facingMode: 'environment' });
    expect(mediaDevices.getUserMedia).toHaveBeenLastCalledWith({ video });
  });

  it('switches the speaker off', async () => {
    await joinCall();
    await pressControl('Speaker', 'switch');
    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(false);
  });

  it('E23: shows a banner during a drop and does not end the appointment', async () => {
    await connectCall();
    await setConnectionState('disconnected');
    expect(screen.getByText('Reconnecting…')).toBeVisible();
    await setConnectionState('connected');
    expect(screen.queryByText('Reconnecting…')).toBeNull();
    expect(endAppointment).not.toHaveBeenCalled();
  });

  it('does not offer to end the visit before the expert has connected', async () => {
    await joinCall();
    await pressControl('Hang up');
    expect(screen.queryByRole('button', { name: 'End visit' })).toBeNull();
  });

  it('keeps the appointment open after Leave for now', async () => {
    await connectCall();
    await hangUp('Leave for now');
    expect(screen.getByRole('button', { name: 'Rejoin' })).toBeVisible();
    expect(endAppointment).not.toHaveBeenCalled();
  });

  it('offers a retry when ending the visit fails', async () => {
    await connectCall();
    endAppointment.mockRejectedValueOnce(new AppError('unavailable', 'Refused by the test'));
    await hangUp('End visit');
    await pressControl('Retry');
    expect(endAppointment).toHaveBeenCalledTimes(2);
  });

  it('leads back to the call from a screen that covers it', async () => {
    await connectCall();
    await act(async () => router.navigate('/safety-plan'));
    await pressControl('Microphone on · Return to call');
    expect(screen.getByRole('button', { name: 'Hang up' })).toBeVisible();
  });

  it('asks before Back leaves the call, and then goes back', async () => {
    await connectCall();
    await goBack();
    expect(listLiveKinds()).toContain('audio');
    await pressControl('Leave for now');
    expect(await screen.findByText('Your visit')).toBeVisible();
  });
});

describe('acceptance 8: audio continues', () => {
  it('starts the audio session on Join, with a microphone service on Android', async () => {
    await openLobby();
    expect(InCallManager.start).not.toHaveBeenCalled();
    await pressControl('Join call');
    expect(InCallManager.start).toHaveBeenCalledTimes(1);
    const serviceTypes = BackgroundService.start.mock.calls.flatMap(
      ([, options]) => options.foregroundServiceType
    );
    expect(serviceTypes).toEqual(Array(SERVICE_COUNT).fill('microphone'));
  });

  it.each([
    ['the app goes to the background', () => setAppState('background')],
    ['Crisis help opens', () => pressControl('Crisis help')],
    ['the safety plan opens', () => act(async () => router.navigate('/safety-plan'))],
  ])('keeps sending a live audio track when %s', async (_, performStep) => {
    await connectCall();
    await performStep();
    const { track } = connections[0].getTransceivers()[0].sender;
    expect(track).toMatchObject({ kind: 'audio', enabled: true, readyState: 'live' });
    expect(connections[0].connectionState).toBe('connected');
    expect(InCallManager.stop).not.toHaveBeenCalled();
  });

  it('announces no video in the background, and video again on return', async () => {
    await connectCall();
    await setAppState('background');
    expect(getSentPresence().isVideoOn).toBe(false);
    await setAppState('active');
    expect(getSentPresence().isVideoOn).toBe(true);
  });

  it('keeps the camera paused until the app is unlocked', async () => {
    await connectCall();
    await act(() => app.getStores().appLock.saveSettings({ isEnabled: true, timeoutMs: 0 }));
    phone.biometrics.authenticate.mockResolvedValueOnce('failed');
    await setAppState('background');
    await setAppState('active');
    expect(getSentPresence().isVideoOn).toBe(false);
    await pressControl('Unlock');
    expect(getSentPresence().isVideoOn).toBe(true);
  });

  it('asks for a renewed consent only after the call', async () => {
    await connectCall();
    await act(async () => phone.server.setData(CLINIC_CONFIG_PATH, { consentVersion: '2' }));
    expect(listLiveKinds()).toContain('audio');
    await goBack();
    await pressControl('Leave for now');
    expect(await screen.findByText('An update')).toBeOnTheScreen();
  });

  it.each([
    ['End visit', () => hangUp('End visit')],
    ['Leave for now', () => hangUp('Leave for now')],
    ['Back', () => goBack().then(() => pressControl('Leave for now'))],
    ['a cancellation', cancelAppointment],
    ['a join elsewhere', () => receiveSignal({ type: 'leave' }, phone.patientId, '000002-other')],
    ['an expired session', () => act(() => app.getStores().session.signOut('expired'))],
    ['an unmount', () => screen.unmount()],
  ])('stops the audio session, the service and both devices after %s', async (_, performExit) => {
    await connectCall();
    await performExit();
    expect(InCallManager.stop).toHaveBeenCalledTimes(1);
    expect(BackgroundService.stop).toHaveBeenCalledTimes(SERVICE_COUNT);
    expect(listLiveKinds()).toEqual([]);
  });

  it('stops the audio session and the service after a failed join', async () => {
    phone.server.handleCall(joinAppointmentContract).mockRejectedValue(new Error('Test failure'));
    await joinCall();
    expect(InCallManager.stop).toHaveBeenCalledTimes(1);
    expect(BackgroundService.stop).toHaveBeenCalledTimes(SERVICE_COUNT);
  });
});
