import type { FeatureFunctions } from '../core';
import { acceptConsent } from './accept-consent';

export { readConsentVersion } from './read-consent-version';

export const consentFunctions: FeatureFunctions = { callables: [acceptConsent] };
