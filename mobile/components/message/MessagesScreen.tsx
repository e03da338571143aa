import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ChatNotice } from '@/components/chat/ChatNotice';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { useThemeName } from '@/components/ui/use-theme-colors';
import { CHAT_GRADIENTS } from '@/constants/theme';
import { useExpertName, usePatient, usePatientStores } from '@/hooks/use-patient';
import { useQueuedItems } from '@/hooks/use-queued-items';
import { getAbsenceNotice } from './absence-notice';
import { MessageThread } from './MessageThread';
import { PatientComposer } from './PatientComposer';

const EMERGENCY_NOTICE =
  'Not for emergencies. Replies can take a while. For help now, tap Crisis help.';
const NO_EXPERT_MESSAGE = 'You can write here once your clinic has assigned an expert to you.';

export function MessagesScreen(): ReactNode {
  const router = useRouter();
  const patient = usePatient();
  const expertName = useExpertName();
  const { message, outbox } = usePatientStores();
  const queuedItems = useQueuedItems(message.queue);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const absenceNotice = getAbsenceNotice(patient);

  const emptyState = expertName ? (
    <EmptyState
      illustration="messages"
      title="No messages yet"
      message={`Ask ${expertName} a question, or share how things are going.`}
    />
  ) : (
    <EmptyState
      illustration="people"
      title="Nobody to write to yet"
      action={{ label: 'Back to Care', onPress: () => router.dismissTo('/care') }}
    />
  );
  return (
    <PatientScreen
      title={expertName ?? 'Messages'}
      gradient={CHAT_GRADIENTS[useThemeName()]}
      isScrollable={false}
      isPadded={false}
      // On a small phone, the keyboard leaves room for only the header, a message and the composer.
      offlineMessage={isKeyboardVisible ? null : undefined}
      footer={
        expertName ? (
          <PatientComposer expertName={expertName} />
        ) : (
          <Banner title="No expert yet" message={NO_EXPERT_MESSAGE} />
        )
      }>
      <View className="flex-1 overflow-hidden">
        {!isKeyboardVisible && <ChatNotice icon="time-outline" text={EMERGENCY_NOTICE} />}
        {!isKeyboardVisible && absenceNotice && (
          <ChatNotice icon="calendar-outline" text={absenceNotice} />
        )}
        <MessageThread
          thread={message.thread}
          unsentMessages={queuedItems.map(({ id, payload, failureMessage }) => ({
            id,
            message: payload,
            failureMessage,
          }))}
          patientName={patient.displayName}
          markRead={message.markRead}
          onRetry={(messageId) => void outbox.retryItem(messageId)}
          emptyState={emptyState}
        />
      </View>
    </PatientScreen>
  );
}
