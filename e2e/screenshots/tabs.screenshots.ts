import { getPatientPath } from '@seaglass/domain/core';

import {
  captureScreen,
  expect,
  goOffline,
  navigateTo,
  signIn,
  startSession,
  test,
} from '../support';
import { answerItems } from '../support/patient-steps';
import { applyPhoneTextScale } from './large-text';
import { captureWithText, pressButton } from './steps';

test.describe.configure({ mode: 'parallel' });

test('a first day', async ({ backend, patientPage: page }) => {
  const patient = await backend.addPatient();
  await startSession(page, patient);
  await pressButton(page, 'Not now');
  await page.getByRole('tab', { name: 'Care' }).click();
  await captureWithText(page, 'No expert yet', 'tabs/care-no-expert');
  await page.getByRole('tab', { name: 'Home' }).click();

  await pressButton(page, /PHQ-9/);
  await answerItems(page, Array(9).fill(0));
  await pressButton(page, 'Finish');
  await captureWithText(page, 'has received your answers', 'tabs/questionnaire-received');
  await pressButton(page, 'Done');

  const refusal = { error: { status: 'INVALID_ARGUMENT', details: { reason: 'invalid_input' } } };
  await page.route('**/submitQuestionnaire', (route) =>
    route.fulfill({ status: 400, json: refusal })
  );
  await pressButton(page, /GAD-7/);
  await answerItems(page, Array(7).fill(1));
  await pressButton(page, 'Finish');
  await pressButton(page, 'Done');
  await captureWithText(page, "couldn't be sent", 'tabs/home-unsent');
  await pressButton(page, 'Review');
  await captureWithText(page, 'GAD-7 answers', 'tabs/unsent');
  await pressButton(page, 'Discard');
  await captureWithText(page, 'Discard this?', 'tabs/unsent-discard');
  await pressButton(page, 'Cancel');
  await page.unroute('**/submitQuestionnaire');
  await pressButton(page, 'Retry');
  await captureWithText(page, 'Nothing needs your attention', 'tabs/unsent-empty');
  await pressButton(page, 'Back to Home');
  await captureWithText(page, 'Nothing is due', 'tabs/home-nothing-due');

  await page.getByRole('tab', { name: 'You' }).click();
  await pressButton(page, 'Sign out');
  await captureWithText(page, 'Sign out of Seaglass?', 'tabs/sign-out');
  await pressButton(page, 'Cancel');

  const patientDocument = backend.context.firestore.doc(getPatientPath(patient.id));
  await patientDocument.update({ consentVersion: 'outdated' });
  await expect(page.getByText('An update')).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'tabs/consent-renewal-offline');
});

test('notification permissions', async ({ backend, patientPage: page }) => {
  await startSession(page, await backend.addPatient());
  await page.goto('/reminders?notifications=undetermined');
  await captureWithText(page, 'To get reminders', 'permissions/reminders-undetermined');
  await page.goto('/reminders?notifications=denied');
  await captureWithText(page, "Reminders can't reach you", 'permissions/reminders-denied');
  await navigateTo(page, '/settings/notifications');
  await captureWithText(page, 'Open Settings', 'permissions/push-denied');
});

test('sign-in failures', async ({ patientPage: page }) => {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill('sam@');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in-invalid');
  await goOffline(page);
  await page.getByRole('textbox', { name: 'Email' }).fill('sam@example.com');
  await pressButton(page, 'Send code');
  await captureWithText(page, 'Connect to sign in', 'sign-in-offline');
});

/** The main screens, each with a text that shows once it has loaded. */
const LARGE_TEXT_SCREENS = [
  ['home', '/', 'points'],
  ['trends', '/trends', 'Average mood'],
  ['companion', '/companion', 'An AI'],
  ['care', '/care', 'Next dose'],
  ['you', '/you', 'For you'],
  ['mood-log', '/mood/log?score=2', 'Save mood'],
  ['mood-history', '/mood/history', 'Add a mood'],
  ['questionnaire', '/questionnaires/PHQ9', 'check-in'],
  ['booking', '/appointments/book', 'Times in'],
  ['medications', '/medications', 'Remind me'],
  ['messages', '/messages', 'can see this'],
  ['appointments', '/appointments', 'Times in'],
  ['journal', '/journal', 'Just for you'],
  ['safety-plan', '/safety-plan', 'For right now'],
  ['rewards', '/rewards', 'History'],
  ['settings', '/settings', 'App lock'],
];

test('Care and You, and the main screens at 200% text', async ({ patientPage: page }) => {
  await signIn(page, 'sam@example.com');
  await page.getByRole('tab', { name: 'Care' }).click();
  await captureWithText(page, 'Next dose', 'tabs/care');
  await page.getByRole('tab', { name: 'You' }).click();
  await captureWithText(page, 'For you', 'tabs/you');

  for (const [name, url, text] of LARGE_TEXT_SCREENS) {
    await navigateTo(page, url);
    await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await applyPhoneTextScale(page);
    await captureScreen(page, `large-text/${name}`);
  }
});
