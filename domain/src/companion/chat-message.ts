export const CHAT_MESSAGE_MAX_LENGTH = 2000;
export const REPLY_DISCLAIMER = 'AI reply · not clinical advice';

/** Replaces the model's reply after any sign of risk. */
export const CRISIS_REPLY =
  "I'm really glad you told me. What you're feeling matters, and you deserve support from a person right now. I'm an AI and can't contact anyone for you. Please call the crisis line, or reach out to someone you trust. If you're in immediate danger, call the emergency number.";

export const EXERCISES = ['breathing', 'grounding'] as const;
export type Exercise = (typeof EXERCISES)[number];

/** What a reply offers below its text. */
export type Suggestion = Exercise | 'crisis' | 'none';

export interface ChatMessage {
  id: string;
  patientId: string;
  role: 'user' | 'assistant';
  /** Base64 AES-256-GCM ciphertext under the patient's data key. */
  content: string;
  /** A `Suggestion`, padded with spaces to one length and encrypted like `content`. */
  suggestion: string;
  /** Set on every reply. */
  disclaimer: string | null;
  createdAt: number;
}

export interface DecryptedChatMessage extends Omit<ChatMessage, 'content' | 'suggestion'> {
  text: string;
  suggestion: Suggestion;
}

export async function decryptChatMessage(
  { content, suggestion, ...fields }: ChatMessage,
  decryptText: (ciphertext: string) => string | Promise<string>
): Promise<DecryptedChatMessage> {
  return {
    ...fields,
    text: await decryptText(content),
    suggestion: (await decryptText(suggestion)).trim() as Suggestion,
  };
}

/** One id per message, so that a retry cannot store a second reply. */
export function getReplyId(messageId: string): string {
  return `${messageId}_reply`;
}

/** The id of the `privateState` document that holds a `CompanionConsent`. */
export const COMPANION_CONSENT_ID = 'companion';

export interface CompanionConsent {
  id: string;
  patientId: string;
  acceptedAt: number;
  withdrawnAt: number | null;
}

export function isConsentActive(consent: CompanionConsent | null): boolean {
  return consent?.withdrawnAt === null;
}
