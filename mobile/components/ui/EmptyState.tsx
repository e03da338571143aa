import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LabeledAction } from './Banner';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: LabeledAction;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-8">
      <Illustration name={illustration} />
      <Text variant="title" headingLevel={2} className="pt-5 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-xs text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-4" />}
    </View>
  );
}
