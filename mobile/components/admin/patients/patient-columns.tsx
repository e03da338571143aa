import type { AdminPatientRow } from '@seaglass/domain/admin';
import { formatDate } from '@seaglass/domain/time';
import type { TableColumn } from '@/components/portal/DataTable';
import { Badge } from '@/components/ui/Badge';
import { AccountStatusBadge } from '../shared/AccountStatusBadge';

/** The columns after the patient's name. */
export const PATIENT_DETAIL_COLUMNS: TableColumn<AdminPatientRow>[] = [
  {
    key: 'dateOfBirth',
    header: 'Date of birth',
    width: 160,
    renderCell: (patient) => formatDate(patient.dateOfBirth, 'full'),
  },
  {
    key: 'expert',
    header: 'Expert',
    width: 170,
    renderCell: ({ expertName, status }) =>
      expertName ??
      (status === 'archived' ? (
        '–'
      ) : (
        <Badge label="Needs an expert" tone="warning" icon="person-add" />
      )),
  },
  {
    key: 'status',
    header: 'Status',
    width: 190,
    renderCell: (patient) => <AccountStatusBadge account={patient} />,
  },
];
