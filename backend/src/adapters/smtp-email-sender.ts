import { SECOND_MS } from '@seaglass/domain/core';

import type { EmailSender } from './email-sender';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function createSmtpEmailSender(smtpUrl: string, from: string): EmailSender {
  return {
    async send({ calendarEvent, ...message }) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: smtpUrl,
        // Otherwise an `smtp:` server that offers no STARTTLS gets sign-in codes in clear text.
        requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from, icalEvent: calendarEvent });
    },
  };
}
