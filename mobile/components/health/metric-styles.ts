import type { HealthMetric } from '@seaglass/domain/health';
import type { IconName } from '@/components/ui/Icon';

interface MetricStyle {
  icon: IconName;
  /** Both a tile tone and a colour token. */
  tone: 'primary' | 'violet' | 'info' | 'warning' | 'success';
  /** What is stored for each day. */
  description: string;
}

export const METRIC_STYLES: Record<HealthMetric, MetricStyle> = {
  steps: { icon: 'footsteps-outline', tone: 'primary', description: 'Total each day' },
  sleep_minutes: { icon: 'moon-outline', tone: 'violet', description: 'Time asleep each night' },
  heart_rate: { icon: 'pulse-outline', tone: 'info', description: 'Average each day' },
  active_energy: { icon: 'flame-outline', tone: 'warning', description: 'Calories from moving' },
  exercise_minutes: { icon: 'bicycle-outline', tone: 'success', description: 'Minutes each day' },
};
