import type { Role } from '../core';
import type { NotificationPreferences } from '../notification';

/** Only an `active` user has sessions. `inactive` is an archived patient or deactivated staff. */
export type UserStatus = 'invited' | 'active' | 'inactive' | 'deleted';

/** Both dates are included, in the expert's time zone. */
export interface Absence {
  startDate: string;
  endDate: string;
  coveringExpertId: string | null;
}

export interface User {
  id: string;
  role: Role;
  email: string;
  displayName: string;
  timezone: string;
  status: UserStatus;
  /** A token is valid only while its `sessionVersion` claim equals this value. */
  sessionVersion: number;
  licenceNumber: string | null;
  absence: Absence | null;
  notificationPreferences: NotificationPreferences;
  createdAt: number;
  deletedAt: number | null;
}

/** Returns "Dr. Okafor" for "Dr. Ada Okafor", and "Sam" for "Sam Rivera". */
export function getShortName(displayName: string): string {
  const [firstWord = '', ...otherWords] = displayName.trim().split(/\s+/);
  const hasTitle = /^(dr|prof|mr|mrs|ms|mx)\.?$/i.test(firstWord) && otherWords.length > 0;
  return hasTitle ? `${firstWord} ${otherWords[otherWords.length - 1]}` : firstWord;
}

export function isActiveAdmin({ role, status }: Pick<User, 'role' | 'status'>): boolean {
  return role === 'admin' && status === 'active';
}
