import {
  type DecryptedChatMessage,
  FIXED_CRISIS_REPLY,
  type Reply,
  createPrompt,
  parseModelReply,
} from '@seaglass/domain/companion';
import { AppError } from '@seaglass/domain/core';
import { detectCrisisLanguage } from '@seaglass/domain/crisis';
import { logger } from 'firebase-functions/logger';

import type { BackendContext } from '../core';

/** A message that matches the crisis rules is never sent to the model. */
export async function createReply(
  { languageModel }: BackendContext,
  history: DecryptedChatMessage[],
  text: string
): Promise<Reply> {
  if (detectCrisisLanguage(text)) return FIXED_CRISIS_REPLY;
  if (!languageModel) throw new AppError('companion_unavailable', 'LANGUAGE_MODEL_URL is not set');

  const completion = await languageModel
    .completeChat(createPrompt(history, text))
    .catch((error: Error) => {
      logger.warn(error.message);
      throw new AppError('reply_failed', 'The language model request failed');
    });
  const reply =
    completion.kind === 'refusal' ? FIXED_CRISIS_REPLY : parseModelReply(completion.content);
  if (!reply) throw new AppError('reply_failed', 'The language model returned no content');
  return reply;
}
