import type { Exercise } from '@seaglass/domain/companion';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';

const ROW_CONTENT = {
  breathing: { title: 'Slow breathing', subtitle: '2 minutes', icon: 'leaf-outline', tone: 'info' },
  grounding: {
    title: 'Five-senses grounding',
    subtitle: 'About 3 minutes',
    icon: 'hand-left-outline',
    tone: 'violet',
  },
} as const;

interface ExerciseRowProps {
  exercise: Exercise;
  /** Runs before the navigation, to close a sheet. */
  onOpen?: () => void;
}

export function ExerciseRow({ exercise, onOpen }: ExerciseRowProps): ReactNode {
  return (
    <ListRow
      {...ROW_CONTENT[exercise]}
      onPress={() => {
        onOpen?.();
        router.navigate(`/exercises/${exercise}`);
      }}
    />
  );
}
