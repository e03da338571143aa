import {
  HOUR_MS,
  getPatientDocumentPath,
  getSignalingMessagesPath,
  getUserPath,
} from '@seaglass/domain/core';
import { HEALTH_CONSENT_VERSION } from '@seaglass/domain/health';
import { createMessage } from '@seaglass/domain/message';

import { defaultClinicConfig } from '../../dev/builders/accounts';
import { storeSlot } from '../../dev/builders/appointments';
import { buildJournalEntry } from '../../dev/builders/journal-entries';
import { defaultMedicationDetails } from '../../dev/builders/medications';
import { buildSafetyPlan } from '../../dev/builders/safety-plans';
import { callables, jobs } from '../src/features';
import { PATIENT_DETAILS } from './admin-scenario';
import { START_AT } from './appointment-scenario';
import { clientDocuments } from './client-documents';
import { createTriggerRunner } from './database-scan';
import { requestSignInCode } from './request-sign-in-code';

export const JOURNAL_TEXT = 'Only for my journal 今天 🙂';
export const CHAT_TEXT = 'Only for the companion';
export const PUSH_ID = 'secret-push-id';
export const CHANGED_EMAIL = 'zoe.new@example.com';

export function getLastCode({ emailSender }, address) {
  return emailSender.sentEmails.findLast(({ to }) => to === address)?.text.match(/\b\d{6}\b/)?.[0];
}

/** Takes one patient through every feature, by the real callables, triggers and jobs. */
export async function createFullHistory(backend) {
  const { context } = backend;
  const runTriggers = createTriggerRunner(context);
  const runJobs = (...names) =>
    Promise.all(jobs.filter(({ name }) => names.includes(name)).map(({ run }) => run(context)));
  const call = (name, caller, input?) =>
    backend.call(
      callables.find(({ contract }) => contract.name === name),
      caller,
      input
    );
  const [expert, admin] = await Promise.all([backend.addExpert(), backend.addAdmin()]);

  async function onboardPatient() {
    const { email, displayName } = PATIENT_DETAILS;
    const { invitation } = await call('createPatient', admin, {
      ...PATIENT_DETAILS,
      expertId: expert.id,
    });
    await requestSignInCode(backend, { email, inviteCode: invitation.code });
    const code = getLastCode(context, email);
    await call('verifyCode', null, { email, code, clientType: 'phone', installationId: 'phone' });
    // The phone's exchange of the custom token creates this user.
    await context.auth.createUser({ uid: invitation.userId });
    const user = await backend.getDocument(getUserPath(invitation.userId));
    await call('acceptConsent', user, {
      documentVersion: defaultClinicConfig.consentVersion,
      privacyAccepted: true,
      termsAccepted: true,
      disclaimerAccepted: true,
    });
    await call('saveUserProfile', user, { displayName, timezone: 'America/New_York' });
    await call('requestEmailChange', user, { email: CHANGED_EMAIL });
    await call('confirmEmailChange', user, {
      email: CHANGED_EMAIL,
      code: getLastCode(context, CHANGED_EMAIL),
    });
    const registration = { platform: 'ios', pushId: PUSH_ID };
    await call('registerDeviceToken', user, { installationId: 'phone', registration });
    return user;
  }

  const patient = await onboardPatient();
  const patientId = patient.id;
  const { dataKey } = await call('getDataKey', patient);
  const now = context.clock.getCurrentTime();

  async function writeFromPhone() {
    await call('acceptHealthConsent', patient, { documentVersion: HEALTH_CONSENT_VERSION });
    const documents = {
      moodEntries: clientDocuments.moodEntries,
      healthSamples: clientDocuments.healthSamples,
      reminders: { ...clientDocuments.reminders, userId: patientId },
      journalEntries: buildJournalEntry(patient, dataKey, { text: JOURNAL_TEXT, createdAt: now }),
      safetyPlans: buildSafetyPlan(patientId, now),
      messages: createMessage({
        id: 'message',
        patientId,
        senderId: patientId,
        body: 'Hello',
        createdAt: now,
      }),
    };
    for (const [collection, data] of Object.entries(documents)) {
      await backend.write(getPatientDocumentPath(patientId, collection, data.id), {
        ...data,
        patientId,
      });
    }
  }

  async function callCareFeatures() {
    await call('setSafetyPlanSharing', patient, { isShared: true });
    await call('setCompanionConsent', patient, { isAccepted: true });
    await call('sendChatMessage', patient, { messageId: 'chat', text: CHAT_TEXT });
    const answers = [0, 0, 0, 0, 0, 0, 0, 0, 2];
    await call('submitQuestionnaire', patient, {
      id: 'response',
      type: 'PHQ9',
      answers,
      submittedAt: now,
    });
    const medicationId = 'sertraline';
    await call('saveMedication', expert, {
      patientId,
      medicationId,
      details: defaultMedicationDetails,
    });
    const slot = { medicationId, localDate: '2027-01-12', localTime: '09:00', revisionCount: 1 };
    await call('recordDose', patient, { ...slot, status: 'taken', recordedAt: now, version: now });
    await call('recordPatientAccess', expert, { patientId });
  }

  async function bookVisit(appointmentId, startAt) {
    const { id: slotId } = await storeSlot(context, expert.id, startAt);
    await call('bookAppointment', patient, { appointmentId, patientId, slotId });
    await call('confirmAppointment', expert, { appointmentId, slotId });
  }

  await writeFromPhone();
  await callCareFeatures();
  await bookVisit('call', START_AT);
  await bookVisit('upcoming', START_AT + 48 * HOUR_MS);
  await runTriggers();

  // By the time of the call, the flag is overdue and the message is unread.
  context.clock.setTime(new Date(START_AT).toISOString());
  await runJobs('escalateRiskFlags', 'emailUnreadMessages');
  await call('joinAppointment', patient, { appointmentId: 'call' });
  await call('joinAppointment', expert, { appointmentId: 'call' });
  const offer = { ...clientDocuments.signalingMessages, patientId, senderId: patientId };
  await backend.write(`${getSignalingMessagesPath('call')}/${offer.id}`, offer);
  await requestSignInCode(backend, { email: CHANGED_EMAIL });

  return { patient, expert, admin, dataKey, call, runTriggers };
}
