import type { FeatureFunctions } from '../core';
import { awardJournalPoints } from './award-journal-points';

export const journalFunctions: FeatureFunctions = { triggers: [awardJournalPoints] };
