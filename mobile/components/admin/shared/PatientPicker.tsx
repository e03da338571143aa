import type { AdminPatientRow } from '@seaglass/domain/admin';
import { type ReactNode, useState } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { FieldButton } from '@/components/ui/FieldButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAdmin } from '@/hooks/use-admin';
import { useAdminTable } from '@/hooks/use-admin-table';

const MAX_MATCH_COUNT = 5;
const ALL_PATIENTS_LABEL = 'All patients';

interface PatientPickerProps {
  patient: AdminPatientRow | null;
  onChange: (patient: AdminPatientRow | null) => void;
  className?: string;
}

function PatientSearch({ onChange }: Pick<PatientPickerProps, 'onChange'>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const { rows, totalCount, error } = useAdminTable(useAdmin().listPatients, {
    searchText,
    status: 'all',
    expertId: null,
  } as const);
  return (
    <>
      <SearchField
        label="Search by name or email"
        value={searchText}
        onChangeText={setSearchText}
      />
      {error && <ErrorState {...error} />}
      {!error && !rows && <Skeleton heights={[56, 56, 56]} />}
      <ListGroup isPlain>
        <ListRow title={ALL_PATIENTS_LABEL} onPress={() => onChange(null)} />
        {rows?.slice(0, MAX_MATCH_COUNT).map((row) => (
          <ListRow
            key={row.id}
            title={row.displayName}
            subtitle={row.email}
            onPress={() => onChange(row)}
          />
        ))}
      </ListGroup>
      <Text variant="label" tone="muted" aria-live="polite">
        {rows?.length === 0 && 'No patient matches.'}
        {totalCount > MAX_MATCH_COUNT && 'Type a name to find other patients.'}
      </Text>
    </>
  );
}

/** A filter that searches on the server, because a clinic has too many patients for a `Select`. */
export function PatientPicker({ patient, onChange, className }: PatientPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        label="Patient"
        valueText={patient?.displayName ?? ALL_PATIENTS_LABEL}
        className={className}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Patient" onClose={() => setIsOpen(false)}>
        <PatientSearch
          onChange={(nextPatient) => {
            setIsOpen(false);
            onChange(nextPatient);
          }}
        />
      </Sheet>
    </>
  );
}
