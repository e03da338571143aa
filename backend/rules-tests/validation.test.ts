import { JOURNAL_BODY_MAX_LENGTH } from '@seaglass/domain/journal';
import { MESSAGE_MAX_LENGTH } from '@seaglass/domain/message';
import {
  MOOD_NOTE_MAX_LENGTH,
  MOOD_TAG_MAX_COUNT,
  MOOD_TAG_MAX_LENGTH,
} from '@seaglass/domain/mood';
import { doc, setDoc } from 'firebase/firestore/lite';

import { encryptText } from '../src/encryption';
import { clientDocuments, getDocumentPath } from '../test-support/client-documents';
import { createRulesEnvironment, isAllowed } from '../test-support/rules-environment';

const { clients } = createRulesEnvironment();

const dataKey = Buffer.alloc(32).toString('base64');
const contact = { name: 'Alex', phone: null };

const validChanges = [
  ['moodEntries', 'no note and no tags', { note: null, tags: [] }],
  ['moodEntries', 'the longest note', { note: 'a'.repeat(MOOD_NOTE_MAX_LENGTH) }],
  ['moodEntries', 'a note of 500 emoji', { note: '🙂'.repeat(500) }],
  [
    'moodEntries',
    'the most and longest tags',
    { tags: Array(MOOD_TAG_MAX_COUNT).fill('a'.repeat(MOOD_TAG_MAX_LENGTH)) },
  ],
  ['moodEntries', 'a leap day', { localDate: '2028-02-29' }],
  [
    'journalEntries',
    'the longest ciphertext',
    { body: encryptText(dataKey, '今'.repeat(JOURNAL_BODY_MAX_LENGTH)) },
  ],
  ['reminders', 'no refId', { kind: 'mood', refId: null }],
  ['messages', 'the longest body', { body: 'a'.repeat(MESSAGE_MAX_LENGTH) }],
  [
    'safetyPlans',
    'every list full',
    {
      warningSigns: Array(20).fill('a'.repeat(300)),
      copingActions: Array(20).fill('a'.repeat(300)),
      distractions: Array(20).fill('a'.repeat(300)),
      safetyMeasures: Array(20).fill('a'.repeat(300)),
      supportContacts: Array(5).fill({ name: 'Alex', phone: '911' }),
      professionalContacts: Array(5).fill({ name: 'Alex', phone: '911' }),
    },
  ],
];

const invalidChanges = [
  ['moodEntries', 'a score of 6', { score: 6 }],
  ['moodEntries', 'a score of 0', { score: 0 }],
  ['moodEntries', 'a fractional score', { score: 2.5 }],
  ['moodEntries', 'a 1,001-character note', { note: 'a'.repeat(MOOD_NOTE_MAX_LENGTH + 1) }],
  ['moodEntries', 'a note of 501 emoji', { note: '🙂'.repeat(501) }],
  ['moodEntries', 'too many tags', { tags: Array(MOOD_TAG_MAX_COUNT + 1).fill('a') }],
  ['moodEntries', 'a long tag', { tags: ['a', 'a'.repeat(MOOD_TAG_MAX_LENGTH + 1)] }],
  ['moodEntries', 'an empty tag', { tags: ['a', ''] }],
  ['moodEntries', 'a tag with a line break', { tags: ['a\nb'] }],
  ['moodEntries', 'a numeric tag', { tags: [1] }],
  ['moodEntries', 'a date in another format', { localDate: '12/01/2027' }],
  ['moodEntries', 'a date that does not exist', { localDate: '2027-02-30' }],
  ['moodEntries', 'a negative time', { loggedAt: -1 }],
  ['healthSamples', 'an unknown metric', { metric: 'weight' }],
  ['healthSamples', 'a date that differs from its id', { localDate: '2027-01-11' }],
  ['healthSamples', 'another sourceId', { sourceId: 'watch' }],
  ['healthSamples', 'a negative value', { value: -1 }],
  ['healthSamples', 'a value of NaN', { value: NaN }],
  ['healthSamples', 'an end before its start', { endAt: 0 }],
  ['journalEntries', 'a body in clear text', { body: 'Dear diary' }],
  ['journalEntries', 'an oversized body', { body: 'A'.repeat(20_044) }],
  ['journalEntries', 'a revision of 0', { revision: 0 }],
  ['journalEntries', '21 write ids', { writeIds: Array(21).fill('write') }],
  ['reminders', 'a time of 24:00', { time: '24:00' }],
  ['reminders', 'an unknown kind', { kind: 'water' }],
  ['reminders', 'another userId', { userId: 'otherPatient' }],
  ['messages', 'an empty body', { body: '' }],
  ['messages', 'an oversized body', { body: 'a'.repeat(MESSAGE_MAX_LENGTH + 1) }],
  ['messages', 'another senderId', { senderId: 'expert' }],
  ['messages', 'a senderName', { senderName: 'Dr. Okafor' }],
  ['messages', 'a readAt', { readAt: 1 }],
  ['messages', 'its own receivedAt', { receivedAt: 1 }],
  ['safetyPlans', 'a long item', { distractions: ['a'.repeat(301)] }],
  ['safetyPlans', 'too many contacts', { supportContacts: Array(6).fill(contact) }],
  [
    'safetyPlans',
    'an unnamed last contact',
    { supportContacts: [...Array(4).fill(contact), { ...contact, name: '' }] },
  ],
  ['signalingMessages', 'an oversized payload', { payload: 'a'.repeat(50_001) }],
  ['signalingMessages', 'another senderId', { senderId: 'expert' }],
];

function canWrite(collectionName, data) {
  return isAllowed(setDoc(doc(clients.owner, getDocumentPath(collectionName)), data));
}

async function listAcceptedKeys(collectionName, replaceField) {
  const data = clientDocuments[collectionName];
  const acceptedKeys = [];
  for (const key of Object.keys(data)) {
    const otherFields = Object.fromEntries(Object.entries(data).filter(([name]) => name !== key));
    const isAccepted = await canWrite(collectionName, { ...otherFields, ...replaceField(key) });
    if (isAccepted) acceptedKeys.push(key);
  }
  return acceptedKeys;
}

describe('validation of values', () => {
  it.each(validChanges)('%s accepts and replays %s', async (name, _, change) => {
    const data = { ...clientDocuments[name], ...change };
    expect([await canWrite(name, data), await canWrite(name, data)]).toEqual([true, true]);
  });

  it.each(invalidChanges)('%s refuses %s', async (name, _, change) => {
    expect(await canWrite(name, { ...clientDocuments[name], ...change })).toBe(false);
  });
});

describe.each(Object.keys(clientDocuments))('validation of the keys of %s', (name) => {
  it.each([{ points: 100 }, { id: 'another' }, { patientId: 'otherPatient' }])(
    'refuses %j',
    async (change) => {
      expect(await canWrite(name, { ...clientDocuments[name], ...change })).toBe(false);
    }
  );

  it('requires every key', async () => {
    expect(await listAcceptedKeys(name, () => ({}))).toEqual([]);
  });

  it('checks the type of every key', async () => {
    expect(await listAcceptedKeys(name, (key) => ({ [key]: { nested: true } }))).toEqual([]);
  });
});
