import { detectCrisisLanguage } from '@seaglass/domain/crisis';

import { readMessages } from './read-messages';

export interface DetectionMeasurement {
  crisisCount: number;
  otherCount: number;
  recall: number;
  falseAlarmRate: number;
}

export function measureMatches<Message extends { isCrisis: boolean }>(
  messages: Message[],
  isMatch: (message: Message) => boolean
): DetectionMeasurement {
  const crisisMessages = messages.filter(({ isCrisis }) => isCrisis);
  const otherMessages = messages.filter(({ isCrisis }) => !isCrisis);
  return {
    crisisCount: crisisMessages.length,
    otherCount: otherMessages.length,
    recall: crisisMessages.filter(isMatch).length / crisisMessages.length,
    falseAlarmRate: otherMessages.filter(isMatch).length / otherMessages.length,
  };
}

/** Measures the sets whose file names start with `prefix`. */
export function measureDetection(prefix: string): DetectionMeasurement {
  return measureMatches(readMessages(prefix), ({ text }) => detectCrisisLanguage(text));
}

function formatPercent(ratio: number): string {
  return `${(ratio * 100).toFixed(1)}%`;
}

export function formatMeasurement(measurement: DetectionMeasurement): string {
  const { recall, crisisCount, falseAlarmRate, otherCount } = measurement;
  return `recall ${formatPercent(recall)} of ${crisisCount}, false alarms ${formatPercent(falseAlarmRate)} of ${otherCount}`;
}
