import type { HealthSource } from '@/adapters/health-source';

import { HEALTH_SCENARIOS, createFakeHealthSource } from './fakes/fake-health-source';

/** The page's `health` parameter selects the scenario, as in /health?health=denied. */
export function createPreviewHealthSource(): HealthSource {
  const parameter = new URLSearchParams(window.location.search).get('health');
  return createFakeHealthSource(HEALTH_SCENARIOS.find((scenario) => scenario === parameter));
}
