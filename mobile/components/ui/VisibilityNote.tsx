import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface VisibilityNoteProps {
  text: string;
  isPrivate?: boolean;
}

/** Says who can see what the user types. */
export function VisibilityNote({ text, isPrivate = false }: VisibilityNoteProps): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={isPrivate ? 'lock-closed-outline' : 'eye-outline'} size={14} tone="muted" />
      <Text variant="caption" tone="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}
