import type { Email } from '../adapters/email-sender';
import type { BackendContext } from '../core';
import { renderEmail } from '../email/render-email';
import { CODE_LIFETIME_MINUTES } from './one-time-code';

const UNREQUESTED_NOTICE = "If you didn't ask to sign in, you can ignore this email.";

export function renderCodeEmail({ settings }: BackendContext, to: string, code: string): Email {
  return renderEmail(settings, {
    to,
    subject: 'Your Seaglass sign-in code',
    paragraphs: [
      `Enter this code to sign in. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      `Keep it to yourself: your clinic will never ask for it. ${UNREQUESTED_NOTICE}`,
    ],
    code,
  });
}

export function renderInvitationRequiredEmail({ settings }: BackendContext, to: string): Email {
  return renderEmail(settings, {
    to,
    subject: 'Your first sign-in needs an invitation code',
    paragraphs: [
      `Go back to the sign-in screen and enter your email together with the invitation code that ${settings.CLINIC_NAME} gave you.`,
      "If you don't have that code, your clinic can give you a new one.",
      UNREQUESTED_NOTICE,
    ],
  });
}
