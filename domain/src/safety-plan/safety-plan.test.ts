import fc from 'fast-check';

import { applySafetyPlanEdit, createEmptySafetyPlan, createSectionSchema } from '.';

const toEntries = (texts) => texts.map((text) => ({ text, phone: null }));
const createPlan = (warningSigns, revision) => ({
  ...createEmptySafetyPlan('sam'),
  warningSigns,
  revision,
});
const createEdit = (baseTexts, texts, baseRevision = 1) => ({
  sectionKey: 'warningSigns' as const,
  baseRevision,
  baseEntries: toEntries(baseTexts),
  entries: toEntries(texts),
  editedAt: 5,
});
const textsArbitrary = fc.uniqueArray(fc.constantFrom('a', 'b', 'c', 'd', 'e'));

it('replaces a section when the revision matches', () => {
  const plan = applySafetyPlanEdit(createPlan(['a', 'b'], 1), createEdit(['a', 'b'], ['c']));
  expect(plan).toMatchObject({ warningSigns: ['c'], revision: 2, updatedAt: 5 });
});

it('replaces a section when only another section has changed', () => {
  const stored = { ...createPlan(['a'], 2), distractions: ['Café'] };
  expect(applySafetyPlanEdit(stored, createEdit(['a'], []))).toMatchObject({
    warningSigns: [],
    distractions: ['Café'],
  });
});

it('keeps every entry of both copies after a conflict', () => {
  fc.assert(
    fc.property(textsArbitrary, textsArbitrary, (storedTexts, editedTexts) => {
      const plan = applySafetyPlanEdit(createPlan(storedTexts, 2), createEdit(['z'], editedTexts));
      expect(new Set(plan.warningSigns)).toEqual(new Set([...storedTexts, ...editedTexts]));
    }),
    { seed: 6 }
  );
});

it('changes nothing when an edit is replayed', () => {
  const revisionArbitrary = fc.integer({ min: 1, max: 2 });
  fc.assert(
    fc.property(textsArbitrary, textsArbitrary, revisionArbitrary, (stored, edited, revision) => {
      const edit = createEdit(['z'], edited);
      const plan = applySafetyPlanEdit(createPlan(stored, revision), edit);
      expect(applySafetyPlanEdit(plan, edit)).toBe(plan);
    }),
    { seed: 6 }
  );
});

it.each([
  ['an entry of 301 characters', 'warningSigns', toEntries(['a'.repeat(301)])],
  ['six contacts', 'supportContacts', toEntries([...'abcdef'])],
  ['a number without a name', 'supportContacts', [{ text: ' ', phone: '555 0142' }]],
] as const)('refuses %s', (_name, sectionKey, entries) => {
  expect(createSectionSchema(sectionKey).safeParse({ entries }).success).toBe(false);
});
