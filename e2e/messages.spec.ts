import { expect, expectAccessible, listMail, listPushes, startSession, test } from './support';
import { submitPhq9 } from './support/patient-activity';

const LITERAL_TEXT = '今天 مرحبا 🙂 <b>& =1+1';
/** What a 300-pixel keyboard leaves of a 360×640 screen. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 360, height: 340 };

test('a patient and an expert exchange messages and alerts live, with E7 and E20', async ({
  backend,
  patientPage,
  portalPage,
}) => {
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  await Promise.all([
    startSession(portalPage, expert, '/expert/messages'),
    startSession(patientPage, patient),
  ]);
  await patientPage.getByRole('tab', { name: /Care/ }).click();
  await patientPage.getByRole('button', { name: /^Messages/ }).click();
  const patientField = patientPage.getByRole('textbox', { name: 'Message' });
  const sendButton = patientPage.getByRole('button', { name: 'Send', exact: true });

  await test.step('E20: the message reaches the inbox literally, and is read on opening', async () => {
    await patientField.fill(LITERAL_TEXT);
    await sendButton.click();
    await expect(patientPage.getByText('Sent', { exact: true })).toBeVisible();
    await portalPage.getByRole('link', { name: /Sam Rivera, 1 unread/ }).click();
    await expect(portalPage.getByRole('region').getByText(LITERAL_TEXT)).toBeVisible();
    await expect(patientPage.getByText('Read', { exact: true })).toBeVisible();
  });

  await test.step('the reply appears without a reload, and is pushed', async () => {
    await portalPage.getByRole('textbox', { name: 'Message' }).fill('Thank you, Sam.');
    await portalPage.keyboard.press('Control+Enter');
    await expect(patientPage.getByText('Thank you, Sam.')).toBeVisible();
    await expect(portalPage.getByText('Read', { exact: true })).toBeVisible();
    await expect.poll(() => listPushes(patient.id)).toMatchObject([{ title: 'New message' }]);
    await expectAccessible(patientPage);
  });

  await test.step('E7: the field, Send and Crisis help fit above a keyboard', async () => {
    await patientPage.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
    await patientField.fill('A long message. '.repeat(60));
    const crisisButton = patientPage.getByRole('button', { name: 'Crisis help' });
    for (const control of [patientField, sendButton, crisisButton]) {
      await expect(control).toBeInViewport({ ratio: 1 });
    }
  });

  await test.step('a flag reaches the expert by banner, push and e-mail', async () => {
    await submitPhq9(backend, patient, 1);
    await expect(portalPage.getByText('Sam Rivera has an open flag')).toBeVisible();
    await expect
      .poll(() => listPushes(expert.id))
      .toContainEqual(expect.objectContaining({ title: 'Your review is needed' }));
    await expect
      .poll(async () => (await listMail(expert.email))[0]?.subject)
      .toBe('Your review is needed');
    await expectAccessible(portalPage);
    await portalPage.getByRole('button', { name: 'Review', exact: true }).click();
    await expect(portalPage).toHaveURL(`/expert/patients/${patient.id}`);
  });
});
