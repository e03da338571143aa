import type { FeatureFunctions } from '../core';
import { processMoodEntry } from './process-mood-entry';

export const moodFunctions: FeatureFunctions = { triggers: [processMoodEntry] };
