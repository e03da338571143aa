import type { ReactNode } from 'react';

import { AppointmentsCareRow } from '@/components/appointment/AppointmentsCareRow';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { MedicationsRow } from '@/components/medication/MedicationsRow';
import { MessagesRow } from '@/components/message/MessagesRow';
import { QuestionnairesLinkRow } from '@/components/questionnaire/QuestionnairesLinkRow';
import { ListGroup } from '@/components/ui/ListGroup';

import { ExpertCard } from './ExpertCard';

export function CareScreen(): ReactNode {
  return (
    <PatientScreen title="Care" header="large">
      <ExpertCard />
      <ListGroup>
        <MessagesRow />
        <AppointmentsCareRow />
        <MedicationsRow />
        <QuestionnairesLinkRow />
      </ListGroup>
    </PatientScreen>
  );
}
