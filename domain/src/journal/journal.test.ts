import fc from 'fast-check';

import { journalInputSchema } from './journal-entry';
import { getJournalExcerpt, matchesJournalQuery } from './journal-search';
import { applyJournalWrite, createJournalWrite, isConflictCopy } from './journal-write';

const original = {
  id: 'entry',
  patientId: 'patient',
  body: 'original',
  revision: 1,
  writeIds: ['original'],
  localDate: '2027-01-12',
  createdAt: 1,
  updatedAt: 1,
};

function createWrite(base, id, body = id) {
  return createJournalWrite(base, { id, body, writtenAt: 2 });
}

/** Returns the edits that one offline phone queues, each based on the one before. */
function queueEdits(phoneName, editCount) {
  const writes = [];
  for (let index = 1; index <= editCount; index += 1) {
    const [base] = writes.reduce(applyJournalWrite, [original]);
    writes.push(createWrite(base, `${phoneName}${index}`));
  }
  return writes;
}

describe('journal input', () => {
  it.each([
    [5000, true],
    [5001, false],
    [0, false],
  ])('validates a text of %i characters as %s', (length, expected) => {
    expect(journalInputSchema.safeParse({ text: 'a'.repeat(length) }).success).toBe(expected);
  });
});

describe('journal writes', () => {
  it("keeps exactly each phone's last text for any interleaving and replay (E19)", () => {
    const step = fc.record({ phoneName: fc.constantFrom('a', 'b', 'c'), isReplayed: fc.boolean() });
    const property = fc.property(fc.array(step, { minLength: 1, maxLength: 15 }), (steps) => {
      const queues = { a: queueEdits('a', 15), b: queueEdits('b', 15), c: queueEdits('c', 15) };
      const lastWrites = {};
      let entries = [original];
      for (const { phoneName, isReplayed } of steps) {
        const write = (isReplayed && lastWrites[phoneName]) || queues[phoneName].shift();
        lastWrites[phoneName] = write;
        entries = applyJournalWrite(entries, write);
      }
      const listBodies = (items) => items.map(({ body }) => body).sort();
      expect(listBodies(entries)).toEqual(listBodies(Object.values(lastWrites)));
    });
    fc.assert(property, { seed: 19, numRuns: 200 });
  });

  it('marks only the later of two conflicting texts as a copy', () => {
    const writes = [createWrite(original, 'a'), createWrite(original, 'b')];
    const entries = writes.reduce(applyJournalWrite, [original]);
    expect(entries.filter(isConflictCopy)).toMatchObject([{ body: 'b' }]);
  });

  it("deletes the phone's own copy, not the other phone's text", () => {
    const edit = createWrite(original, 'b');
    const deletion = createWrite(applyJournalWrite([original], edit)[0], 'deletion', null);
    const writes = [createWrite(original, 'a'), edit, deletion];
    expect(writes.reduce(applyJournalWrite, [original])).toMatchObject([{ body: 'a' }]);
  });

  it('keeps at most 20 write ids', () => {
    const [entry] = queueEdits('a', 25).reduce(applyJournalWrite, [original]);
    expect(entry.writeIds).toHaveLength(20);
  });
});

describe('journal search', () => {
  it.each([
    ['CAFE', true],
    ["can't walk", true],
    ['(今天', true],
    ['walk home', false],
    ['.*', false],
  ])('matches %s as %s', (query, expected) => {
    expect(matchesJournalQuery('A walk to the café (今天). I can’t stay.', query)).toBe(expected);
  });

  it('starts an excerpt shortly before the match', () => {
    const text = `${'word '.repeat(100)}harbour at last`;
    expect(getJournalExcerpt(text, 'Harbour')).toBe(`…${'word '.repeat(6)}harbour at last`);
  });

  it('does not split an emoji at the end of an excerpt', () => {
    expect(getJournalExcerpt(`a${'🙂'.repeat(300)}`, '')).toBe(`a${'🙂'.repeat(239)}…`);
  });
});
