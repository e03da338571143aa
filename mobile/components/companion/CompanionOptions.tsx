import { useState, type ReactNode } from 'react';

import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/use-action';
import { usePatientStores } from '@/hooks/use-patient';

const CONFIRMATIONS = {
  clear: {
    title: 'Clear this chat?',
    message: "Every message is deleted for good. This can't be undone.",
    confirmLabel: 'Clear chat',
  },
  stop: {
    title: 'Stop using the companion?',
    message: 'Your chat is deleted for good, and we ask you again before you next use it.',
    confirmLabel: 'Stop and delete',
  },
};

export function CompanionOptions(): ReactNode {
  const { companion } = usePatientStores();
  const [view, setView] = useState<'menu' | keyof typeof CONFIRMATIONS | null>(null);

  const confirm = useAction(async () => {
    await companion.clearHistory();
    if (view === 'stop') await companion.setConsent(false);
    setView(null);
  });

  function close(): void {
    setView(null);
    confirm.clearError();
  }

  return (
    <>
      <IconButton
        label="Chat options"
        icon="ellipsis-horizontal"
        className="-ml-5 -mr-1"
        onPress={() => setView('menu')}
      />
      <Sheet isOpen={view === 'menu'} title="Chat options" onClose={close}>
        <ListGroup isPlain>
          <ExerciseRow exercise="breathing" onOpen={close} />
          <ExerciseRow exercise="grounding" onOpen={close} />
          <ListRow
            title="Clear history"
            icon="trash-outline"
            tone="danger"
            onPress={() => setView('clear')}
          />
          <ListRow
            title="Stop using the companion"
            icon="power-outline"
            tone="neutral"
            onPress={() => setView('stop')}
          />
        </ListGroup>
      </Sheet>
      {view !== null && view !== 'menu' && (
        <ConfirmDialog
          {...CONFIRMATIONS[view]}
          isOpen
          isDestructive
          isLoading={confirm.isPending}
          error={confirm.errorMessage}
          onConfirm={confirm.run}
          onCancel={close}
        />
      )}
    </>
  );
}
