import type { Locator } from '@playwright/test';
import { getPatientCollectionPath } from '@seaglass/domain/core';
import { ANSWER_LABELS, QUESTIONNAIRES } from '@seaglass/domain/questionnaire';

import { expect, expectAccessible, startSession, test } from './support';
import { answerItems, doubleTextSize, tickConsentBoxes } from './support/patient-steps';

async function expectReachable(control: Locator): Promise<void> {
  await control.scrollIntoViewIfNeeded();
  await expect(control).toBeInViewport({ ratio: 0.98 });
  // Fails when another element covers the control.
  await control.click({ trial: true });
}

test('E6: Agree, Save and every answer can be reached with 200% text on 360x640', async ({
  backend,
  createPage,
}) => {
  const patient = await backend.addPatient({
    expert: await backend.addExpert(),
    patient: { consentVersion: null },
  });
  const page = await createPage('patient', { viewport: { width: 360, height: 640 } });
  await startSession(page, patient);
  await doubleTextSize(page);

  async function pressReachableButton(name: string | RegExp): Promise<void> {
    const button = page.getByRole('button', { name, exact: true });
    await expectReachable(button);
    await button.click();
  }

  await test.step('acceptance 1: Agree stores a ConsentRecord', async () => {
    await tickConsentBoxes(page);
    await expect(page.getByText('Agree', { exact: true })).toHaveCSS('font-size', '34px');
    await expectAccessible(page);
    await pressReachableButton('Agree');
    const records = backend.context.firestore.collection(
      getPatientCollectionPath(patient.id, 'consentRecords')
    );
    await expect.poll(async () => (await records.get()).size).toBe(1);
  });

  await test.step('Save mood', async () => {
    await pressReachableButton('Log mood: Low');
    await expectReachable(page.getByRole('textbox', { name: 'Note' }));
    await expectAccessible(page);
    await pressReachableButton('Save mood');
  });

  await test.step('every PHQ-9 answer, Finish and the crisis line', async () => {
    await page.getByRole('button', { name: /PHQ-9/ }).click();
    for (const [index, item] of QUESTIONNAIRES.PHQ9.items.entries()) {
      const answers = page.getByRole('radiogroup', { name: item });
      for (const name of ANSWER_LABELS) await expectReachable(answers.getByRole('radio', { name }));
      await answerItems(page, [1], index + 1);
    }
    await expect(page.getByRole('button', { name: 'Crisis help' })).toBeInViewport({ ratio: 0.98 });
    await pressReachableButton('Finish');
    await expectReachable(page.getByRole('button', { name: 'Call 988' }));
    await expectAccessible(page);
  });
});
