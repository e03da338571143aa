import { calculateAdherence } from '@seaglass/domain/medication';
import type { DailyMood } from '@seaglass/domain/mood';
import { QUESTIONNAIRE_TYPES } from '@seaglass/domain/questionnaire';
import {
  DEFAULT_REVIEW_DAY_COUNT,
  getReviewPeriod,
  reviewMoods,
  reviewScores,
} from '@seaglass/domain/summary';
import { formatDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { SleepReviewFact } from '@/components/health/portal/SleepReviewFact';
import { LiveDataView } from '@/components/portal/LiveDataView';
import { Card } from '@/components/ui/Card';
import { useCurrentTime } from '@/hooks/use-current-time';
import { combineResults, useLiveData, type LiveResult } from '@/hooks/use-live-data';
import type { RecordProps } from './record-props';
import { describeAdherence, describeMoodReview, describeScoreReview } from './review-facts';
import { ReviewFact } from './ReviewFact';

interface ReviewCardProps extends RecordProps {
  recentDays: LiveResult<DailyMood[]>;
}

export function ReviewCard({ patient, summary, record, recentDays }: ReviewCardProps): ReactNode {
  const period = getReviewPeriod(summary.lastAppointmentAt, patient.timezone, useCurrentTime());
  const adherence = calculateAdherence(summary.dailyDoseCounts, period.startDate, period.endDate);
  const result = combineResults({
    days: recentDays,
    PHQ9: useLiveData(record.responses.PHQ9),
    GAD7: useLiveData(record.responses.GAD7),
  });
  const title = period.isSinceAppointment
    ? `Since the last visit, ${formatDate(period.startDate, 'short')}`
    : `The last ${DEFAULT_REVIEW_DAY_COUNT} days`;
  return (
    <Card title={title}>
      <LiveDataView isInCard result={result} skeletonHeights={[44, 44, 44]}>
        {(data) => (
          <>
            {QUESTIONNAIRE_TYPES.map((type) => (
              <ReviewFact
                key={type}
                fact={describeScoreReview(type, reviewScores(type, data[type].items, period))}
              />
            ))}
            <ReviewFact fact={describeMoodReview(reviewMoods(data.days, period))} />
            <ReviewFact fact={describeAdherence(adherence)} />
            {patient.hasHealthConsent && <SleepReviewFact patientId={patient.id} period={period} />}
          </>
        )}
      </LiveDataView>
    </Card>
  );
}
