import type { FeatureFunctions } from '../core';
import { deleteHealthSamples } from './delete-health-samples';
import { acceptHealthConsent, withdrawHealthConsent } from './health-consent';

export const healthFunctions: FeatureFunctions = {
  callables: [acceptHealthConsent, withdrawHealthConsent, deleteHealthSamples],
};
