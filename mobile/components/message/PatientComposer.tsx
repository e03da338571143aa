import { MESSAGE_MAX_LENGTH } from '@seaglass/domain/message';
import { useState, type ReactNode } from 'react';
import { ChatComposer } from '@/components/chat/ChatComposer';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { useAction } from '@/hooks/use-action';
import { useCrisisCheck } from '@/hooks/use-crisis-check';
import { useDraft } from '@/hooks/use-draft';
import { usePatient, usePatientStores } from '@/hooks/use-patient';
import { getCoveringExpertName } from './absence-notice';

export function PatientComposer({ expertName }: { expertName: string }): ReactNode {
  const { message } = usePatientStores();
  const checkCrisisLanguage = useCrisisCheck();
  const coveringName = getCoveringExpertName(usePatient());
  const { storedDraft, saveDraft, discardDraft } = useDraft<string>('message');
  const [text, setText] = useState(storedDraft ?? '');

  const send = useAction(async () => {
    checkCrisisLanguage(text);
    // The text leaves the field only once it is on disk in the outbox.
    await message.sendMessage(text);
    setText('');
    playSelectionHaptic();
    await discardDraft();
  });

  return (
    <ChatComposer
      label="Message"
      placeholder="Write a message"
      value={text}
      onChangeText={(value) => {
        setText(value);
        saveDraft(value);
      }}
      onSend={send.run}
      characterLimit={MESSAGE_MAX_LENGTH}
      visibility={`${[expertName, coveringName].filter(Boolean).join(' and ')} can see this`}
      error={send.errorMessage}
    />
  );
}
