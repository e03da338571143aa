/** Every Firestore collection is named here. */
export const COLLECTIONS = {
  users: 'users',
  patients: 'patients',
  patientSummaries: 'patientSummaries',
  availabilitySlots: 'availabilitySlots',
  availabilitySchedules: 'availabilitySchedules',
  appointments: 'appointments',
  assignments: 'assignments',
  auditLogEntries: 'auditLogEntries',
  config: 'config',
  // No client can read or write the collections below.
  signInRequests: 'signInRequests',
  signInCodes: 'signInCodes',
  invitations: 'invitations',
  dataKeys: 'dataKeys',
  deviceTokens: 'deviceTokens',
  notificationDeliveries: 'notificationDeliveries',
  deletionRequests: 'deletionRequests',
  rateLimits: 'rateLimits',
} as const;

export const PATIENT_COLLECTIONS = [
  'moodEntries',
  'healthSamples',
  'journalEntries',
  'reminders',
  'safetyPlans',
  'messages',
  'medications',
  'doseLogs',
  'questionnaireResponses',
  'riskFlags',
  'chatMessages',
  'pointsEvents',
  'consentRecords',
  'privateState',
] as const;
export type PatientCollection = (typeof PATIENT_COLLECTIONS)[number];

export const CLINIC_CONFIG_PATH = `${COLLECTIONS.config}/clinic`;

export function getUserPath(userId: string): string {
  return `${COLLECTIONS.users}/${userId}`;
}

export function getNotificationsPath(userId: string): string {
  return `${getUserPath(userId)}/notifications`;
}

export function getPatientPath(patientId: string): string {
  return `${COLLECTIONS.patients}/${patientId}`;
}

export function getPatientCollectionPath(patientId: string, collection: PatientCollection): string {
  return `${getPatientPath(patientId)}/${collection}`;
}

export function getPatientDocumentPath(
  patientId: string,
  collection: PatientCollection,
  documentId: string
): string {
  return `${getPatientCollectionPath(patientId, collection)}/${documentId}`;
}

export function getPatientSummaryPath(patientId: string): string {
  return `${COLLECTIONS.patientSummaries}/${patientId}`;
}

export function getAppointmentPath(appointmentId: string): string {
  return `${COLLECTIONS.appointments}/${appointmentId}`;
}

export function getSignalingMessagesPath(appointmentId: string): string {
  return `${getAppointmentPath(appointmentId)}/signalingMessages`;
}
