import type { FeatureFunctions } from '../core';
import { saveUserProfile } from './save-user-profile';

export const userFunctions: FeatureFunctions = { callables: [saveUserProfile] };
