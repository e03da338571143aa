import type { ReactNode } from 'react';

import { useGoBack } from '@/components/layout/use-go-back';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { ExerciseFrame } from './ExerciseFrame';

interface ExerciseEndProps {
  title: string;
  onRestart: () => void;
}

export function ExerciseEnd({ title, onRestart }: ExerciseEndProps): ReactNode {
  const goBack = useGoBack();
  return (
    <ExerciseFrame
      title={title}
      footer={
        <>
          <Button label="Done" onPress={goBack} />
          <Button label="Go again" variant="text" isCompact onPress={onRestart} />
        </>
      }>
      <EmptyState
        illustration="done"
        title="You took a moment for yourself"
        message="Notice how you feel now. Whatever it is, that's okay."
      />
    </ExerciseFrame>
  );
}
