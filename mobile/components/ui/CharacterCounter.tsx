import type { ReactNode } from 'react';
import { Text } from './Text';

interface CharacterCounterProps {
  /** `String.length`, which is also what the schemas and the Firestore rules count. */
  length: number;
  limit: number;
}

export function CharacterCounter({ length, limit }: CharacterCounterProps): ReactNode {
  return (
    <Text variant="caption" tone={length > limit ? 'danger' : 'muted'} className="ml-auto">
      {`${length.toLocaleString('en-US')} / ${limit.toLocaleString('en-US')}`}
    </Text>
  );
}
