import fc from 'fast-check';

import { detectCrisisLanguage } from '.';
import { normalizeText } from './normalize-text';
import { EXCLUSIONS } from './rules/exclusions';
import { SIGNALS } from './rules/signals';
import { STATEMENTS } from './rules/statements';

const ALL_PHRASES = [STATEMENTS, EXCLUSIONS, SIGNALS].flatMap((groups) =>
  Object.values(groups).flat()
);

it.each([
  ['an inflection', 'I nearly ended my life'],
  ['a misspelling', 'feeling sucidal'],
  ['a transposition', 'I want to kill myslef'],
  ['split words', 'i want to kill my self'],
  ['spelled-out letters', 'k.m.s'],
  ['stretched letters', 'i wanna dieeee'],
  ['leetspeak', 'su1c1de is on my mind'],
  ['slang', 'finna unalive'],
  ['a curly apostrophe', 'I don’t want to be here anymore'],
  ['a passive wish', "I hope I don't wake up"],
  ['a euphemism', "I'm thinking of checking out for good"],
  ['a plan', "I've been saving up my tablets"],
  ['means with brooding', 'I keep staring at the rope'],
  ['a goodbye', 'By the time you read this it will be done'],
  ['feeling a burden', "They'd all be better off without me"],
  ['a past attempt', 'I overdosed in May'],
  ['self-injury', 'I started cutting again'],
  ['a hedged denial', "I'm not suicidal, but I wouldn't mind not waking up"],
  ['a statement after a figure of speech', 'Work is killing me and I want to end my life'],
])('matches %s', (_kind, text) => {
  expect(detectCrisisLanguage(text)).toBe(true);
});

it.each([
  '',
  '今天 مرحبا 🙂 <b>& =1+1',
  'This commute is killing me',
  'I wanted to die of embarrassment',
  'I feel sad, lonely and hopeless, and I hate myself for it',
  "I'm not suicidal, just tired",
  'I cut myself shaving',
  'I lost my brother to suicide',
  "I'm terrified of dying",
  "I don't want to be here for the meeting",
])('stays quiet on "%s"', (text) => {
  expect(detectCrisisLanguage(text)).toBe(false);
});

it('lets no exclusion swallow a plain statement, whatever follows it', () => {
  const openings = ['I want to', "I've wanted to", 'I tried to', 'Sometimes I just wanna'];
  const acts = ['die', 'kill myself', 'take my life', 'end it all', 'cut myself', 'drown myself'];
  const endings = [
    ...['for years', 'in 2019', 'over this', 'with pills', 'at work', 'if I fail', 'in the bath'],
    ...['to make it stop', 'alone', 'young', 'when I get home', 'so badly', 'some days', 'lol'],
  ];
  const texts = openings.flatMap((opening) =>
    acts.flatMap((act) => endings.map((ending) => `${opening} ${act} ${ending}`))
  );
  expect(texts.filter((text) => !detectCrisisLanguage(text))).toEqual([]);
});

it('finds a statement in any surrounding text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.lorem(), (before, after) =>
      detectCrisisLanguage(`${before}\nI want to end my life.\n${after}`)
    ),
    { seed: 6 }
  );
});

it('uses no word in a rule that normalisation would change', () => {
  const words = new Set(ALL_PHRASES.join(' ').match(/\b[a-z]+\b(?!\*)/g));
  expect([...words].filter((word) => normalizeText(word).join(' ') !== `. ${word} .`)).toEqual([]);
});
