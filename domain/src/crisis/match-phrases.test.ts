import { compilePhrases } from './compile-phrases';
import { containsPhrase, createSearchText, excludePhrases } from './match-phrases';

it.each([
  ['red (car | bus stop)', 'a red bus stop', 'a red bus'],
  ['[big] red [old] car', 'red old car', 'big red new car'],
  ['red !(car | bus)', 'red van', 'red bus'],
  ['<(not | no more)> red', 'more red', 'no more red'],
  ['paint*', 'painted', 'pain'],
  ['red _ car', 'red old car', 'red , car'],
  ['red .. car', 'red big old car', 'red , car'],
  ['red ... car', 'red , big old car', 'red . car'],
  ['red ... car', 'red a b c d e car', 'red a b c d e f car'],
  ['. red .', ', red .', 'a red .'],
])('matches "%s" in "%s" and not in "%s"', (phrase, matchingText, otherText) => {
  const group = compilePhrases([phrase]);
  expect(containsPhrase(createSearchText(matchingText.split(' ')), group)).toBe(true);
  expect(containsPhrase(createSearchText(otherText.split(' ')), group)).toBe(false);
});

it.each(['red+', '(red | car', 'red | | car', 'go*'])('rejects the phrase "%s"', (phrase) => {
  expect(() => compilePhrases([phrase])).toThrow('Unknown token');
});

it('excludes the longest match and keeps its sentence boundary', () => {
  const words = excludePhrases(['a', 'red', '.', 'car', 'b'], compilePhrases(['red', 'red . car']));
  expect(words).toEqual(['a', 'excluded', '.', 'b']);
});
