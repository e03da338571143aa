import type { FeatureFunctions } from '../core';
import { acknowledgeRiskFlag } from './acknowledge-risk-flag';

export { addRiskFlags, createRiskFlag, summarizeRiskFlag } from './add-risk-flags';
export { prepareLowStreakChange } from './prepare-low-streak-change';
export { readSummary } from './read-summary';

export const riskFlagFunctions: FeatureFunctions = { callables: [acknowledgeRiskFlag] };
