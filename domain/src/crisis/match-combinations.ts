import { COMBINATIONS, type Combination } from './rules/combinations';
import type { Signal } from './rules/signals';

/** In sentences. The bound keeps the length of a text from producing combinations by accident. */
const MAX_DISTANCE = 1;

function matchCombination(
  { signal, withAny, unless }: Combination,
  signalsBySentence: Signal[][]
): boolean {
  function hasSignalNear(names: Signal[], index: number): boolean {
    return signalsBySentence
      .slice(Math.max(0, index - MAX_DISTANCE), index + MAX_DISTANCE + 1)
      .some((signals) => names.some((name) => signals.includes(name)));
  }
  return signalsBySentence.some(
    (signals, index) =>
      signals.includes(signal) &&
      (!withAny || hasSignalNear(withAny, index)) &&
      !hasSignalNear(unless, index)
  );
}

export function containsCombination(signalsBySentence: Signal[][]): boolean {
  return COMBINATIONS.some((combination) => matchCombination(combination, signalsBySentence));
}
