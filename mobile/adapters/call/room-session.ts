import {
  type Presence,
  type Signal,
  type SignalBody,
  type SignalingMessage,
  createSessionId,
  listLatestSignals,
} from '@seaglass/domain/call';

import type { JoinOptions } from './call-provider';
import { type PeerLink, type PeerLinkOptions, createPeerLink } from './peer-link';

interface RoomSessionOptions
  extends JoinOptions, Pick<PeerLinkOptions, 'platform' | 'getLocalTrack' | 'emit'> {
  roomId: string;
  getPresence(): Presence;
}

/** One join. It links to the other participant's newest session, whenever that changes. */
export interface RoomSession {
  /** Applies and announces the current local tracks and presence. */
  syncLocalMedia(): void;
  close(): void;
}

export function openRoomSession(options: RoomSessionOptions): RoomSession {
  const { roomId, userId, signaling, emit } = options;
  let sessionId: string | null = null;
  let sentCount = 0;
  let isClosed = false;
  let peer: { sessionId: string; link: PeerLink; receivedCount: number } | null = null;

  function send(body: SignalBody): void {
    if (isClosed || sessionId === null) return;
    sentCount += 1;
    const signal: Signal = { sessionId, sequence: sentCount, body };
    signaling.send(roomId, `${sessionId}-${sentCount}`, JSON.stringify(signal)).catch((error) => {
      if (!isClosed) emit({ type: 'failed', error });
    });
  }

  function sendPresence(): void {
    send({ type: 'presence', ...options.getPresence() });
  }

  function closePeer(): void {
    peer?.link.close();
    peer = null;
  }

  function receiveSignals(signals: Signal[]): void {
    const latestSignal = signals[signals.length - 1];
    if (!latestSignal) return;
    if (latestSignal.body.type === 'leave') {
      if (peer) emit({ type: 'remoteLeft' });
      closePeer();
      return;
    }
    if (peer?.sessionId !== latestSignal.sessionId) {
      closePeer();
      const link = createPeerLink({ ...options, recipientSessionId: latestSignal.sessionId, send });
      peer = { sessionId: latestSignal.sessionId, link, receivedCount: 0 };
    }
    for (const { body, sequence } of signals) {
      if (sequence <= peer.receivedCount) continue;
      peer.receivedCount = sequence;
      if (body.type === 'presence') emit({ type: 'remotePresence', presence: body });
      if ('round' in body && body.recipientSessionId === sessionId) peer.link.receiveStep(body);
    }
  }

  function receiveMessages(messages: SignalingMessage[]): void {
    if (isClosed) return;
    const [ownSignal] = listLatestSignals(messages.filter(({ senderId }) => senderId === userId));
    if (sessionId === null) {
      sessionId = createSessionId(ownSignal?.sessionId ?? null, options.joinId);
      sendPresence();
    }
    if (ownSignal && ownSignal.sessionId > sessionId) emit({ type: 'replaced' });
    else receiveSignals(listLatestSignals(messages.filter(({ senderId }) => senderId !== userId)));
  }

  const unsubscribe = signaling.subscribe(roomId, {
    onData: receiveMessages,
    onError(error) {
      // Media can flow while signaling is unavailable, and the subscription resumes by itself.
      if (error.reason !== 'unavailable') emit({ type: 'failed', error });
    },
  });

  return {
    syncLocalMedia() {
      peer?.link.syncLocalTracks();
      sendPresence();
    },
    close() {
      send({ type: 'leave' });
      isClosed = true;
      unsubscribe();
      closePeer();
    },
  };
}
