import type { MailRecord, PushRecord } from '../../dev/console/records';
import { urls } from '../../dev/urls';

/** Lists the mail sent to `address`, newest first. */
export async function listMail(address: string): Promise<MailRecord[]> {
  const response = await fetch(`${urls.console}/api/mail?${new URLSearchParams({ to: address })}`);
  return response.json();
}

/** Lists the pushes sent to `userId`, newest first. */
export async function listPushes(userId: string): Promise<PushRecord[]> {
  const response = await fetch(`${urls.console}/api/pushes?${new URLSearchParams({ userId })}`);
  return response.json();
}
