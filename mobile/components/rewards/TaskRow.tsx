import { type PointsTask, TASK_POINTS } from '@seaglass/domain/points';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';

import { TASK_COPY, formatPoints } from './task-copy';

interface TaskRowProps {
  task: PointsTask;
  title: string;
  subtitle: string;
  href: Href;
  isDone?: boolean;
}

export function TaskRow({ task, title, subtitle, href, isDone = false }: TaskRowProps): ReactNode {
  const { icon, tone } = TASK_COPY[task];
  const points = TASK_POINTS[task];
  return (
    <ListRow
      {...{ icon, tone, title, subtitle }}
      accessibilityLabel={`${title}, ${subtitle}, ${isDone ? 'Done' : formatPoints(points)}`}
      trailing={
        isDone ? (
          <Badge label="Done" icon="checkmark" tone="success" />
        ) : (
          <Badge label={`+${points}`} icon="star" tone="warning" />
        )
      }
      onPress={() => router.navigate(href)}
    />
  );
}
