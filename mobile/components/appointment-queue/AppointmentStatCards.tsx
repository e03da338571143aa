import type { ReactNode } from 'react';

import { StatCard } from '@/components/portal/StatCard';

import { useAgenda, useRequestCount } from './use-expert-appointments';

/** Two cards for a `StatCardRow`. */
export function AppointmentStatCards(): ReactNode {
  const agendaCount = useAgenda().data?.length ?? null;
  const requestCount = useRequestCount();
  return (
    <>
      <StatCard
        label={agendaCount === 1 ? 'visit today' : 'visits today'}
        value={agendaCount}
        icon="videocam-outline"
        tone="info"
        href="/expert/appointments"
      />
      <StatCard
        label={requestCount === 1 ? 'request to confirm' : 'requests to confirm'}
        value={requestCount}
        icon="calendar-outline"
        tone="violet"
        href="/expert/appointments"
      />
    </>
  );
}
