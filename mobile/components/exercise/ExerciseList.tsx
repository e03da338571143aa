import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';

import { ExerciseRow } from './ExerciseRow';

export function ExerciseList(): ReactNode {
  return (
    <ListGroup>
      <ExerciseRow exercise="breathing" />
      <ExerciseRow exercise="grounding" />
    </ListGroup>
  );
}
