import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface FieldErrorProps {
  message: string | null | undefined;
  id?: string;
}

export function FieldError({ message, id }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <LiveRegion className="flex-row gap-1.5">
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text
        id={id}
        role="alert"

        variant="label"
        tone="danger"
        className="flex-1">
        {message}
      </Text>
    </LiveRegion>
  );
}
