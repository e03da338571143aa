import { detectCrisisLanguage } from '@seaglass/domain/crisis';
import { MESSAGE_MAX_LENGTH } from '@seaglass/domain/message';
import { useState, type ReactNode } from 'react';
import { ChatComposer } from '@/components/chat/ChatComposer';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { useAction } from '@/hooks/use-action';
import { useDraft } from '@/hooks/use-draft';
import { usePatient, usePatientStores } from '@/hooks/use-patient';
import { usePatientApp } from '@/hooks/use-patient-app';
import { getCoveringExpertName } from './absence-notice';

export function PatientComposer({ expertName }: { expertName: string }): ReactNode {
  const { message } = usePatientStores();
  const { crisis } = usePatientApp();
  const coveringName = getCoveringExpertName(usePatient());
  const { storedDraft, saveDraft, discardDraft } = useDraft<string>('message');
  const [text, setText] = useState(storedDraft ?? '');

  const send = useAction(async () => {
    if (detectCrisisLanguage(text)) crisis.openSheet({ source: 'language' });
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
