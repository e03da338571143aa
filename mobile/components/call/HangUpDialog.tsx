import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import type { CallProps } from './call-props';

interface HangUpDialogProps extends CallProps {
  onStay(): void;
  onLeft?(): void;
}

/** Ending cannot be undone, so it is never one tap, and is offered only after a connection. */
export function HangUpDialog({ call, state, onStay, onLeft }: HangUpDialogProps): ReactNode {
  function endVisit(): void {
    void call.end();
  }

  function leaveCall(): void {
    call.exit('left');
    onLeft?.();
  }

  const footer = (
    <>
      {state.hasConnected && <Button label="End visit" variant="danger" onPress={endVisit} />}
      <Button label="Leave for now" variant="neutral" onPress={leaveCall} />
      <Button label="Stay in the call" variant="text" onPress={onStay} />
    </>
  );
  return (
    <Sheet isOpen title="Leave the call?" onClose={onStay} footer={footer}>
      <Text tone="muted">
        {state.hasConnected
          ? 'Ending the visit closes the call for both of you. If you leave for now, the visit stays open.'
          : 'The visit stays open, so you can join again.'}
      </Text>
    </Sheet>
  );
}
