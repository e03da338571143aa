import {
  type SafetyPlan,
  type SafetyPlanEntry,
  type SectionKey,
  listEntries,
} from '@seaglass/domain/safety-plan';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/components/ui/Toast';
import { usePatientApp } from '@/hooks/use-patient-app';

import { SectionContent } from './SectionContent';
import { SECTION_COPY } from './sections';

interface SectionCardProps {
  plan: SafetyPlan;
  sectionKey: SectionKey;
}

export function SectionCard({ plan, sectionKey }: SectionCardProps): ReactNode {
  const { dialer, settings } = usePatientApp().dependencies;
  const showToast = useToast();
  const entries = listEntries(plan, sectionKey);
  const crisisLine = { text: settings.crisisLine.name, phone: settings.crisisLine.phoneNumber };

  function renderCallButton({ text, phone }: SafetyPlanEntry): ReactNode {
    if (!phone) return null;
    const message = `This device can't start the call. From any phone, dial ${phone}.`;
    return (
      <IconButton
        label={`Call ${text}`}
        icon="call"
        variant="primary"
        onPress={() => dialer.openCall(phone).catch(() => showToast({ message, isError: true }))}
      />
    );
  }

  return (
    <Card>
      <SectionContent
        sectionKey={sectionKey}
        entries={sectionKey === 'professionalContacts' ? [...entries, crisisLine] : entries}
        renderEntryAction={renderCallButton}
        action={
          <IconButton
            label={`Edit: ${SECTION_COPY[sectionKey].title}`}
            icon={entries.length > 0 ? 'create-outline' : 'add'}
            tone="primary"
            className="-my-1 -mr-2"
            onPress={() => router.navigate(`/safety-plan/edit?section=${sectionKey}`)}
          />
        }
      />
    </Card>
  );
}
