import type { QuestionnaireType } from '@seaglass/domain/questionnaire';
import type { EmergencyContact, User } from '@seaglass/domain/user';

import { primaryExpert, secondExpert } from './staff-profiles';

export interface PatientProfile {
  id: string;
  displayName: string;
  dateOfBirth: string;
  pronouns: string;
  emergencyContact?: EmergencyContact;
  expert: User | null;
  /** Days since the first sign-in. Null for a patient who is only invited. */
  historyDayCount: number | null;
  /** One score for each recent day, ending today. `-` is a day without an entry. */
  recentMoods: string;
  /** Weekly totals, oldest first. */
  totals: Record<QuestionnaireType, number[]>;
  /** Days since the latest response of each type. */
  responseAgeDays: Record<QuestionnaireType, number>;
}

export function getPatientEmail({ id }: PatientProfile): string {
  return `${id.split('-')[0]}@example.com`;
}

/** Every name and figure is invented. */
export const patientProfiles: PatientProfile[] = [
  {
    id: 'sam-rivera',
    displayName: 'Sam Rivera',
    dateOfBirth: '1997-04-18',
    pronouns: 'they/them',
    emergencyContact: { name: 'Alex Rivera', phone: '(212) 555-0177' },
    expert: primaryExpert,
    historyDayCount: 90,
    recentMoods: '332343223-343-',
    totals: {
      PHQ9: [20, 18, 17, 17, 15, 16, 14, 13, 14, 12, 11, 12],
      GAD7: [14, 13, 13, 12, 12, 10, 11, 10, 9, 10, 9, 11],
    },
    responseAgeDays: { PHQ9: 7, GAD7: 3 },
  },
  {
    id: 'jon-weber',
    displayName: 'Jon Weber',
    dateOfBirth: '1984-11-02',
    pronouns: 'he/him',
    emergencyContact: { name: 'Karin Weber', phone: '(718) 555-0119' },
    expert: primaryExpert,
    historyDayCount: 90,
    recentMoods: '4334333-33221-',
    totals: {
      PHQ9: [14, 13, 13, 11, 10, 10, 9, 9, 10, 10, 11, 12],
      GAD7: [9, 9, 8, 8, 7, 8, 7, 6, 7, 7, 8, 7],
    },
    responseAgeDays: { PHQ9: 4, GAD7: 4 },
  },
  {
    id: 'priya-nair',
    displayName: 'Priya Nair',
    dateOfBirth: '1992-07-23',
    pronouns: 'she/her',
    emergencyContact: { name: 'Dev Nair', phone: '(646) 555-0131' },
    expert: primaryExpert,
    historyDayCount: 90,
    recentMoods: '3433-323323233',
    totals: {
      PHQ9: [11, 10, 10, 9, 9, 8, 9, 8, 8, 9, 9, 9],
      GAD7: [17, 14, 13, 12, 12, 11, 10, 10, 11, 11, 12, 16],
    },
    responseAgeDays: { PHQ9: 0, GAD7: 0 },
  },
  {
    id: 'luis-ortega',
    displayName: 'Luis Ortega',
    dateOfBirth: '1971-02-09',
    pronouns: 'he/him',
    expert: primaryExpert,
    historyDayCount: 90,
    recentMoods: '33233---------',
    totals: {
      PHQ9: [15, 15, 14, 14, 13, 14, 12, 13, 12, 13, 13],
      GAD7: [10, 9, 9, 10, 8, 8, 9, 8, 7, 8, 9],
    },
    responseAgeDays: { PHQ9: 11, GAD7: 11 },
  },
  {
    id: 'mei-tanaka',
    displayName: 'Mei Tanaka',
    dateOfBirth: '2001-09-30',
    pronouns: 'she/her',
    expert: primaryExpert,
    historyDayCount: 90,
    recentMoods: '33443445444544',
    totals: {
      PHQ9: [21, 19, 18, 18, 17, 16, 16, 15, 14, 14, 13, 6],
      GAD7: [13, 13, 12, 12, 11, 11, 10, 11, 10, 9, 9, 4],
    },
    responseAgeDays: { PHQ9: 2, GAD7: 2 },
  },
  {
    id: 'amara-bello',
    displayName: 'Amara Bello',
    dateOfBirth: '1989-05-14',
    pronouns: 'she/her',
    expert: primaryExpert,
    historyDayCount: 60,
    recentMoods: '443454434454-4',
    totals: { PHQ9: [10, 9, 9, 8, 7, 7, 6, 4], GAD7: [9, 8, 8, 7, 6, 6, 5, 5] },
    responseAgeDays: { PHQ9: 5, GAD7: 5 },
  },
  {
    id: 'noah-fischer',
    displayName: 'Noah Fischer',
    dateOfBirth: '1995-12-06',
    pronouns: 'he/him',
    expert: primaryExpert,
    historyDayCount: 45,
    recentMoods: '23333433434434',
    totals: { PHQ9: [17, 16, 16, 15, 14, 8], GAD7: [11, 10, 10, 9, 8, 6] },
    responseAgeDays: { PHQ9: 1, GAD7: 1 },
  },
  {
    id: 'zoe-martin',
    displayName: 'Zoë Martin',
    dateOfBirth: '1999-03-27',
    pronouns: 'she/they',
    expert: secondExpert,
    historyDayCount: 45,
    recentMoods: '33433343-34333',
    totals: { PHQ9: [13, 13, 12, 12, 11, 10], GAD7: [10, 9, 9, 9, 8, 8] },
    responseAgeDays: { PHQ9: 6, GAD7: 6 },
  },
  {
    id: 'omar-haddad',
    displayName: 'Omar Haddad',
    dateOfBirth: '1980-08-11',
    pronouns: 'he/him',
    expert: null,
    historyDayCount: 3,
    recentMoods: '33-',
    totals: { PHQ9: [9], GAD7: [7] },
    responseAgeDays: { PHQ9: 2, GAD7: 2 },
  },
  {
    id: 'hana-novak',
    displayName: 'Hana Novák',
    dateOfBirth: '1993-10-19',
    pronouns: 'she/her',
    expert: secondExpert,
    historyDayCount: null,
    recentMoods: '',
    totals: { PHQ9: [], GAD7: [] },
    responseAgeDays: { PHQ9: 0, GAD7: 0 },
  },
];
