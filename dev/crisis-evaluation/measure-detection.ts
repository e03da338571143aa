import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { detectCrisisLanguage } from '@seaglass/domain/crisis';

export interface DetectionMeasurement {
  crisisCount: number;
  otherCount: number;
  recall: number;
  falseAlarmRate: number;
}

/** Each file holds one model-labelled message a line, and its name ends with the label. */
function readMessages(prefix: string, label: 'crisis' | 'other'): string[] {
  return readdirSync(__dirname)
    .filter((name) => name.startsWith(prefix) && name.endsWith(`-${label}.txt`))
    .flatMap((name) => readFileSync(path.join(__dirname, name), 'utf8').trim().split('\n'));
}

function calculateMatchRate(messages: string[]): number {
  return messages.filter(detectCrisisLanguage).length / messages.length;
}

/** Measures the sets whose file names start with `prefix`. */
export function measureDetection(prefix: string): DetectionMeasurement {
  const crisisMessages = readMessages(prefix, 'crisis');
  const otherMessages = readMessages(prefix, 'other');
  return {
    crisisCount: crisisMessages.length,
    otherCount: otherMessages.length,
    recall: calculateMatchRate(crisisMessages),
    falseAlarmRate: calculateMatchRate(otherMessages),
  };
}
