import { absenceFunctions } from './absence';
import { accountFunctions } from './account';
import { adminFunctions } from './admin';
import { appointmentFunctions } from './appointment';
import { assignmentFunctions } from './assignment';
import { auditFunctions } from './audit';
import { availabilityFunctions } from './availability';
import { companionFunctions } from './companion';
import { consentFunctions } from './consent';
import type { FeatureFunctions } from './core';
import { encryptionFunctions } from './encryption';
import { exportFunctions } from './export';
import { healthFunctions } from './health';
import { journalFunctions } from './journal';
import { medicationFunctions } from './medication';
import { messageFunctions } from './message';
import { moodFunctions } from './mood';
import { notificationFunctions } from './notification';
import { questionnaireFunctions } from './questionnaire';
import { riskAlertFunctions } from './risk-alert';
import { riskFlagFunctions } from './risk-flag';
import { safetyPlanFunctions } from './safety-plan';
import { signInFunctions } from './sign-in';
import { userFunctions } from './user';

const features: FeatureFunctions[] = [
  appointmentFunctions,
  availabilityFunctions,
  medicationFunctions,
  absenceFunctions,
  adminFunctions,
  assignmentFunctions,
  signInFunctions,
  encryptionFunctions,
  consentFunctions,
  healthFunctions,
  userFunctions,
  auditFunctions,
  accountFunctions,
  exportFunctions,
  moodFunctions,
  journalFunctions,
  questionnaireFunctions,
  riskFlagFunctions,
  messageFunctions,
  notificationFunctions,
  companionFunctions,
  safetyPlanFunctions,
  riskAlertFunctions,
];

export const callables = features.flatMap((feature) => feature.callables ?? []);
export const triggers = features.flatMap((feature) => feature.triggers ?? []);
export const jobs = features.flatMap((feature) => feature.jobs ?? []);
