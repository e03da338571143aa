export interface Medication {
  id: string;
  patientId: string;
  name: string;
  dose: string;
  instructions: string | null;
  timesOfDay: string[];
  startDate: string;
  endDate: string | null;
  assignedBy: string;
  active: boolean;
}

export interface DoseLog {
  id: string;
  patientId: string;
  medicationId: string;
  name: string;
  dose: string;
  localDate: string;
  localTime: string;
  scheduledAt: number;
  status: 'pending' | 'taken' | 'missed';
  recordedAt: number | null;
}
