import { compilePhrases } from './compile-phrases';
import { normalizeText } from './normalize-text';
import { ACTION_RULES } from './rules/actions';
import { DISTRESS_CUES, RISK_CUES } from './rules/cues';
import { EXCLUSIONS } from './rules/exclusions';
import { IDEATION_RULES } from './rules/ideation';

interface CompiledRules {
  exclusions: RegExp[];
  statements: RegExp[];
  riskCues: RegExp[];
  distressCues: RegExp[];
}

let compiledRules: CompiledRules | undefined;

function compileGroups(groups: Record<string, string[]>, flags?: string): RegExp[] {
  return Object.values(groups).map((phrases) => compilePhrases(phrases, flags));
}

/** Compiled on first use, so that the app's start does not wait for it. */
function getCompiledRules(): CompiledRules {
  compiledRules ??= {
    exclusions: compileGroups(EXCLUSIONS, 'g'),
    statements: [...compileGroups(IDEATION_RULES), ...compileGroups(ACTION_RULES)],
    riskCues: compileGroups(RISK_CUES),
    distressCues: compileGroups(DISTRESS_CUES),
  };
  return compiledRules;
}

/**
 * Returns whether the English `text` suggests that its writer is at risk of suicide or self-injury.
 * It takes one statement, two kinds of risk cue, or one kind of risk cue with distress.
 */
export function detectCrisisLanguage(text: string): boolean {
  const { exclusions, statements, riskCues, distressCues } = getCompiledRules();
  const literalText = exclusions.reduce(
    (remainder, exclusion) => remainder.replace(exclusion, 'excluded '),
    normalizeText(text)
  );
  const isMatch = (pattern: RegExp): boolean => pattern.test(literalText);
  if (statements.some(isMatch)) return true;
  const riskCueCount = riskCues.filter(isMatch).length;
  return riskCueCount >= 2 || (riskCueCount === 1 && distressCues.some(isMatch));
}
