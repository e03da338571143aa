import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;
const TIMEOUT_MS = 180_000;

/** Polls `url` until it answers with a 2xx status. */
export async function waitUntilAnswering(url: string, request?: RequestInit): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(url, { ...request, signal }).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${TIMEOUT_MS / 1000} seconds. See the log above.`);
}
