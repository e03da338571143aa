import type { Page } from '@playwright/test';
import { getPatientDocumentPath } from '@seaglass/domain/core';

import { buildSafetyPlan } from '../../dev/builders/safety-plans';
import { captureScreen, expect, expectAccessible, goOffline, signIn, test } from '../support';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByLabel('Message to the companion').fill(text);
  await clickButton(page, 'Send');
}

async function captureAccessibleScreen(page: Page, name: string): Promise<void> {
  await captureScreen(page, name);
  await expectAccessible(page);
}

test('companion', async ({ backend, patientPage: page }) => {
  const patient = await backend.addPatient({ expert: await backend.addExpert() });
  await signIn(page, patient.email);
  await page.getByRole('tab', { name: 'Companion' }).click();
  await expect(page.getByText('Before you start')).toBeVisible();
  await captureAccessibleScreen(page, 'companion/consent');
  await clickButton(page, 'Agree and start');
  await expect(page.getByText('What would you like to talk about?')).toBeVisible();
  await captureAccessibleScreen(page, 'companion/starters');
  await sendMessage(page, "I keep replaying a meeting from work and can't switch off.");
  await expect(page.getByText('That sounds tiring')).toBeVisible();
  await captureAccessibleScreen(page, 'companion/chat');
  await clickButton(page, 'Chat options');
  await captureScreen(page, 'companion/options');
  await clickButton(page, 'Close');
  await goOffline(page);
  await sendMessage(page, "I don't want to be here anymore");
  await expect(page.getByRole('button', { name: 'Call 988' })).toBeVisible();
  await captureScreen(page, 'companion/crisis-sheet');
  await clickButton(page, 'Close');
  await captureAccessibleScreen(page, 'companion/offline');
});

test('exercises and a new safety plan', async ({ backend, patientPage: page }) => {
  const patient = await backend.addPatient({ expert: await backend.addExpert() });
  await signIn(page, patient.email);
  await clickButton(page, 'Safety plan');
  await expect(page.getByText('A plan for hard moments')).toBeVisible();
  await captureAccessibleScreen(page, 'safety-plan/empty');

  await clickButton(page, /Slow breathing/);
  await captureAccessibleScreen(page, 'exercise/breathing');
  await clickButton(page, 'Close');
  await clickButton(page, /Five-senses grounding/);
  await clickButton(page, 'Next');
  await captureAccessibleScreen(page, 'exercise/grounding');
  for (const name of ['Next', 'Next', 'Next', 'Finish']) await clickButton(page, name);
  await captureScreen(page, 'exercise/end');
  await clickButton(page, 'Done');

  await clickButton(page, 'Make my plan');
  await clickButton(page, "I can't sleep");
  await clickButton(page, 'Add another');
  await page.getByLabel('Sign 2', { exact: true }).fill('I stop answering messages');
  await captureAccessibleScreen(page, 'safety-plan/step');
  for (const stepNumber of [2, 3, 4]) {
    await clickButton(page, 'Next');
    await expect(page.getByText(`Step ${stepNumber} of 6`)).toBeVisible();
  }
  await page.getByLabel('Name 1', { exact: true }).fill('Maya');
  await page.getByLabel('Phone number 1').fill('call her');
  await clickButton(page, 'Next');
  await captureAccessibleScreen(page, 'safety-plan/contact-error');
});

test('a shared safety plan', async ({ backend, patientPage: page, portalPage }) => {
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  const plan = buildSafetyPlan(patient.id, backend.context.clock.getCurrentTime());
  await backend.setDocuments({
    [getPatientDocumentPath(patient.id, 'safetyPlans', plan.id)]: plan,
  });
  await signIn(page, patient.email);
  await clickButton(page, 'Safety plan');
  await expect(page.getByText('Take a warm shower')).toBeVisible();
  await captureAccessibleScreen(page, 'safety-plan/plan');
  await page.getByRole('switch').click();
  await expect(page.getByText('They can read your plan')).toBeVisible();
  await captureScreen(page, 'safety-plan/sharing');

  await signIn(portalPage, expert.email);
  await portalPage.getByText(patient.displayName).first().click();
  await clickButton(portalPage, 'View safety plan');
  await expect(portalPage.getByText('Take a warm shower')).toBeVisible();
  await captureAccessibleScreen(portalPage, 'expert/safety-plan');
});
