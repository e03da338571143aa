import { MESSAGE_MAX_LENGTH } from '@seaglass/domain/message';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ChatComposer } from '@/components/chat/ChatComposer';
import type { ExpertThread } from '@/stores/inbox-store';

interface ExpertComposerProps {
  thread: ExpertThread;
  patientName: string;
}

export function ExpertComposer({ thread, patientName }: ExpertComposerProps): ReactNode {
  return (
    <ChatComposer
      label="Message"
      placeholder="Write a message"
      value={useStore(thread.store, ({ draft }) => draft)}
      onChangeText={thread.setDraft}
      onSend={thread.sendDraft}
      characterLimit={MESSAGE_MAX_LENGTH}
      visibility={`${patientName} can see this`}
    />
  );
}
