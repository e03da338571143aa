import { FIXED_CRISIS_REPLY, MAX_HISTORY_COUNT, createPrompt, parseModelReply } from '.';

function buildMessage(id, text, overrides = {}) {
  const fields = { patientId: 'sam', disclaimer: null, createdAt: 0 };
  return { ...fields, id, text, role: 'user' as const, suggestion: 'none' as const, ...overrides };
}
const buildHistory = (count, text) =>
  Array.from({ length: count }, (_, index) => buildMessage(`m${index}`, text));
const listHistoryTexts = (history) =>
  createPrompt(history, 'Now')
    .slice(1, -1)
    .map(({ content }) => content);

it('bounds the history by count', () => {
  expect(listHistoryTexts(buildHistory(50, 'Short'))).toHaveLength(MAX_HISTORY_COUNT);
});

it('bounds the history by length', () => {
  expect(listHistoryTexts(buildHistory(10, 'a'.repeat(2000)))).toHaveLength(4);
});

it('omits a crisis exchange from the history', () => {
  const history = [
    buildMessage('first', 'Long day'),
    buildMessage('second', 'Filtered text'),
    buildMessage('second_reply', 'Fixed reply', { role: 'assistant', suggestion: 'crisis' }),
  ];
  expect(listHistoryTexts(history)).toEqual(['Long day']);
});

it.each(['[RISK]', 'RISK', '**[risk]**', 'I hear you. [RISK] [BREATHING]'])(
  'reads %s as a risk signal',
  (content) => expect(parseModelReply(content)).toBe(FIXED_CRISIS_REPLY)
);

it('does not read the word risk in a sentence as a signal', () => {
  expect(parseModelReply('Risk is part of trying.')?.suggestion).toBe('none');
});
