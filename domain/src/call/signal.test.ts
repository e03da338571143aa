import fc from 'fast-check';

import { createSessionId, listLatestSignals } from './signal';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 50 };

function buildMessage(sessionId, sequence) {
  return { payload: JSON.stringify({ sessionId, sequence, body: { type: 'leave' } }) };
}

describe('createSessionId', () => {
  it('ranks every join above the previous one, whatever the unique ids are', () => {
    fc.assert(
      fc.property(fc.array(fc.uuid(), { maxLength: 120, size: 'max' }), (uniqueIds) => {
        let previousId = createSessionId(null, 'z');
        for (const uniqueId of uniqueIds) {
          const sessionId = createSessionId(previousId, uniqueId);
          expect(sessionId > previousId).toBe(true);
          previousId = sessionId;
        }
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('listLatestSignals', () => {
  it('returns the newest session in sending order, whatever the stored order is', () => {
    const sequences = Array.from({ length: 12 }, (_, index) => index + 1);
    const messages = ['000001-b', '000002-a'].flatMap((sessionId) =>
      sequences.map((sequence) => buildMessage(sessionId, sequence))
    );
    fc.assert(
      fc.property(fc.shuffledSubarray(messages, { minLength: messages.length }), (shuffled) => {
        expect(listLatestSignals(shuffled)).toMatchObject(
          sequences.map((sequence) => ({ sessionId: '000002-a', sequence }))
        );
      }),
      PROPERTY_OPTIONS
    );
  });

  it.each(['not json', 'null', '{}', buildMessage('latest', 1).payload])(
    'skips the unreadable payload %s',
    (payload) => {
      expect(listLatestSignals([{ payload }, buildMessage('000001-a', 1)])).toMatchObject([
        { sessionId: '000001-a' },
      ]);
    }
  );
});
