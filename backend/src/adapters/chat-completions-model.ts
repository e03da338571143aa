import { SECOND_MS } from '@seaglass/domain/core';
import type { APIError } from 'openai';

import type { BackendSettings } from '../core/settings';
import type { LanguageModel } from './language-model';

/** Below the 60 seconds after which a callable is terminated. */
const TIMEOUT_MS = 40 * SECOND_MS;
const MAX_REPLY_TOKENS = 1000;
const CONTENT_FILTER_PATTERN = /filter|policy|safety|moderat|flagged|self.?harm|guardrail/i;

/** Providers name a filtered prompt differently, in the code or in the message. */
function isContentFilterError({ status, error }: APIError): boolean {
  return (
    (status === 400 || status === 403) && CONTENT_FILTER_PATTERN.test(JSON.stringify(error ?? ''))
  );
}

/** Returns null when the clinic has configured no model. */
export function createChatCompletionsModel(
  settings: BackendSettings,
  timeoutMs: number = TIMEOUT_MS
): LanguageModel | null {
  const {
    LANGUAGE_MODEL_URL: baseURL,
    LANGUAGE_MODEL_NAME: model,
    LANGUAGE_MODEL_KEY: apiKey,
  } = settings;
  if (!baseURL || !model || !apiKey) return null;

  return {
    async completeChat(messages) {
      const { OpenAI } = await import('openai');
      // The client's own retries wait out Retry-After without regard to the signal.
      const client = new OpenAI({ baseURL, apiKey, maxRetries: 0, logLevel: 'off' });
      try {
        const { choices } = await client.chat.completions.create(
          { model, messages, max_completion_tokens: MAX_REPLY_TOKENS },
          { signal: AbortSignal.timeout(timeoutMs) }
        );
        const [choice] = choices;
        return choice?.finish_reason === 'content_filter' || choice?.message.refusal
          ? { kind: 'refusal' }
          : { kind: 'text', content: choice?.message.content ?? '' };
      } catch (error) {
        const apiError = error instanceof OpenAI.APIError ? error : null;
        if (apiError && isContentFilterError(apiError)) return { kind: 'refusal' };
        // The provider's message can quote the prompt, so it is not passed on.
        throw new Error(`Chat completion failed with status ${apiError?.status ?? 'none'}`);
      }
    },
  };
}
