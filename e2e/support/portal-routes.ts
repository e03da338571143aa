import { type Page, expect } from '@playwright/test';
import { DAY_MS, getPatientDocumentPath } from '@seaglass/domain/core';
import { buildHealthSample } from '@seaglass/domain/health';
import { createMessage } from '@seaglass/domain/message';
import { getLocalDate } from '@seaglass/domain/time';
import type { User } from '@seaglass/domain/user';

import { buildAppointment, storeAppointment } from '../../dev/builders/appointments';
import { buildMedication } from '../../dev/builders/medications';
import type { E2eBackend } from './backend';
import { navigateTo } from './pages';
import { storeMoodEntry, submitPhq9 } from './patient-activity';

export interface PortalRoute {
  /** The route file under `mobile/app/portal`, without its extension. */
  file: string;
  /** Names the test step and the screenshot. */
  name: string;
  path: string;
  /** The document title, without the product name. */
  title: string;
  /** True when the page loads nothing, and so has no loading or error state. */
  isStatic?: boolean;
  isRedirect?: boolean;
  /** The page's tabs, in order. */
  tabs?: string[];
  /** The buttons that open a dialog. */
  dialogButtons?: (string | RegExp)[];
}

const PATIENT_ID = 'PATIENT_ID';
const APPOINTMENT_ID = 'APPOINTMENT_ID';

export const RECORD_TABS = [
  'Overview',
  'Moods',
  'Questionnaires',
  'Medications',
  'Health',
  'Flags',
];

function defineRoute(file: string, title: string, fields: Partial<PortalRoute> = {}): PortalRoute {
  return { file, title, name: file.replace('/', '-'), path: `/${file}`, ...fields };
}

function defineRedirect(file: string, path: string, title: string): PortalRoute {
  return defineRoute(file, title, { name: `redirect from ${path}`, path, isRedirect: true });
}

function defineNotFound(file: string, path: string): PortalRoute {
  return defineRoute(file, 'Page not found', {
    name: `not-found${path.replaceAll('/', '-')}`,
    path,
    isStatic: true,
  });
}

export const PORTAL_ROUTES: Record<'expert' | 'admin', PortalRoute[]> = {
  expert: [
    defineRoute('expert/patients/index', 'Patients', {
      name: 'expert-list',
      path: '/expert/patients',
    }),
    defineRoute('expert/patients/[patientId]', 'Patient record', {
      name: 'expert-record',
      path: `/expert/patients/${PATIENT_ID}`,
      tabs: RECORD_TABS,
      dialogButtons: [/^Acknowledge:/, 'Assign medication'],
    }),
    defineRoute('expert/appointments', 'Appointments', {
      tabs: ['Upcoming', 'Past'],
      dialogButtons: [/^Decline:/, 'Book a visit'],
    }),
    defineRoute('expert/availability', 'Availability', { dialogButtons: ['Add time off'] }),
    defineRoute('expert/messages', 'Messages', {
      path: `/expert/messages?patientId=${PATIENT_ID}`,
    }),
    defineRoute('expert/call/[appointmentId]', 'Video visit', {
      name: 'expert-call',
      path: `/expert/call/${APPOINTMENT_ID}`,
    }),
    defineRoute('expert/notifications', 'Notifications'),
    defineRoute('expert/settings', 'Settings', { isStatic: true }),
    defineRedirect('expert/index', '/expert', 'Patients'),
    defineNotFound('expert/[...unmatched]', '/expert/missing'),
    defineRedirect('index', '/', 'Patients'),
    defineNotFound('+not-found', '/missing'),
    defineRedirect('sign-in', '/sign-in', 'Patients'),
  ],
  admin: [
    defineRoute('admin/coordination', 'Care coordination'),
    defineRoute('admin/patients', 'Patients', { dialogButtons: ['New patient', /^Manage /] }),
    defineRoute('admin/import', 'Import patients', { isStatic: true }),
    defineRoute('admin/staff', 'Staff', { dialogButtons: ['Invite staff'] }),
    defineRoute('admin/assignments', 'Assignments', {
      tabs: ['Patients', 'Absence cover', 'History'],
    }),
    defineRoute('admin/audit-log', 'Audit log'),
    defineRoute('admin/notifications', 'Notifications'),
    defineRoute('admin/settings', 'Settings'),
    defineRedirect('admin/index', '/admin', 'Care coordination'),
    defineNotFound('admin/[...unmatched]', '/admin/missing'),
  ],
};

export interface PortalClinic {
  users: Record<'expert' | 'admin', User>;
  openRoute(page: Page, route: PortalRoute): Promise<void>;
}

/** Stores an expert whose one patient gives every page and tab some content. */
export async function addPortalClinic(backend: E2eBackend): Promise<PortalClinic> {
  const now = backend.context.clock.getCurrentTime();
  const [expert, admin] = await Promise.all([backend.addExpert(), backend.addAdmin()]);
  const patient = await backend.addPatient({ expert, patient: { hasHealthConsent: true } });
  const { id: patientId, timezone } = patient;
  const localDate = getLocalDate(now, timezone);
  const appointment = buildAppointment({ patient, expert, startAt: now });
  const request = buildAppointment({ patient, expert, startAt: now + DAY_MS, status: 'requested' });
  const medication = buildMedication({
    patientId,
    assignedBy: expert.id,
    assignedAt: now - DAY_MS,
    startDate: localDate,
  });
  const message = createMessage({
    id: 'first',
    patientId,
    senderId: patientId,
    body: 'Can we talk about my sleep?',
    createdAt: now,
  });
  const sample = buildHealthSample(
    { patientId, metric: 'steps', localDate, value: 6200 },
    timezone
  );

  await submitPhq9(backend, patient, 1);
  await storeAppointment(backend.context, appointment);
  await storeAppointment(backend.context, request);
  await storeMoodEntry(backend, patient, { score: 2, loggedAt: now, note: 'A heavy morning.' });
  await backend.setDocuments({
    [getPatientDocumentPath(patientId, 'medications', medication.id)]: medication,
    [getPatientDocumentPath(patientId, 'messages', message.id)]: message,
    [getPatientDocumentPath(patientId, 'healthSamples', sample.id)]: sample,
  });

  return {
    users: { expert, admin },
    async openRoute(page, { path, title }) {
      await navigateTo(
        page,
        path.replace(PATIENT_ID, patientId).replace(APPOINTMENT_ID, appointment.id)
      );
      await expect(page).toHaveTitle(`${title} · Seaglass`);
    },
  };
}

export async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.locator('h1')).toBeAttached();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}
