import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { UnsentBanner } from '@/components/outbox/UnsentBanner';
import { ListGroup } from '@/components/ui/ListGroup';
import { Logo } from '@/components/ui/Logo';
import { SectionLabel } from '@/components/ui/SectionLabel';

export function HomeScreen(): ReactNode {
  return (
    <PatientScreen title="Seaglass" header="large">
      <UnsentBanner />
      <SectionLabel>Up next</SectionLabel>
      <ListGroup></ListGroup>
    </PatientScreen>
  );
}
