import { calculateMean } from '@seaglass/domain/core';
import { formatHealthValue } from '@seaglass/domain/health';
import type { ReviewPeriod } from '@seaglass/domain/summary';
import type { ReactNode } from 'react';
import { formatCount } from '@/components/data/format-count';
import { ReviewFact } from '@/components/patient-detail/ReviewFact';
import { METRIC_STYLES } from '../metric-styles';
import { usePatientSamples } from './use-patient-samples';

interface SleepReviewFactProps {
  patientId: string;
  period: ReviewPeriod;
}

export function SleepReviewFact({ patientId, period }: SleepReviewFactProps): ReactNode {
  const samples = usePatientSamples(patientId, { ...period, metric: 'sleep_minutes' }).data ?? [];
  const average = calculateMean(samples.map(({ value }) => value));
  if (average === null) return null;
  const { icon, tone } = METRIC_STYLES.sleep_minutes;
  const title = `${formatHealthValue('sleep_minutes', average)} of sleep a night`;
  const subtitle = `Average of ${formatCount(samples.length, 'night')}`;
  return <ReviewFact fact={{ icon, tone, title, subtitle }} />;
}
