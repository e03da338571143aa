export type AppointmentStatus =
  'requested' | 'confirmed' | 'declined' | 'cancelled' | 'in_progress' | 'completed' | 'no_show';

export interface AvailabilitySlot {
  id: string;
  expertId: string;
  startAt: number;
  endAt: number;
  booked: boolean;
}

export interface Appointment {
  id: string;
  patientId: string;
  patientName: string;
  expertId: string;
  expertName: string;
  slotId: string;
  startAt: number;
  endAt: number;
  status: AppointmentStatus;
  roomId: string | null;
  patientJoinedAt: number | null;
  expertJoinedAt: number | null;
  updatedAt: number;
}
