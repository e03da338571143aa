import type { PromptMessage } from '@seaglass/domain/companion';

/** `refusal` covers the model's own refusal and the provider's content filter. */
export type Completion = { kind: 'text'; content: string } | { kind: 'refusal' };

export interface LanguageModel {
  /** Rejects on a failure or a timeout, with an error that holds no chat text. */
  completeChat(messages: PromptMessage[]): Promise<Completion>;
}
