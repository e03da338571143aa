import type { PointsTask } from '@seaglass/domain/points';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/tones';

export const TASK_COPY: Record<PointsTask, { eventTitle: string; icon: IconName; tone: Tone }> = {
  mood: { eventTitle: 'Mood logged', icon: 'happy-outline', tone: 'info' },
  journal: { eventTitle: 'Vent Zone entry', icon: 'book-outline', tone: 'violet' },
  dose: { eventTitle: 'Dose taken', icon: 'medical-outline', tone: 'primary' },
  questionnaire: { eventTitle: 'Check-in finished', icon: 'clipboard-outline', tone: 'warning' },
  appointment: { eventTitle: 'Visit attended', icon: 'videocam-outline', tone: 'info' },
};

export function formatPoints(points: number): string {
  return `${points.toLocaleString('en-US')} points`;
}
