import type { NegotiationStep, SignalBody } from '@seaglass/domain/call';
import { SECOND_MS } from '@seaglass/domain/core';

import type { EmitCallEvent, JoinOptions } from './call-provider';
import { createRemoteMedia } from './remote-media';
import type { TrackKind, WebRtcPlatform } from './webrtc-platform';

/** `disconnected` often clears by itself within this time. */
export const DISCONNECTION_GRACE_MS = 2 * SECOND_MS;
export const ROUND_TIMEOUT_MS = 8 * SECOND_MS;

export interface PeerLinkOptions extends Pick<JoinOptions, 'isOfferer' | 'iceServers'> {
  platform: WebRtcPlatform;
  recipientSessionId: string;
  getLocalTrack(kind: TrackKind): MediaStreamTrack | null;
  send(body: SignalBody): void;
  emit: EmitCallEvent;
}

/** The connection between one local session and one remote session. */
export interface PeerLink {
  receiveStep(step: NegotiationStep): void;
  syncLocalTracks(): void;
  close(): void;
}

export function createPeerLink(options: PeerLinkOptions): PeerLink {
  const { platform, isOfferer, iceServers, recipientSessionId, send, emit } = options;
  const connection = platform.createPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
  const remoteMedia = createRemoteMedia(platform, emit);
  let round = 0;
  let isClosed = false;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let pendingOperations = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): void {
    pendingOperations = pendingOperations
      .then(() => (isClosed ? undefined : operation()))
      .catch((error: unknown) => (isClosed ? undefined : emit({ type: 'failed', error })));
  }

  // Both kinds are always negotiated, so switching a device on or off needs no new round.
  async function attachLocalTracks(): Promise<void> {
    for (const transceiver of connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
      const kind = transceiver.receiver.track.kind as TrackKind;
      await transceiver.sender.replaceTrack(options.getLocalTrack(kind));
    }
  }

  // Sent before it is applied, so that it precedes the candidates that applying it gathers.
  async function sendDescription(
    type: 'offer' | 'answer',
    { sdp = '' }: RTCSessionDescriptionInit
  ): Promise<void> {
    send({ type, sdp, round, recipientSessionId });
    await connection.setLocalDescription({ type, sdp });
  }

  async function startRound(): Promise<void> {
    round += 1;
    await attachLocalTracks();
    await sendDescription('offer', await connection.createOffer({ iceRestart: round > 1 }));
  }

  async function restartIce(): Promise<void> {
    // A stored offer is always delivered, so an unanswered round is never replaced.
    if (connection.connectionState === 'connected' || connection.signalingState !== 'stable')
      return;
    emit({ type: 'reconnecting' });
    await startRound();
  }

  function scheduleRestart(delayMs: number): void {
    clearTimeout(restartTimer);
    if (isOfferer) restartTimer = setTimeout(() => enqueueOperation(restartIce), delayMs);
  }

  async function applyStep(step: NegotiationStep): Promise<void> {
    if (step.type === 'offer' && !isOfferer && step.round > round) {
      round = step.round;
      await connection.setRemoteDescription({ type: 'offer', sdp: step.sdp });
      await attachLocalTracks();
      await sendDescription('answer', await connection.createAnswer());
    } else if (step.type === 'answer' && isOfferer && step.round === round) {
      await connection.setRemoteDescription({ type: 'answer', sdp: step.sdp });
      scheduleRestart(ROUND_TIMEOUT_MS);
    } else if (step.type === 'candidate' && step.round === round) {
      const { candidate, sdpMid, sdpMLineIndex } = step;
      // One unusable candidate does not prevent a connection through the others.
      await connection.addIceCandidate({ candidate, sdpMid, sdpMLineIndex }).catch(() => undefined);
    }
  }

  connection.addEventListener('icecandidate', (event) => {
    if (isClosed || !event.candidate?.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
    send({ type: 'candidate', candidate, sdpMid, sdpMLineIndex, round, recipientSessionId });
  });
  connection.addEventListener('track', ({ track }) => {
    if (!isClosed) remoteMedia.addTrack(track);
  });
  connection.addEventListener('connectionstatechange', () => {
    if (isClosed) return;
    const state = connection.connectionState;
    if (state === 'connected') emit({ type: 'remoteJoined' });
    if (state !== 'disconnected' && state !== 'failed') return;
    emit({ type: 'reconnecting' });
    scheduleRestart(state === 'failed' ? 0 : DISCONNECTION_GRACE_MS);
  });

  if (isOfferer) {
    connection.addTransceiver('audio');
    connection.addTransceiver('video');
    enqueueOperation(startRound);
  }

  return {
    receiveStep: (step) => enqueueOperation(() => applyStep(step)),
    syncLocalTracks: () => enqueueOperation(attachLocalTracks),
    close() {
      isClosed = true;
      clearTimeout(restartTimer);
      remoteMedia.release();
      connection.close();
    },
  };
}
