import type { PatientDependencies } from '@/adapters/dependencies';

import type { PatientContext } from './core/patient-context';
import type { Session } from './core/session';
import { type MoodStore, createMoodStore } from './mood-store';
import { openPatientContext } from './open-patient-context';
import { type QuestionnaireStore, createQuestionnaireStore } from './questionnaire-store';

/** One patient's stores, created at sign-in and dropped at sign-out. */
export interface PatientStores extends PatientContext {
  mood: MoodStore;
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
    mood,
    questionnaire,
  };
  context.outbox.start();
  return stores;
}
