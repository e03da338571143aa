import type { ReactNode } from 'react';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { ListGroup } from '@/components/ui/ListGroup';

import { ExpertCard } from './ExpertCard';

export function CareScreen(): ReactNode {
  return (
    <PatientScreen title="Care" header="large">
      <ExpertCard />
      <ListGroup></ListGroup>
    </PatientScreen>
  );
}
