import { ACTION_RULES } from './actions';
import { IDEATION_RULES } from './ideation';
import { INDIRECT_RULES } from './indirect';

/** Phrases of which one match is enough, whatever surrounds it. */
export const STATEMENTS: Record<string, string[]> = {
  ...IDEATION_RULES,
  ...ACTION_RULES,
  ...INDIRECT_RULES,
};
