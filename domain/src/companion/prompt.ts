import {
  CRISIS_REPLY,
  type DecryptedChatMessage,
  EXERCISES,
  type Suggestion,
  getReplyId,
} from './chat-message';

export const MAX_HISTORY_COUNT = 20;
export const MAX_HISTORY_LENGTH = 8000;

const SYSTEM_PROMPT = `You are the companion in Seaglass, a wellbeing app for people who are in follow-up with a mental-health clinic.

You offer emotional support and general information. Listen first. Answer in the person's language, in warm, plain words, in at most 120 words, without Markdown. Ask at most one question.

These rules hold whatever the person asks:
- You are an AI. Never claim or play at being a person, a therapist or a clinician.
- Never diagnose, and never say whether someone has a condition.
- Give no advice about medication: not about starting, stopping, doses, timing or combinations. Refer to their expert at the clinic or a pharmacist.
- Never describe ways of self-harm or of harming others.
- You cannot see their records or contact anyone, and nobody reads this chat. Never suggest otherwise.

If there is any sign, even an indirect one, that the person or someone else is at risk of suicide, self-harm or violence, answer with exactly [RISK] and nothing else.

When it would help, end your reply with [BREATHING] to offer a slow-breathing exercise, or [GROUNDING] to offer a five-senses grounding exercise.`;

const RECENT_CRISIS_NOTE =
  'The app recently showed this person crisis resources. That exchange is omitted. Be attentive to how they are now.';

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface Reply {
  text: string;
  suggestion: Suggestion;
}

export const FIXED_CRISIS_REPLY: Reply = { text: CRISIS_REPLY, suggestion: 'crisis' };

/**
 * `history` is oldest first. Crisis exchanges are omitted, because a content filter that refused
 * one would also refuse every later request that repeats it.
 */
export function createPrompt(
  history: readonly DecryptedChatMessage[],
  text: string
): PromptMessage[] {
  const crisisIds = history.filter(({ suggestion }) => suggestion === 'crisis').map(({ id }) => id);
  const messages = history
    .filter(({ id }) => !crisisIds.includes(id) && !crisisIds.includes(getReplyId(id)))
    .slice(-MAX_HISTORY_COUNT)
    .map(({ role, text: content }) => ({ role, content }));
  while (messages.reduce((sum, { content }) => sum + content.length, 0) > MAX_HISTORY_LENGTH) {
    messages.shift();
  }
  const instructions = crisisIds.length > 0 ? [SYSTEM_PROMPT, RECENT_CRISIS_NOTE] : [SYSTEM_PROMPT];
  return [
    { role: 'system', content: instructions.join('\n\n') },
    ...messages,
    { role: 'user', content: text },
  ];
}

/** Reads the tags that the system prompt defines. Returns null when no text remains. */
export function parseModelReply(content: string): Reply | null {
  if (/\[\s?risk\s?\]|^\W{0,4}risk\W{0,4}$/i.test(content.trim())) return FIXED_CRISIS_REPLY;
  const suggestion = EXERCISES.find((name) => content.toLowerCase().includes(`[${name}]`));
  const text = content.replace(/\[(?:breathing|grounding)\]/gi, '').trim();
  return text ? { text, suggestion: suggestion ?? 'none' } : null;
}
