import { isAssignableExpert } from '../absence';
import { ACCOUNT_ERROR_MESSAGES } from '../admin';
import type { User } from '../user';
import type { ImportError, ImportRow } from './contracts';

type Staff = Pick<User, 'role' | 'status' | 'email'>[];

function findRowProblem(
  { dateOfBirth, email, expertEmail }: ImportRow,
  staff: Staff,
  today: string
): string | null {
  if (dateOfBirth > today) return ACCOUNT_ERROR_MESSAGES.birth_date_in_future;
  if (staff.some((user) => user.email === email))
    return `Email “${email}” belongs to a member of staff.`;
  if (
    expertEmail &&
    !staff.some((user) => user.email === expertEmail && isAssignableExpert(user))
  ) {
    return `No expert has the email “${expertEmail}”. Invite them on the Staff page, or leave the cell empty.`;
  }
  return null;
}

/** Applies the checks that need the clinic's data. The preview and the server share it. */
export function reviewImportRows(
  rows: ImportRow[],
  staff: Staff,
  today: string
): { rows: ImportRow[]; errors: ImportError[] } {
  const validRows: ImportRow[] = [];
  const errors: ImportError[] = [];
  for (const row of rows) {
    const message = findRowProblem(row, staff, today);
    if (message) errors.push({ lineNumber: row.lineNumber, message });
    else validRows.push(row);
  }
  return { rows: validRows, errors };
}
