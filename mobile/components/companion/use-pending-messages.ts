import { type DecryptedChatMessage, getReplyId } from '@seaglass/domain/companion';
import { detectCrisisLanguage } from '@seaglass/domain/crisis';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { usePatientStores } from '@/hooks/use-patient';
import { usePatientApp } from '@/hooks/use-patient-app';
import type { PendingChatMessage } from '@/stores/companion-store';

/**
 * Returns the messages that still wait for a reply. The thread hides the reply to a pending message,
 * so a reply that signals risk opens the crisis sheet before it is shown.
 */
export function usePendingMessages(
  messages: readonly DecryptedChatMessage[] | undefined
): PendingChatMessage[] {
  const { companion } = usePatientStores();
  const { crisis } = usePatientApp();
  const pendingMessages = useStore(companion.pendingMessages);

  useEffect(() => {
    for (const { id, text } of pendingMessages) {
      const reply = messages?.find((message) => message.id === getReplyId(id));
      if (!reply) continue;
      // For a match on the phone, the sheet opened when the message was sent.
      if (reply.suggestion === 'crisis' && !detectCrisisLanguage(text)) {
        crisis.openSheet({ source: 'language' });
      }
      companion.removePendingMessage(id);
    }
  }, [messages, pendingMessages, companion, crisis]);

  return pendingMessages;
}
