import { CHAT_MESSAGE_MAX_LENGTH } from '@seaglass/domain/companion';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ChatComposer } from '@/components/chat/ChatComposer';
import { ExerciseChips } from '@/components/exercise/ExerciseChips';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { useAction } from '@/hooks/use-action';
import { useCrisisCheck } from '@/hooks/use-crisis-check';
import { useDraft } from '@/hooks/use-draft';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePatientStores } from '@/hooks/use-patient';

import { CompanionThread } from './CompanionThread';
import { StarterPrompts } from './StarterPrompts';

/** Send works offline too: the crisis check runs, and the message is kept with Retry. */
export function CompanionChat(): ReactNode {
  const { companion } = usePatientStores();
  const checkCrisisLanguage = useCrisisCheck();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { storedDraft, saveDraft, discardDraft } = useDraft<string>('companion/composer');
  const [draft, setDraft] = useState(storedDraft ?? '');

  const send = useAction(async (text: string) => {
    checkCrisisLanguage(text);
    await companion.sendMessage(text);
    playSelectionHaptic();
    if (text !== draft) return;
    setDraft('');
    await discardDraft();
  });

  return (
    <>
      <View className="flex-1 overflow-hidden">
        <CompanionThread emptyState={<StarterPrompts onSelect={send.run} />} />
      </View>
      <View className="px-5 pb-1 pt-1.5">
        {!isOnline && !isKeyboardVisible && <ExerciseChips />}
        <ChatComposer
          label="Message to the companion"
          placeholder="What's on your mind?"
          value={draft}
          onChangeText={(text) => {
            setDraft(text);
            saveDraft(text);
          }}
          onSend={() => void send.run(draft)}
          characterLimit={CHAT_MESSAGE_MAX_LENGTH}
          error={send.errorMessage}
        />
      </View>
    </>
  );
}
