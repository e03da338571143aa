import type { PatientSummary } from '@seaglass/domain/summary';
import { getShortName } from '@seaglass/domain/user';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { PortalLink } from '@/components/portal/PortalLink';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useThemeName } from '@/components/ui/use-theme-colors';
import { CHAT_GRADIENTS } from '@/constants/theme';
import { usePatientRecord } from '@/hooks/use-patient-record';
import { usePortalStore } from '@/hooks/use-portal';
import { createInboxStore } from '@/stores/inbox-store';
import { ExpertComposer } from './ExpertComposer';
import { MessageThread } from './MessageThread';

interface ExpertThreadPaneProps {
  summary: PatientSummary;
  /** Present when the inbox is not visible beside the thread. */
  onBack?: () => void;
}

export function ExpertThreadPane({ summary, onBack }: ExpertThreadPaneProps): ReactNode {
  const { id: patientId, displayName } = summary;
  const thread = usePortalStore(createInboxStore).getThread(patientId);
  const unsentMessages = useStore(thread.store, (state) => state.unsentMessages);
  // Opening a thread is an access to the record, which the audit log must show.
  usePatientRecord(patientId);

  return (
    <View role="region" aria-label={`Messages with ${displayName}`} className="flex-1">
      <View className="flex-row items-center gap-3 border-b border-border px-4 py-2">
        {onBack ? (
          <IconButton
            icon="chevron-back"
            label="Back to inbox"
            onPress={onBack}
            className="-mx-3"
          />
        ) : (
          <Avatar name={displayName} size={40} />
        )}
        <Text variant="heading" headingLevel={2} numberOfLines={1} className="flex-1">
          {displayName}
        </Text>
        <PortalLink
          href={`/expert/patients/${patientId}`}
          className="min-h-12 justify-center rounded-md">
          <Text variant="label" weight="bold" tone="primary">
            Open record
          </Text>
        </PortalLink>
      </View>
      <LinearGradient colors={CHAT_GRADIENTS[useThemeName()]} style={{ flex: 1 }}>
        <KeyboardProvider>
          <MessageThread
            thread={thread.messages}
            unsentMessages={unsentMessages}
            patientName={displayName}
            markRead={thread.markRead}
            onRetry={thread.retryMessage}
            emptyState={
              <EmptyState
                illustration="messages"
                title="No messages yet"
                message="Write the first one below."
              />
            }
          />
        </KeyboardProvider>
        <View className="px-5 py-3">
          <ExpertComposer thread={thread} patientName={getShortName(displayName)} />
        </View>
      </LinearGradient>
    </View>
  );
}
