import type { Email } from '../adapters/email-sender';
import type { BackendContext } from '../core';
import { renderEmail } from '../email/render-email';
import { CODE_LIFETIME_MINUTES } from '../sign-in/one-time-code';

const UNREQUESTED_NOTICE = "If you didn't ask for this, you can ignore this email.";

export function renderChangeCodeEmail(
  { settings }: BackendContext,
  to: string,
  code: string
): Email {
  return renderEmail(settings, {
    to,
    subject: 'Confirm your new email address',
    paragraphs: [
      `Enter this code in Seaglass to use this address from now on. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      UNREQUESTED_NOTICE,
    ],
    code,
  });
}

export function renderAddressInUseEmail({ settings }: BackendContext, to: string): Email {
  return renderEmail(settings, {
    to,
    subject: "This address can't be added",
    paragraphs: [
      `Someone asked to use this address in Seaglass, but it isn't available. Nothing has changed. If that was you, choose another address or contact ${settings.CLINIC_NAME}.`,
      UNREQUESTED_NOTICE,
    ],
  });
}

/** It omits the new address, because someone else may now read the old mailbox. */
export function renderAddressChangedEmail({ settings }: BackendContext, to: string): Email {
  return renderEmail(settings, {
    to,
    subject: 'Your email address has changed',
    paragraphs: [
      'Your Seaglass account now uses another email address.',
      `If you didn't make this change, contact ${settings.CLINIC_NAME} right away.`,
    ],
  });
}
