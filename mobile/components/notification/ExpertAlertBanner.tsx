import type { UserNotification } from '@seaglass/domain/notification';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { usePatientSummaries } from '@/hooks/use-patient-summaries';
import { AlertBanner } from './AlertBanner';

/** Names the patient, and leaves out an alert that is acknowledged or whose record is open. */
export function ExpertAlertBanner(): ReactNode {
  const summaries = usePatientSummaries().data;
  const pathname = usePathname();

  function presentAlert(alert: UserNotification): UserNotification | null {
    if (alert.patientId === null) return alert;
    const summary = summaries?.find(({ id }) => id === alert.patientId);
    if (!summary || summary.openFlags.length === 0 || pathname === alert.link) return null;
    return {
      ...alert,
      title: `${summary.displayName} has an open flag`,
      body: 'Alerts repeat until it is acknowledged.',
    };
  }
  return <AlertBanner presentAlert={presentAlert} />;
}
