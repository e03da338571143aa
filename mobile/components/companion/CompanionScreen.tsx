import { isConsentActive } from '@seaglass/domain/companion';
import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ChatNotice } from '@/components/chat/ChatNotice';
import { DataView } from '@/components/data/DataView';
import { ExerciseList } from '@/components/exercise/ExerciseList';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useThemeName } from '@/components/ui/use-theme-colors';
import { CHAT_GRADIENTS } from '@/constants/theme';
import { useLiveData } from '@/hooks/use-live-data';
import { useSignedInPatient } from '@/hooks/use-patient';

import { CompanionChat } from './CompanionChat';
import { CompanionConsentForm } from './CompanionConsentForm';
import { CompanionOptions } from './CompanionOptions';
import { ScrollArea } from './ScrollArea';

const DISCLAIMER = "An AI, not a person or a clinician. Your care team can't see this chat.";
const OFFLINE_MESSAGE = "You're offline, so the companion can't reply. The exercises still work.";

export function CompanionScreen(): ReactNode {
  const { stores, clinicConfig } = useSignedInPatient();
  const consent = useLiveData(stores.companion.consent);
  const status = useLiveData(stores.companion.status);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // While the status is unknown the chat stays usable, and a failed send gives the reason.
  const isAvailable = clinicConfig.isCompanionEnabled && status.data?.isModelConfigured !== false;
  const hasConsent = isConsentActive(consent.data ?? null);

  function renderBody(): ReactNode {
    if (isAvailable && hasConsent) return <CompanionChat />;
    if (isAvailable && consent.data !== undefined) return <CompanionConsentForm />;
    return (
      <ScrollArea>
        {isAvailable ? (
          <DataView result={consent}>{() => null}</DataView>
        ) : (
          <EmptyState
            illustration="messages"
            title="The companion isn't available"
            message="Your clinic isn't offering it right now. These exercises always work."
          />
        )}
        <ExerciseList />
      </ScrollArea>
    );
  }

  return (
    <PatientScreen
      title="Companion"
      header="large"
      headerRight={hasConsent && <CompanionOptions />}
      gradient={CHAT_GRADIENTS[useThemeName()]}
      isScrollable={false}
      isPadded={false}
      // On a small phone, the keyboard leaves no room for the banner.
      offlineMessage={isKeyboardVisible ? null : OFFLINE_MESSAGE}>
      <ChatNotice icon="lock-closed-outline" text={DISCLAIMER} />
      {renderBody()}
    </PatientScreen>
  );
}
