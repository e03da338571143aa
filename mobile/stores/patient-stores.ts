import type { PatientDependencies } from '@/adapters/dependencies';

import { type AppointmentStore, createAppointmentStore } from './appointment-store';
import { type CompanionStore, createCompanionStore } from './companion-store';
import { type SafetyPlanStore, createSafetyPlanStore } from './safety-plan-store';
import type { PatientContext } from './core/patient-context';
import type { Session } from './core/session';
import { type MoodStore, createMoodStore } from './mood-store';
import { type MessageStore, createMessageStore } from './message-store';
import { type NotificationStore, createNotificationStore } from './notification-store';
import { type MedicationStore, createMedicationStore } from './medication-store';
import { openPatientContext } from './open-patient-context';
import { type ReminderStore, createReminderStore } from './reminder-store';
import { type SupportStore, createSupportStore } from './support-store';
import { type QuestionnaireStore, createQuestionnaireStore } from './questionnaire-store';

/** One patient's stores, created at sign-in and dropped at sign-out. */
export interface PatientStores extends PatientContext {
  appointment: AppointmentStore;
  companion: CompanionStore;
  safetyPlan: SafetyPlanStore;
  mood: MoodStore;
  medication: MedicationStore;
  reminder: ReminderStore;
  message: MessageStore;
  notification: NotificationStore;
  support: SupportStore;
  questionnaire: QuestionnaireStore;
}

export async function openPatientStores(
  dependencies: PatientDependencies,
  session: Session
): Promise<PatientStores> {
  const context = await openPatientContext(dependencies, session);
  const mood = createMoodStore(context);
  const questionnaire = createQuestionnaireStore(context);
  const stores: PatientStores = {
    ...context,
    companion: createCompanionStore(context),
    safetyPlan: createSafetyPlanStore(context),
    medication: createMedicationStore(context),
    reminder: createReminderStore(context),
    appointment: createAppointmentStore(context),
    message: createMessageStore(context),
    notification: createNotificationStore(context),
    support: createSupportStore(context),
    mood,
    questionnaire,
  };
  context.outbox.start();
  return stores;
}
