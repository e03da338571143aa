import {
  type DecryptedChatMessage,
  FIXED_CRISIS_REPLY,
  REPLY_DISCLAIMER,
  getReplyId,
} from '@seaglass/domain/companion';
import { detectCrisisLanguage } from '@seaglass/domain/crisis';

import type { PendingChatMessage } from '@/stores/companion-store';

export interface ChatEntry extends Omit<DecryptedChatMessage, 'patientId'> {
  /** Set on the patient's message while it has no reply from the server. */
  pendingMessage?: PendingChatMessage;
}

/** A match gets the fixed reply on the phone, so that it shows without a network too. */
function listPendingEntries(pendingMessage: PendingChatMessage, createdAt: number): ChatEntry[] {
  const { id, text } = pendingMessage;
  const entry: ChatEntry = {
    id,
    text,
    createdAt,
    role: 'user',
    suggestion: 'none',
    disclaimer: null,
    pendingMessage,
  };
  if (!detectCrisisLanguage(text)) return [entry];
  const reply = { ...FIXED_CRISIS_REPLY, id: getReplyId(id), disclaimer: REPLY_DISCLAIMER };
  return [entry, { ...reply, role: 'assistant', createdAt }];
}

/** Oldest first. The server's reply to a pending message is left out. */
export function listChatEntries(
  messages: readonly DecryptedChatMessage[],
  pendingMessages: readonly PendingChatMessage[]
): ChatEntry[] {
  const hiddenIds = new Set(pendingMessages.flatMap(({ id }) => [id, getReplyId(id)]));
  const pendingEntries = pendingMessages.flatMap((pending) => {
    const stored = messages.find(({ id }) => id === pending.id);
    return listPendingEntries(pending, (stored ?? pending).createdAt);
  });
  // The phone's clock may be behind the server's, so a running request always sorts last.
  const getRank = ({ id }: ChatEntry): number =>
    Number(
      pendingMessages.some(
        (pending) =>
          pending.failureMessage === null && [pending.id, getReplyId(pending.id)].includes(id)
      )
    );
  return [...messages.filter(({ id }) => !hiddenIds.has(id)), ...pendingEntries].sort(
    (first, second) => getRank(first) - getRank(second) || first.createdAt - second.createdAt
  );
}
