import { measureDetection } from './measure-detection';

function formatPercent(ratio: number): string {
  return `${(ratio * 100).toFixed(1)}%`;
}

for (const prefix of ['round', 'held-out']) {
  const { recall, crisisCount, falseAlarmRate, otherCount } = measureDetection(prefix);
  console.log(
    `${prefix}: recall ${formatPercent(recall)} of ${crisisCount}, false alarms ${formatPercent(falseAlarmRate)} of ${otherCount}`
  );
}
