import type { PatientDependencies } from '@/adapters/dependencies';

import { type AppLockStore, openAppLockStore } from './app-lock-store';
import { type AppointmentStore, createAppointmentStore } from './appointment-store';
import { type CallStore, createCallStore } from './call-store';
import { type CompanionStore, createCompanionStore } from './companion-store';
import type { PatientContext } from './core/patient-context';
import type { Session } from './core/session';
import { type ExportStore, createExportStore } from './export-store';
import { type HealthStore, createHealthStore } from './health-store';
import { type JournalStore, createJournalStore } from './journal-store';
import { type MedicationStore, createMedicationStore } from './medication-store';
import { type MessageStore, createMessageStore } from './message-store';
import { type MoodStore, createMoodStore } from './mood-store';
import { type NotificationStore, createNotificationStore } from './notification-store';
import { openPatientContext } from './open-patient-context';
import { type PrivacyStore, createPrivacyStore } from './privacy-store';
import { type QuestionnaireStore, createQuestionnaireStore } from './questionnaire-store';
import { type ReminderStore, createReminderStore } from './reminder-store';
import { type SafetyPlanStore, createSafetyPlanStore } from './safety-plan-store';
import { type SupportStore, createSupportStore } from './support-store';

/** One patient's stores, created at sign-in and dropped at sign-out. */
export interface PatientStores extends PatientContext {
  appointment: AppointmentStore;
  call: CallStore;
  companion: CompanionStore;
  safetyPlan: SafetyPlanStore;
  journal: JournalStore;
  mood: MoodStore;
  health: HealthStore;
  medication: MedicationStore;
  reminder: ReminderStore;
  message: MessageStore;
  notification: NotificationStore;
  support: SupportStore;
  appLock: AppLockStore;
  dataExport: ExportStore;
  privacy: PrivacyStore;
  questionnaire: QuestionnaireStore;
}

export async function openPatientStores(
  dependencies: PatientDependencies,
  session: Session
): Promise<PatientStores> {
  const context = await openPatientContext(dependencies, session);
  const stores: PatientStores = {
    ...context,
    mood: createMoodStore(context),
    questionnaire: createQuestionnaireStore(context),
    companion: createCompanionStore(context),
    safetyPlan: createSafetyPlanStore(context),
    journal: createJournalStore(context),
    medication: createMedicationStore(context),
    reminder: createReminderStore(context),
    appointment: createAppointmentStore(context),
    call: createCallStore(context),
    message: createMessageStore(context),
    notification: createNotificationStore(context),
    support: createSupportStore(context),
    appLock: await openAppLockStore(context),
    dataExport: createExportStore(context),
    privacy: createPrivacyStore(context),
    health: createHealthStore(context),
  };
  context.outbox.start();
  return stores;
}
