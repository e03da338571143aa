import { SECOND_MS } from '@seaglass/domain/core';

import type { EmailSender } from './email-sender';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpEmailSender(smtpUrl: string, from: string): EmailSender {
  return {
    async send({ calendarEvent, ...message }) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from, icalEvent: calendarEvent });
    },
  };
}
