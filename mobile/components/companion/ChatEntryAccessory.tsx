import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { usePatientStores } from '@/hooks/use-patient';
import { usePatientApp } from '@/hooks/use-patient-app';

import type { ChatEntry } from './list-chat-entries';

/** Retry below a message that got no reply, or what a reply suggests. */
export function ChatEntryAccessory({ entry }: { entry: ChatEntry }): ReactNode {
  const { companion } = usePatientStores();
  const { crisis } = usePatientApp();
  const { pendingMessage, suggestion } = entry;

  if (pendingMessage?.failureMessage) {
    return (
      <View role="alert" className="max-w-full flex-row items-center gap-1 px-1">
        <Text variant="caption" tone="warning" className="shrink">
          {pendingMessage.failureMessage}
        </Text>
        <TextLink label="Retry" onPress={() => void companion.retryMessage(pendingMessage)} />
      </View>
    );
  }
  if (suggestion === 'none') return null;
  return (
    <View className="w-[85%] pt-1">
      {suggestion === 'crisis' ? (
        <Button
          label="See ways to get help"
          icon="heart"
          variant="dangerSurface"
          isCompact
          onPress={() => crisis.openSheet({ source: 'button' })}
        />
      ) : (
        <ListGroup>
          <ExerciseRow exercise={suggestion} />
        </ListGroup>
      )}
    </View>
  );
}
