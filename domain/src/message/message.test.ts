import { mergeThread } from './delivery-status';
import { createMessage, messageBodySchema } from './message';
import { sortInbox, summarizeThread } from './thread';

const pendingMessage = createMessage({
  id: 'a',
  patientId: 'sam',
  senderId: 'sam',
  body: 'Hi',
  createdAt: 5,
});
const receivedMessage = { ...pendingMessage, receivedAt: 9 };
const unsentMessage = { id: 'a', message: pendingMessage, failureMessage: null };

it.each([
  [4000, true],
  [4001, false],
  [0, false],
])('judges a body of %i characters', (length, isValid) => {
  expect(messageBodySchema.safeParse('a'.repeat(length)).success).toBe(isValid);
});

describe('mergeThread', () => {
  it.each([
    ['queued while only the local write is listed', [pendingMessage], [unsentMessage], 'queued'],
    ['failed after a refusal', [], [{ ...unsentMessage, failureMessage: 'Refused' }], 'failed'],
    ['sent once acknowledged', [pendingMessage], [], 'sent'],
    [
      'read although a replay is still queued',
      [{ ...receivedMessage, readAt: 12 }],
      [unsentMessage],
      'read',
    ],
  ])('shows a message once, as %s', (_, storedMessages, unsentMessages, status) => {
    expect(mergeThread(storedMessages, unsentMessages)).toMatchObject([{ id: 'a', status }]);
  });
});

it('cuts a preview between characters, never inside an emoji', () => {
  const message = { ...receivedMessage, body: `a${'🙂'.repeat(200)}` };
  expect(summarizeThread(message, []).lastMessagePreview).toBe(`a${'🙂'.repeat(119)}`);
});

it.each([
  ['an unread message from the patient', {}, true],
  ['a read message', { readAt: 12 }, false],
  ["an expert's message", { senderId: 'ada' }, false],
])('judges the urgency of crisis language in %s', (_, overrides, isUrgent) => {
  const message = { ...receivedMessage, body: 'I want to kill myself', ...overrides };
  expect(summarizeThread(receivedMessage, [message, receivedMessage]).isUrgent).toBe(isUrgent);
});

it('sorts the inbox by urgency, then unread, then recency', () => {
  const threads = {
    none: null,
    read: { lastMessageAt: 9, unreadCount: 0 },
    olderUnread: { lastMessageAt: 2, unreadCount: 1 },
    newerUnread: { lastMessageAt: 3, unreadCount: 1 },
    urgent: { lastMessageAt: 1, unreadCount: 1, isUrgent: true },
  };
  const summaries = Object.entries(threads).map(([displayName, thread]) => ({
    displayName,
    thread,
  }));
  expect(sortInbox(summaries).map(({ displayName }) => displayName)).toEqual([
    'urgent',
    'newerUnread',
    'olderUnread',
    'read',
    'none',
  ]);
});
