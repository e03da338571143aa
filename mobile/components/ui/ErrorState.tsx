import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';

const COPY = {
  offline: { title: "You're offline", message: 'Connect to the internet to see this.' },
  error: { title: "We couldn't load this", message: 'Nothing is lost. Please try again.' },
};

interface ErrorStateProps {
  onRetry: () => void;
  message?: string;
  isOffline?: boolean;
}

export function ErrorState({ onRetry, message, isOffline = false }: ErrorStateProps): ReactNode {
  const kind = isOffline ? 'offline' : 'error';
  return (
    <EmptyState
      illustration={kind}
      title={COPY[kind].title}
      message={message ?? COPY[kind].message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
