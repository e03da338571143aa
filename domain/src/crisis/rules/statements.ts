import { ACTION_RULES } from './actions';
import { IDEATION_RULES } from './ideation';
import { INDIRECT_RULES } from './indirect';
import { PASSIVE_IDEATION_RULES } from './passive-ideation';
import { SELF_INJURY_RULES } from './self-injury';

export const STATEMENTS: Record<string, string[]> = {
  ...IDEATION_RULES,
  ...PASSIVE_IDEATION_RULES,
  ...ACTION_RULES,
  ...SELF_INJURY_RULES,
  ...INDIRECT_RULES,
};
