import type { Email, EmailSender } from '../../backend/src/adapters/email-sender';

export interface FakeEmailSender extends EmailSender {
  sentEmails: Email[];
  isAvailable: boolean;
}

export function createFakeEmailSender(): FakeEmailSender {
  const sender: FakeEmailSender = {
    sentEmails: [],
    isAvailable: true,
    async send(email) {
      if (!sender.isAvailable) throw new Error('The SMTP server is unavailable');
      sender.sentEmails.push(email);
    },
  };
  return sender;
}
