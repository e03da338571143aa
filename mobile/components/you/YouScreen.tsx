import { formatTimezone } from '@seaglass/domain/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ExerciseList } from '@/components/exercise/ExerciseList';
import { HealthLinkRow } from '@/components/health/HealthLinkRow';
import { JournalRow } from '@/components/journal/JournalRow';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { RewardsRow } from '@/components/rewards/RewardsRow';
import { SafetyPlanRow } from '@/components/safety-plan/SafetyPlanRow';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { usePatient } from '@/hooks/use-patient';

import { SignOutRow } from './SignOutRow';

export function YouScreen(): ReactNode {
  const { displayName, pronouns, timezone } = usePatient();
  return (
    <PatientScreen title="You" header="large">
      <ListGroup>
        <ListRow
          title={displayName}
          subtitle={[pronouns, formatTimezone(timezone)].filter(Boolean).join(' · ')}
          accessibilityLabel={`${displayName}, edit profile`}
          leading={<Avatar name={displayName} size={56} />}
          onPress={() => router.navigate('/settings/profile')}
        />
      </ListGroup>
      <SectionLabel>For you</SectionLabel>
      <ListGroup>
        <JournalRow />
        <SafetyPlanRow />
        <RewardsRow />
        <HealthLinkRow />
      </ListGroup>
      <SectionLabel>Exercises</SectionLabel>
      <ExerciseList />
      <SectionLabel>Account</SectionLabel>
      <ListGroup>
        <SettingsRow />
        <SignOutRow />
      </ListGroup>
    </PatientScreen>
  );
}
