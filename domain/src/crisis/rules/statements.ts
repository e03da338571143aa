import { ACTION_RULES } from './actions';
import { IDEATION_RULES } from './ideation';
import { INDIRECT_RULES } from './indirect';
import { WARNING_SIGN_RULES } from './warning-signs';

/** Phrases of which one match is enough, whatever surrounds it. */
export const STATEMENTS: Record<string, string[]> = {
  ...IDEATION_RULES,
  ...ACTION_RULES,
  ...INDIRECT_RULES,
  ...WARNING_SIGN_RULES,
};
