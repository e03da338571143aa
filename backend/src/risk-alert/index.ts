import type { FeatureFunctions } from '../core';
import { escalateRiskFlags, startRiskFlagEscalation } from './escalate-risk-flags';
import { sendTestAlert } from './send-test-alert';

export { addRiskFlagAlerts, prepareAlertRestart } from './start-alerts';

export const riskAlertFunctions: FeatureFunctions = {
  callables: [sendTestAlert],
  triggers: [startRiskFlagEscalation],
  jobs: [escalateRiskFlags],
};
