import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { addRecord, type MailRecord } from './records';

function toMailRecord(mail: ParsedMail, recipients: string[]): MailRecord {
  return {
    to: recipients.map((address) => address.toLowerCase()),
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || null,
    attachments: mail.attachments.map(({ filename, contentType, content }) => ({
      filename: filename ?? null,
      contentType,
      content: content.toString('utf8'),
    })),
    receivedAt: Date.now(),
  };
}

/** An SMTP server that adds every message to `mail` and relays none. */
export function createSmtpInbox(mail: MailRecord[]): SMTPServer {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback): void {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((parsedMail) => {
        addRecord(mail, toMailRecord(parsedMail, recipients));
        callback();
      }, callback);
    },
  });
  // A reload of the functions resets their open connections, which must not stop the inbox.
  server.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  return server;
}
