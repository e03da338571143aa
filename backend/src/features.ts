import { accountFunctions } from './account';
import { auditFunctions } from './audit';
import { exportFunctions } from './export';
import { companionFunctions } from './companion';
import { consentFunctions } from './consent';
import { absenceFunctions } from './absence';
import { adminFunctions } from './admin';
import { assignmentFunctions } from './assignment';
import { appointmentFunctions } from './appointment';
import { availabilityFunctions } from './availability';
import type { FeatureFunctions } from './core';
import { medicationFunctions } from './medication';
import { encryptionFunctions } from './encryption';
import { healthFunctions } from './health';
import { journalFunctions } from './journal';
import { moodFunctions } from './mood';
import { questionnaireFunctions } from './questionnaire';
import { riskFlagFunctions } from './risk-flag';
import { safetyPlanFunctions } from './safety-plan';
import { signInFunctions } from './sign-in';
import { userFunctions } from './user';
import { messageFunctions } from './message';
import { notificationFunctions } from './notification';
import { riskAlertFunctions } from './risk-alert';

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
