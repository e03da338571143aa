import {
  type Medication,
  type MedicationDetails,
  getMedicationDetails,
  reviseMedication,
} from '@seaglass/domain/medication';

export const defaultMedicationDetails: MedicationDetails = {
  name: 'Sertraline',
  dose: '50 mg',
  instructions: 'with breakfast',
  timesOfDay: ['09:00'],
  startDate: '2027-01-01',
  endDate: null,
};

export interface MedicationOptions extends Partial<MedicationDetails> {
  id?: string;
  patientId?: string;
  assignedBy?: string;
  assignedAt?: number;
  timezone?: string;
}

export function buildMedication({
  id = 'sertraline',
  patientId = 'patient',
  assignedBy = 'expert',
  assignedAt = Date.parse('2026-12-31T12:00:00Z'),
  timezone = 'America/New_York',
  ...details
}: MedicationOptions = {}): Medication {
  return reviseMedication(
    { id, patientId, assignedBy },
    { ...defaultMedicationDetails, ...details, active: true, changedAt: assignedAt, timezone }
  );
}

export function buildEditedMedication(
  medication: Medication,
  changes: Partial<MedicationDetails>,
  changedAt: number,
  timezone = 'America/New_York'
): Medication {
  const details = { ...getMedicationDetails(medication), ...changes };
  return reviseMedication(medication, { ...details, active: true, changedAt, timezone });
}
