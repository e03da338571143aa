import { AppError } from '@seaglass/domain/core';

import { createStubWebRtc } from '@/test-support/stub-webrtc';

import { createMemorySignaling } from '../../../dev/fakes/memory-signaling';
import { DISCONNECTION_GRACE_MS, ROUND_TIMEOUT_MS } from './peer-link';
import { createWebRtcCallProvider } from './webrtc-call-provider';

let room;

beforeEach(() => {
  jest.useFakeTimers();
  room = createMemorySignaling();
});

afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

function createParticipant() {
  const webRtc = createStubWebRtc();
  const events = [];
  const platform = {
    createPeerConnection: webRtc.RTCPeerConnection,
    getUserMedia: webRtc.mediaDevices.getUserMedia,
    releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
    playRemoteAudio: jest.fn(),
    stopAudioSession: jest.fn(),
  };
  const provider = createWebRtcCallProvider(platform, (event) => events.push(event));
  return { ...webRtc, provider, events };
}

async function joinRoom(userId, signaling = room.createChannel(userId)) {
  const participant = createParticipant();
  await participant.provider.openMicrophone();
  const isOfferer = userId === 'expert';
  participant.provider.join('room', { userId, joinId: 'id', isOfferer, iceServers: [], signaling });
  await advanceTime();
  return participant;
}

async function connectCall() {
  const expert = await joinRoom('expert');
  const patient = await joinRoom('patient');
  [expert, patient].forEach(({ connections }) => connections[0].setConnectionState('connected'));
  await advanceTime(ROUND_TIMEOUT_MS);
  return { expert, patient };
}

function listDescriptions() {
  return room.messages.flatMap(({ senderId, payload }) => {
    const { type, round, sdp } = JSON.parse(payload).body;
    return sdp ? `${senderId} ${type} ${round}` : [];
  });
}

const FIRST_ROUND = ['expert offer 1', 'patient answer 1'];

describe('negotiation', () => {
  it.each([
    ['expert', 'patient'],
    ['patient', 'expert'],
  ])('takes one round when the %s joins first', async (firstUserId, secondUserId) => {
    await joinRoom(firstUserId);
    await joinRoom(secondUserId);
    expect(listDescriptions()).toEqual(FIRST_ROUND);
  });

  it('applies each candidate once', async () => {
    const { expert, patient } = await connectCall();
    expect(expert.connections[0].addIceCandidate).toHaveBeenCalledTimes(1);
    expect(patient.connections[0].addIceCandidate).toHaveBeenCalledTimes(1);
  });

  it('E23: restarts ICE in a new round when the connection stays down', async () => {
    const { expert } = await connectCall();
    expert.connections[0].setConnectionState('disconnected');
    await advanceTime(DISCONNECTION_GRACE_MS);
    expect(listDescriptions()).toEqual([...FIRST_ROUND, 'expert offer 2', 'patient answer 2']);
    expect(expert.connections[0].createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
  });

  it('starts no round when the connection recovers by itself', async () => {
    const { expert } = await connectCall();
    expert.connections[0].setConnectionState('disconnected');
    expert.connections[0].setConnectionState('connected');
    await advanceTime(ROUND_TIMEOUT_MS);
    expect(listDescriptions()).toEqual(FIRST_ROUND);
  });

  it('starts another round when an answered round does not connect', async () => {
    await joinRoom('expert');
    await joinRoom('patient');
    await advanceTime(ROUND_TIMEOUT_MS);
    expect(listDescriptions()).toContain('expert offer 2');
  });

  it('does not repeat an unanswered offer', async () => {
    await joinRoom('patient', { ...room.createChannel('patient'), subscribe: subscribeOnce });
    const expert = await joinRoom('expert');
    expert.connections[0].setConnectionState('failed');
    await advanceTime(5 * ROUND_TIMEOUT_MS);
    expect(listDescriptions()).toEqual(['expert offer 1']);
  });

  it('switches the camera on without a new round', async () => {
    const { patient } = await connectCall();
    await patient.provider.setCamera('user');
    await advanceTime();
    expect(patient.connections[0].getTransceivers()[1].sender.track.kind).toBe('video');
    expect(listDescriptions()).toEqual(FIRST_ROUND);
  });
});

function subscribeOnce(roomId, observer) {
  observer.onData([]);
  return () => {};
}

describe('sessions', () => {
  it('answers only the offer for the new session after a rejoin', async () => {
    await connectCall();
    const rejoined = await joinRoom('patient');
    expect(rejoined.connections[0].createAnswer).toHaveBeenCalledTimes(1);
  });

  it('replaces the connection when the other side rejoins', async () => {
    const { expert } = await connectCall();
    await joinRoom('patient');
    expect(expert.connections.map(({ connectionState }) => connectionState)).toEqual([
      'closed',
      'new',
    ]);
  });

  it('tells the earlier device that a later one took over', async () => {
    const { patient } = await connectCall();
    await joinRoom('patient');
    expect(patient.events).toContainEqual({ type: 'replaced' });
  });

  it('ignores the leave of a session that was replaced', async () => {
    const { expert, patient } = await connectCall();
    await joinRoom('patient');
    patient.provider.leave();
    await advanceTime();
    expect(expert.events).not.toContainEqual({ type: 'remoteLeft' });
  });

  it('reports that the other side left', async () => {
    const { expert, patient } = await connectCall();
    patient.provider.leave();
    await advanceTime();
    expect(expert.events).toContainEqual({ type: 'remoteLeft' });
  });

  it('reports a refused message as a failure', async () => {
    const error = new AppError('permission_denied', 'Refused by the test');
    const signaling = { ...room.createChannel('patient'), send: () => Promise.reject(error) };
    expect((await joinRoom('patient', signaling)).events).toEqual([{ type: 'failed', error }]);
  });
});

describe('devices', () => {
  it('acceptance 8: mutes by disabling the track, which stays attached', async () => {
    const { patient } = await connectCall();
    patient.provider.mute(true);
    await advanceTime();
    const { track } = patient.connections[0].getTransceivers()[0].sender;
    expect(track).toMatchObject({ kind: 'audio', enabled: false, readyState: 'live' });
  });

  it('keeps a reopened microphone muted', async () => {
    const { provider, tracks } = createParticipant();
    provider.mute(true);
    await provider.openMicrophone();
    expect(tracks[0].enabled).toBe(false);
  });

  it('releases a device that opens after the user has left', async () => {
    const { provider, tracks } = createParticipant();
    const request = provider.setCamera('user');
    provider.leave();
    await request;
    expect(tracks[0].readyState).toBe('ended');
  });

  it.each([
    ['NotAllowedError', 'denied'],
    ['SecurityError', 'denied'],
    ['NotFoundError', 'unavailable'],
  ])('reports %s as %s', async (name, expected) => {
    const { provider, mediaDevices } = createParticipant();
    mediaDevices.getUserMedia.mockRejectedValue({ name });
    expect(await provider.openMicrophone()).toBe(expected);
  });
});
