import { once } from 'node:events';

import type { Stack } from '../launcher/stack';
import { ports } from '../ports';
import { testLogins } from '../seed/test-logins';
import { openClockOffset } from './clock-offset';
import { createConsoleApp } from './console-app';
import type { MailRecord } from './records';
import { runScheduledJobs } from './scheduled-jobs';
import { createSmtpInbox } from './smtp-inbox';

/** Starts the SMTP inbox and the console's HTTP server in this process. */
export async function startConsole({ host, clockFile }: Stack): Promise<void> {
  const mail: MailRecord[] = [];
  const clockOffset = openClockOffset(clockFile);
  const app = createConsoleApp({ testLogins, mail, clockOffset, runScheduledJobs });
  await Promise.all([
    once(createSmtpInbox(mail).listen(ports.smtp, '127.0.0.1'), 'listening'),
    once(app.listen(ports.console, host), 'listening'),
  ]);
}
