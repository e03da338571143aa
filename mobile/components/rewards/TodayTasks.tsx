import { listDoses } from '@seaglass/domain/medication';
import { type PointsTask, getPointsEventId } from '@seaglass/domain/points';
import type { QuestionnaireType } from '@seaglass/domain/questionnaire';
import { getLocalDate } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { QUESTIONNAIRE_COPY } from '@/components/questionnaire/questionnaire-copy';
import { useQuestionnaireStatus } from '@/components/questionnaire/use-questionnaire-status';
import { ListGroup } from '@/components/ui/ListGroup';
import { useDoseData } from '@/hooks/use-doses';
import { useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePatientStores } from '@/hooks/use-patient';

import { TaskRow } from './TaskRow';

function useIsEarnedToday(task: PointsTask): boolean {
  const { points } = usePatientStores();
  const { today } = useLocalTime();
  const eventIds = useLiveData(points.balance).data?.recentEventIds ?? [];
  const { changes } = useStore(points.expected);
  return (
    eventIds.includes(getPointsEventId(task, today)) ||
    changes.some((change) => change.task === task && change.sourceKey === today)
  );
}

function DoseTask(): ReactNode {
  const { data } = useDoseData('recent');
  const { now, today, timezone } = useLocalTime();
  const doses = data ? listDoses({ ...data, timezone, now }, [today]) : [];
  if (doses.length === 0) return null;
  return (
    <TaskRow
      task="dose"
      title="Record a dose"
      subtitle="For each one you take"
      href="/medications"
      isDone={doses.every(({ status }) => status === 'taken')}
    />
  );
}

function QuestionnaireTask({ type }: { type: QuestionnaireType }): ReactNode {
  const status = useQuestionnaireStatus(type);
  const { today, timezone } = useLocalTime();
  const isDone =
    status.kind === 'done' && getLocalDate(status.response.submittedAt, timezone) === today;
  if (status.kind !== 'due' && !isDone) return null;
  return (
    <TaskRow
      task="questionnaire"
      title={QUESTIONNAIRE_COPY[type].title}
      subtitle="Once a week"
      href={`/questionnaires/${type}`}
      isDone={isDone}
    />
  );
}

export function TodayTasks(): ReactNode {
  return (
    <ListGroup>
      <TaskRow
        task="mood"
        title="Log your mood"
        subtitle="Any mood counts"
        href="/mood/log"
        isDone={useIsEarnedToday('mood')}
      />
      <TaskRow
        task="journal"
        title="Write an entry"
        subtitle="In the Vent Zone"
        href="/journal/write"
        isDone={useIsEarnedToday('journal')}
      />
      <DoseTask />
      <QuestionnaireTask type="PHQ9" />
      <QuestionnaireTask type="GAD7" />
      <TaskRow
        task="appointment"
        title="Join a visit"
        subtitle="When you have one"
        href="/appointments"
      />
    </ListGroup>
  );
}
