import fc from 'fast-check';

import { clientDocuments } from '../../../../backend/test-support/client-documents';
import { buildPatient, buildUser } from '../../../../dev/builders/accounts';
import { renderReport } from './render-report';

const emptyRecords = {
  moodEntries: [],
  questionnaireResponses: [],
  medications: [],
  doseLogs: [],
  healthSamples: [],
  appointments: [],
  safetyPlans: [],
};

function renderRecords(records, displayName = 'Sam Rivera', startDate = '2027-01-01') {
  return renderReport({
    patient: buildPatient(buildUser('patient', { displayName }), null),
    clinicName: 'Harbor Lane Clinic',
    period: { startDate, endDate: '2027-01-12' },
    records: { ...emptyRecords, ...records },
    createdAt: Date.parse('2027-01-14'),
    uses24HourClock: true,
  });
}

/** Puts `text` into the 8 kinds of field that a user writes. */
function renderInEveryField(text) {
  const records = {
    moodEntries: [{ ...clientDocuments.moodEntries, note: text, tags: [text] }],
    doseLogs: [{ name: text, dose: '5 mg', localDate: '2027-01-12', status: 'taken' }],
    appointments: [{ startAt: 0, expertName: text, status: 'confirmed', history: [] }],
    safetyPlans: [{ ...clientDocuments.safetyPlans, warningSigns: [text] }],
    journalEntries: [{ createdAt: 0, text }],
    chatMessages: [{ createdAt: 0, role: 'user', text }],
  };
  return renderRecords(records, text);
}

it('E20 shows a name or a note literally in the PDF', () => {
  const markup = renderInEveryField('今天 مرحبا 🙂 <b>& =1+1');
  expect(markup.split('今天 مرحبا 🙂 &lt;b&gt;&amp; =1+1')).toHaveLength(8 + 1);
});

it('lets no user text add an element', () => {
  const countTags = (text) => renderInEveryField(text).split('<').length;
  const markupText = fc.string({ unit: fc.constantFrom(...'<>/"&bimg '), minLength: 1 });
  fc.assert(
    fc.property(markupText, (text) => countTags(text) === countTags('plain')),
    { seed: 1, numRuns: 50 }
  );
});

it('shows a period without data as blank, and not as 0', () => {
  const markup = renderRecords({});
  expect(markup.match(/None recorded/g)).toHaveLength(4);
  expect(markup).not.toMatch(/NaN|undefined|>0%?</);
});

it('draws a period of one day', () => {
  const records = {
    moodEntries: [clientDocuments.moodEntries],
    healthSamples: [{ ...clientDocuments.healthSamples, value: 0 }],
  };
  const markup = renderRecords(records, 'Sam', '2027-01-12');
  expect(markup.match(/<svg/g)).toHaveLength(2);
  expect(markup).not.toMatch(/NaN|Infinity/);
});
