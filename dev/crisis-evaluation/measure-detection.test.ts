import { measureDetection } from './measure-detection';

// The held-out set is not asserted, so that no rule is ever changed to make it pass.
it('keeps 80% recall with at most 3% false alarms on the tuning rounds', () => {
  const { recall, falseAlarmRate } = measureDetection('round');
  expect(recall).toBeGreaterThanOrEqual(0.8);
  expect(falseAlarmRate).toBeLessThanOrEqual(0.03);
});
