import type { Dialer } from '@/adapters/dialer';

async function rejectAction(): Promise<void> {
  throw new Error('The browser preview has no dialer');
}

/** Behaves like a tablet without telephony, so the screens show the number instead. */
export const previewDialer: Dialer = { openCall: rejectAction, openTextMessage: rejectAction };
