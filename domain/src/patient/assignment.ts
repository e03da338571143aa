export interface Assignment {
  id: string;
  patientId: string;
  expertId: string;
  startAt: number;
  endAt: number | null;
  assignedBy: string;
}
