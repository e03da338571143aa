import type { User } from '@seaglass/domain/user';

import { getPatientEmail, patientProfiles } from './patient-profiles';
import { admin, primaryExpert, secondExpert } from './staff-profiles';

export type TestLogin = Pick<User, 'email' | 'displayName' | 'role'>;

/** The invited patient is left out: an admin has to issue her a new invitation code first. */
export const testLogins: TestLogin[] = [
  ...[primaryExpert, secondExpert, admin].map(({ email, displayName, role }) => ({
    email,
    displayName,
    role,
  })),
  ...patientProfiles
    .filter(({ historyDayCount }) => historyDayCount !== null)
    .map((profile) => ({
      email: getPatientEmail(profile),
      displayName: profile.displayName,
      role: 'patient' as const,
    })),
];
