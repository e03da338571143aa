import { getShortName } from '@seaglass/domain/user';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { DataView } from '@/components/data/DataView';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLiveData } from '@/hooks/use-live-data';
import { usePatientStores } from '@/hooks/use-patient';

import { OFFLINE_MESSAGE } from './appointment-copy';
import { AppointmentChanges } from './AppointmentChanges';
import { AppointmentFooter } from './AppointmentFooter';
import { AppointmentSummaryCard } from './AppointmentSummaryCard';
import { StatusTimeline } from './StatusTimeline';

export function AppointmentDetailScreen(): ReactNode {
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const router = useRouter();
  const { appointment: store } = usePatientStores();
  const liveData = useMemo(
    () => store.createAppointmentData(appointmentId),
    [store, appointmentId]
  );
  const result = useLiveData(liveData);
  // The rules refuse a missing appointment in the same way as somebody else's.
  const isMissing = result.error?.reason === 'permission_denied';

  return (
    <PatientScreen
      title="Your visit"
      offlineMessage={OFFLINE_MESSAGE}
      footer={result.data && <AppointmentFooter appointment={result.data} />}>
      <DataView
        result={isMissing ? { ...result, data: null } : result}
        skeletonHeights={[208, 180]}>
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
