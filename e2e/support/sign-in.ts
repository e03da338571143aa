import { expect, type Page } from '@playwright/test';
import type { User } from '@seaglass/domain/user';

import { listMail } from './dev-console';
import { stubCallable } from './stub-callable';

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

async function submitCode(page: Page, code: string): Promise<void> {
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill(code);
  await codeField.press('Enter');
  await codeField.waitFor({ state: 'hidden' });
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
  await submitCode(page, code);
}

/**
 * Opens a real Auth session without the sign-in callables, whose minimum reply duration would block
 * the emulator's one process. The portal opens at `path`; the patient app always opens at Home.
 */
export async function startSession(page: Page, user: User, path = '/'): Promise<void> {
  const { id: userId, role, sessionVersion } = user;
  await page.goto(path);
  // The Auth emulator accepts plain JSON as a custom token.
  const token = JSON.stringify({ uid: userId, claims: { role, sessionVersion } });
  await stubCallable(page, 'requestCode', {});
  await stubCallable(page, 'verifyCode', { token, userId, role });
  const emailField = page.getByRole('textbox', { name: 'Email' });
  await emailField.fill(user.email);
  await page.getByRole('button', { name: 'Send code' }).press('Enter');
  await submitCode(page, '000000');
  await page.unroute('**/requestCode');
  await page.unroute('**/verifyCode');
}
