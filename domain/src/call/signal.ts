import { z } from 'zod/v3';

import type { SignalingMessage } from './signaling-message';

const SESSION_NUMBER_LENGTH = 6;

const presenceSchema = z.object({
  type: z.literal('presence'),
  isMuted: z.boolean(),
  isVideoOn: z.boolean(),
});

/** Round 1 opens a connection, and each later round is an ICE restart. */
const roundSchema = z.object({ recipientSessionId: z.string(), round: z.number().int() });

const signalBodySchema = z.discriminatedUnion('type', [
  presenceSchema,
  z.object({ type: z.literal('leave') }),
  roundSchema.extend({ type: z.enum(['offer', 'answer']), sdp: z.string() }),
  roundSchema.extend({
    type: z.literal('candidate'),
    candidate: z.string(),
    sdpMid: z.string().nullable(),
    sdpMLineIndex: z.number().nullable(),
  }),
]);

const signalSchema = z.object({
  /** Names one join of one participant. A later join has a greater id. */
  sessionId: z.string().regex(new RegExp(`^\\d{${SESSION_NUMBER_LENGTH}}-`)),
  /** Counts from 1 within the session. */
  sequence: z.number().int(),
  body: signalBodySchema,
});

export type Signal = z.infer<typeof signalSchema>;
export type SignalBody = Signal['body'];
export type NegotiationStep = Extract<SignalBody, { round: number }>;
export type Presence = Omit<z.infer<typeof presenceSchema>, 'type'>;

function parseSignal(payload: string): Signal | null {
  try {
    return signalSchema.parse(JSON.parse(payload));
  } catch {
    return null;
  }
}

/** Returns the signals of the newest session in `messages`, in the order in which it sent them. */
export function listLatestSignals(messages: Pick<SignalingMessage, 'payload'>[]): Signal[] {
  const signals = messages.flatMap(({ payload }) => parseSignal(payload) ?? []);
  const latestSessionId = signals.reduce(
    (latest, { sessionId }) => (sessionId > latest ? sessionId : latest),
    ''
  );
  return signals
    .filter(({ sessionId }) => sessionId === latestSessionId)
    .sort((first, second) => first.sequence - second.sequence);
}

/** Counts on from the stored messages, so no clock decides. `uniqueId` breaks a tie. */
export function createSessionId(previousSessionId: string | null, uniqueId: string): string {
  const sessionNumber = Number(previousSessionId?.slice(0, SESSION_NUMBER_LENGTH) ?? 0) + 1;
  return `${String(sessionNumber).padStart(SESSION_NUMBER_LENGTH, '0')}-${uniqueId}`;
}
