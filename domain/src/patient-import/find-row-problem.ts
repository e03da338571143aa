import { isAssignableExpert } from '../absence';
import { ACCOUNT_ERROR_MESSAGES } from '../admin';
import type { User } from '../user';
import type { ImportRow } from './contracts';

/** The checks that need the clinic's data. The preview and the server both apply them. */
export function findRowProblem(
  { dateOfBirth, email, expertEmail }: ImportRow,
  staff: Pick<User, 'role' | 'status' | 'email'>[],
  today: string
): string | null {
  if (dateOfBirth > today) return ACCOUNT_ERROR_MESSAGES.birth_date_in_future;
  if (staff.some((user) => user.email === email)) {
    return `Email “${email}” belongs to a member of staff.`;
  }
  if (
    expertEmail &&
    !staff.some((user) => user.email === expertEmail && isAssignableExpert(user))
  ) {
    return `No expert has the email “${expertEmail}”. Invite them on the Staff page, or leave the cell empty.`;
  }
  return null;
}
