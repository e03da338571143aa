import type { ReactNode } from 'react';

import { AppointmentRow } from './AppointmentRow';
import { useNextAppointment } from './use-next-appointment';

/** Home's row. It renders nothing without an upcoming appointment. */
export function NextAppointmentRow(): ReactNode {
  const appointment = useNextAppointment();
  return appointment ? <AppointmentRow appointment={appointment} /> : null;
}
