import type { FeatureFunctions } from '../core';
import { submitQuestionnaire } from './submit-questionnaire';

export const questionnaireFunctions: FeatureFunctions = { callables: [submitQuestionnaire] };
