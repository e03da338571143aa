import {
  captureScreen,
  expect,
  expectAccessible,
  goOffline,
  receiveSignInCode,
  signIn,
  test,
} from '../support';
import { answerItems, tickConsentBoxes } from '../support/patient-steps';
import { captureWithText, pressButton } from './steps';

test('a new patient', async ({ backend, patientPage: page }) => {
  const { email } = await backend.addPatient({
    expert: await backend.addExpert(),
    patient: { consentVersion: null, isProfileComplete: false },
  });
  await page.goto('/sign-in');
  await captureWithText(page, 'a code to sign in with', 'sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  const code = await receiveSignInCode(email, () => pressButton(page, 'Send code'));
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill(code.slice(0, 3));
  await captureScreen(page, 'sign-in-code');
  await expectAccessible(page);
  await codeField.fill(code);
  await pressButton(page, 'Continue');

  await captureWithText(page, 'Privacy notice', 'consent');
  await pressButton(page, 'Read the full text: Privacy notice');
  await captureScreen(page, 'consent-full-text');
  await tickConsentBoxes(page);
  await pressButton(page, 'Agree');
  await captureWithText(page, 'One last step', 'profile-setup');
  await pressButton(page, /^Time zone/);
  await captureScreen(page, 'profile-timezone');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await pressButton(page, 'Continue');

  await captureWithText(page, 'PHQ-9', 'home-new');
  await page.getByRole('tab', { name: 'Trends' }).click();
  await expect(page.getByText('Log a mood to see trends.')).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'trends-empty-offline');
  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, 'Log mood: Low');
  for (const name of ['Anxious', 'Tired', 'Work'])
    await page.getByRole('checkbox', { name }).press('Space');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await captureScreen(page, 'mood-log-offline');
  await pressButton(page, 'Save mood');
  await captureWithText(page, 'Logged today', 'home-mood-saved');

  await pressButton(page, /PHQ-9/);
  await answerItems(page, [1, 2, 1, 1]);
  await expect(page.getByText('Question 5 of')).toBeVisible();
  await pressButton(page, 'Previous question');
  await captureScreen(page, 'questionnaire-item');
  await answerItems(page, [1, 0, 2, 1, 0, 2], 4);
  await captureScreen(page, 'questionnaire-last-item');
  await pressButton(page, 'Finish');
  await captureWithText(page, 'Call 988', 'crisis-item-9-offline');
  await pressButton(page, 'Close');
  await captureScreen(page, 'questionnaire-result');
  await expectAccessible(page);
});

test('a patient with history', async ({ patientPage: page }) => {
  await signIn(page, 'sam@example.com');
  await captureWithText(page, 'points', 'home');
  await expectAccessible(page);
  await pressButton(page, 'Crisis help');
  await captureScreen(page, 'crisis');
  await pressButton(page, 'Close');
  await pressButton(page, 'Log mood: Low');
  await captureScreen(page, 'mood-log');
  await pressButton(page, 'Add your own tag');
  await captureScreen(page, 'mood-custom-tag');
  await page.mouse.click(200, 100);
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/trends');
  await captureWithText(page, 'Average mood', 'trends-30');
  await expectAccessible(page);
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('img', { name: /^Mood chart/ }).click();
  await captureScreen(page, 'trends-7');
  await page.getByRole('radio', { name: '90 days' }).click();
  await captureScreen(page, 'trends-90');
  await pressButton(page, 'All check-ins');
  await captureWithText(page, 'A few questions', 'questionnaires');
  await expectAccessible(page);

  await page.goto('/settings/profile');
  await captureWithText(page, 'Emergency contact', 'profile');
});
