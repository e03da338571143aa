import { urls } from '../urls';

/** Runs the job called `name`, or every job. Rejects when one fails. */
export async function runScheduledJobs(name?: string): Promise<void> {
  const query = name ? `?${new URLSearchParams({ name })}` : '';
  const response = await fetch(`${urls.functions}/runScheduledJobs${query}`, { method: 'POST' });
  if (!response.ok) {
    throw new Error(`runScheduledJobs answered ${response.status}: ${await response.text()}`);
  }
}
