import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useCountdown } from './use-countdown';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeLink({ onResend }: { onResend: () => void }): ReactNode {
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  if (remainingSeconds > 0) {
    return (
      <Text variant="label" tone="muted">
        {`Send again in 0:${String(remainingSeconds).padStart(2, '0')}`}
      </Text>
    );
  }
  return (
    <TextLink
      label="Send again"
      onPress={() => {
        restart();
        onResend();
      }}
    />
  );
}
