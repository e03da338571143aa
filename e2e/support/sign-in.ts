import { expect, type Page } from '@playwright/test';

import { listMail } from './dev-console';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

async function listSignInCodes(email: string): Promise<string[]> {
  const mail = await listMail(email);
  return mail.flatMap(({ text }) => SIGN_IN_CODE_PATTERN.exec(text) ?? []);
}

/** Runs `requestCode`, and returns the code that it causes to be e-mailed to `email`. */
export async function receiveSignInCode(
  email: string,
  requestCode: () => Promise<void>
): Promise<string> {
  const previousCount = (await listSignInCodes(email)).length;
  await requestCode();
  await expect
    .poll(async () => (await listSignInCodes(email)).length, `a sign-in code for ${email}`)
    .toBeGreaterThan(previousCount);
  const [code = ''] = await listSignInCodes(email);
  return code;
}

/** Signs in through the real form and the e-mailed code, on either side. */
export async function signIn(page: Page, email: string, invitationCode?: string): Promise<void> {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  if (invitationCode) {
    await page.getByRole('textbox', { name: 'Invitation code' }).fill(invitationCode);
  }
  const code = await receiveSignInCode(email, () =>
    page.getByRole('button', { name: 'Send code' }).click()
  );
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(codeField).toBeHidden();
}
