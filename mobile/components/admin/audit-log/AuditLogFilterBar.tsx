import type { AdminPatientRow, AuditLogFilter } from '@seaglass/domain/admin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PortalDateField } from '@/components/portal/PortalDateField';
import { Select } from '@/components/ui/Select';
import { useStaff } from '@/hooks/use-admin';
import { PatientPicker } from '../shared/PatientPicker';

export type AuditLogSelection = Omit<AuditLogFilter, 'patientId'> & {
  patient: AdminPatientRow | null;
};

const ACTION_OPTIONS = [
  { value: '', label: 'All actions' },
  { value: 'opened', label: 'Opened' },
  { value: 'changed', label: 'Changed' },
] as const;

const FIELD_CLASS_NAME = 'grow basis-44';

interface AuditLogFilterBarProps {
  selection: AuditLogSelection;
  onChange: (selection: AuditLogSelection) => void;
}

export function AuditLogFilterBar({ selection, onChange }: AuditLogFilterBarProps): ReactNode {
  const { actorId, patient, action, startDate, endDate } = selection;
  const staffOptions = (useStaff().data ?? []).map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));

  function updateSelection(change: Partial<AuditLogSelection>): void {
    onChange({ ...selection, ...change });
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      <Select
        label="Staff"
        options={[{ value: '', label: 'All staff' }, ...staffOptions]}
        value={actorId ?? ''}
        onChange={(value) => updateSelection({ actorId: value || null })}
        className={FIELD_CLASS_NAME}
      />
      <PatientPicker
        patient={patient}
        onChange={(value) => updateSelection({ patient: value })}
        className={FIELD_CLASS_NAME}
      />
      <Select
        label="Action"
        options={ACTION_OPTIONS}
        value={action ?? ''}
        onChange={(value) => updateSelection({ action: value || null })}
        className={FIELD_CLASS_NAME}
      />
      <PortalDateField
        label="From"
        value={startDate ?? ''}
        onChange={(value) => updateSelection({ startDate: value || null })}
        className={FIELD_CLASS_NAME}
      />
      <PortalDateField
        label="To"
        value={endDate ?? ''}
        error={
          startDate && endDate && endDate < startDate ? 'This is before the From date.' : undefined
        }
        onChange={(value) => updateSelection({ endDate: value || null })}
        className={FIELD_CLASS_NAME}
      />
    </View>
  );
}
