import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { HealthLinkRow } from '@/components/health/HealthLinkRow';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { RemindersRow } from '@/components/reminder/RemindersRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { RowContentProps } from '@/components/ui/RowContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SignOutRow } from '@/components/you/SignOutRow';
import { useSignedInPatient } from '@/hooks/use-patient';

function PageRow({ page, ...content }: { page: string } & RowContentProps): ReactNode {
  return <ListRow {...content} onPress={() => router.navigate(`/settings/${page}`)} />;
}

export function SettingsScreen(): ReactNode {
  const { patient, stores } = useSignedInPatient();
  const isLockEnabled = useStore(stores.appLock.store, ({ settings }) => settings.isEnabled);
  return (
    <PatientScreen title="Settings">
      <SectionLabel>Account</SectionLabel>
      <ListGroup>
        <PageRow
          page="profile"
          icon="person-outline"
          tone="primary"
          title="Profile"
          subtitle="Name, time zone and contacts"
        />
        <PageRow
          page="email"
          icon="mail-outline"
          tone="info"
          title="Email"
          subtitle={patient.email}
          subtitleLineCount={1}
        />
      </ListGroup>
      <SectionLabel>Staying on track</SectionLabel>
      <ListGroup>
        <RemindersRow />
        <PageRow
          page="notifications"
          icon="notifications-outline"
          tone="violet"
          title="Notifications"
          subtitle="Push and email"
        />
      </ListGroup>
      <SectionLabel>Privacy</SectionLabel>
      <ListGroup>
        <PageRow
          page="app-lock"
          icon="lock-closed-outline"
          tone="primary"
          title="App lock"
          subtitle={isLockEnabled ? 'On' : 'Off'}
        />
        <HealthLinkRow />
        <PageRow page="access-log" icon="eye-outline" tone="info" title="Who opened my record" />
        <PageRow page="consent" icon="reader-outline" tone="success" title="What you agreed to" />
        <PageRow page="export" icon="download-outline" tone="violet" title="Export your data" />
      </ListGroup>
      <SectionLabel>Leaving</SectionLabel>
      <ListGroup>
        <SignOutRow />
        <SignOutRow isEverywhere />
        <PageRow page="delete-account" icon="trash-outline" title="Delete account" isDestructive />
      </ListGroup>
    </PatientScreen>
  );
}
