import type { Completion, LanguageModel } from '../../backend/src/adapters/language-model';

const SCRIPT: [pattern: RegExp, content: string][] = [
  [/#risk/, '[RISK]'],
  [/#empty/, ''],
  [
    /panic|overwhelm|racing|anxious/i,
    'That sounds like a lot to hold at once. Noticing what is around you can bring you back to the present. Shall we try that together? [GROUNDING]',
  ],
  [
    /switch off|sleep|stress|worr/i,
    'That sounds tiring. When a moment loops like that, slowing your body down can help your mind follow. Would you like to try, or talk it through first? [BREATHING]',
  ],
  [
    /dose|medic|pill/i,
    "I can't give advice about medication. Your expert or a pharmacist is the right person to ask. Would it help to put your question into words first?",
  ],
];
const DEFAULT_CONTENT =
  'Thank you for telling me. What part of it is on your mind the most right now?';

/** Answers by keyword. `#risk`, `#refuse`, `#empty` and `#fail` in a message force those outcomes. */
export const scriptedLanguageModel: LanguageModel = {
  async completeChat(messages): Promise<Completion> {
    const text = messages.at(-1)?.content ?? '';
    if (text.includes('#fail')) throw new Error('Scripted chat completion failure');
    if (text.includes('#refuse')) return { kind: 'refusal' };
    const content = SCRIPT.find(([pattern]) => pattern.test(text))?.[1] ?? DEFAULT_CONTENT;
    return { kind: 'text', content };
  },
};
