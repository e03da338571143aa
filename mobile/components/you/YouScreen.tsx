import { formatTimezone } from '@seaglass/domain/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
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
          onPress={() => router.push('/settings/profile')}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </PatientScreen>
  );
}
