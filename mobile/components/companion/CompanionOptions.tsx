import { useState, type ReactNode } from 'react';

import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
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

  const confirmation = view === 'clear' || view === 'stop' ? CONFIRMATIONS[view] : null;

  function closeSheet(): void {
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
      <Sheet
        isOpen={view !== null}
        title={confirmation?.title ?? 'Chat options'}
        onClose={closeSheet}>
        {confirmation ? (
          <>
            <Text tone="muted">{confirmation.message}</Text>
            {confirm.errorMessage && <Banner tone="danger" message={confirm.errorMessage} />}
            <Button
              label={confirmation.confirmLabel}
              variant="danger"
              isLoading={confirm.isPending}
              onPress={confirm.run}
            />
            <Button label="Cancel" variant="text" onPress={closeSheet} />
          </>
        ) : (
          <ListGroup isPlain>
            <ExerciseRow exercise="breathing" onOpen={closeSheet} />
            <ExerciseRow exercise="grounding" onOpen={closeSheet} />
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
        )}
      </Sheet>
    </>
  );
}
