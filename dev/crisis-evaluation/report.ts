import { formatMeasurement, measureDetection } from './measure-detection';

for (const prefix of ['round', 'held-out']) {
  console.log(`${prefix}: ${formatMeasurement(measureDetection(prefix))}`);
}
