import { getShortName } from '@seaglass/domain/user';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { DataView } from '@/components/data/DataView';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePatientStores } from '@/hooks/use-patient';

import { OFFLINE_MESSAGE } from './appointment-copy';
import { AppointmentChanges } from './AppointmentChanges';
import { AppointmentFooter } from './AppointmentFooter';
import { AppointmentSummaryCard } from './AppointmentSummaryCard';
import { StatusTimeline } from './StatusTimeline';
import { useAppointment } from './use-appointment';

export function AppointmentDetailScreen(): ReactNode {
  const router = useRouter();
  const result = useAppointment(usePatientStores().appointment);

  return (
    <PatientScreen
      title="Your visit"
      offlineMessage={OFFLINE_MESSAGE}
      footer={result.data && <AppointmentFooter appointment={result.data} />}>
      <DataView result={result} skeletonHeights={[208, 180]}>
        {(appointment) =>
          appointment ? (
            <>
              <AppointmentSummaryCard appointment={appointment} />
              {appointment.note && (
                <Banner
                  icon="chatbubble-outline"
                  title={`From ${getShortName(appointment.expertName)}`}
                  message={appointment.note}
                />
              )}
              <StatusTimeline appointment={appointment} />
              <AppointmentChanges appointment={appointment} />
            </>
          ) : (
            <EmptyState
              illustration="search"
              title="We can't find this visit"
              action={{ label: 'See my visits', onPress: () => router.dismissTo('/appointments') }}
            />
          )
        }
      </DataView>
    </PatientScreen>
  );
}
