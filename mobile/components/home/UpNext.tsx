import { formatDate } from '@seaglass/domain/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppointmentRow } from '@/components/appointment/AppointmentRow';
import { useNextAppointment } from '@/components/appointment/use-next-appointment';
import { NextDoseRow } from '@/components/medication/NextDoseRow';
import { useNextDose } from '@/components/medication/use-next-dose';
import { QuestionnaireRow } from '@/components/questionnaire/QuestionnaireRow';
import {
  isQuestionnairePending,
  useQuestionnaireStatus,
} from '@/components/questionnaire/use-questionnaire-status';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDoseData } from '@/hooks/use-doses';
import { useIsOnline } from '@/hooks/use-is-online';
import { combineResults, useLiveData } from '@/hooks/use-live-data';
import { usePatientStores } from '@/hooks/use-patient';

export function UpNext(): ReactNode {
  const isOnline = useIsOnline();
  const doses = useDoseData('recent');
  const appointments = useLiveData(usePatientStores().appointment.active);
  const { data, error, refresh } = combineResults({ doses, appointments });
  const nextDose = useNextDose(doses.data);
  const appointment = useNextAppointment();
  const statuses = [useQuestionnaireStatus('PHQ9'), useQuestionnaireStatus('GAD7')];

  const hasRows = Boolean(nextDose ?? appointment) || statuses.some(isQuestionnairePending);
  const dueDates = statuses.flatMap((status) => (status.kind === 'done' ? status.nextDueDate : []));
  const [nextDueDate] = dueDates.sort();

  function renderStatus(): ReactNode {
    if (!data && (error || !isOnline)) {
      const action = { label: 'Retry', onPress: refresh };
      return <Banner tone="neutral" message="Doses and visits may be missing." action={action} />;
    }
    if (hasRows) return null;
    if (!data || !nextDueDate || dueDates.length < statuses.length) {
      return <Skeleton heights={[144]} />;
    }
    return (
      <ListGroup>
        <ListRow
          icon="checkmark-done"
          tone="success"
          title="Nothing is due"
          subtitle={`Your next check-in is on ${formatDate(nextDueDate, 'long')}`}
          onPress={() => router.navigate('/questionnaires')}
        />
      </ListGroup>
    );
  }

  return (
    <>
      {hasRows && (
        <ListGroup>
          {nextDose && <NextDoseRow {...nextDose} />}
          <QuestionnaireRow type="PHQ9" isPendingOnly />
          <QuestionnaireRow type="GAD7" isPendingOnly />
          {appointment && <AppointmentRow appointment={appointment} />}
        </ListGroup>
      )}
      {renderStatus()}
    </>
  );
}
