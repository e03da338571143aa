import type { FeatureFunctions } from '../core';
import { setSafetyPlanSharing } from './set-safety-plan-sharing';

export const safetyPlanFunctions: FeatureFunctions = { callables: [setSafetyPlanSharing] };
