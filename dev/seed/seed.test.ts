import { createTestBackend } from '../../backend/test-support/test-backend';
import { seedClinic } from '.';
import { testLogins } from './test-logins';

const backend = createTestBackend();

describe('seedClinic', () => {
  it('stores the clinic that the test logins and the docs describe', async () => {
    await seedClinic(backend.context);

    const users = await backend.listDocuments('users');
    const summaries = await backend.listDocuments('patientSummaries');
    const activeEmails = users.filter((user) => user.status === 'active').map((user) => user.email);
    expect(activeEmails.sort()).toEqual(testLogins.map((login) => login.email).sort());
    expect(
      summaries.flatMap(({ id, openFlags }) => openFlags.map(({ source }) => [id, source]))
    ).toEqual([
      ['jon-weber', 'mood_low_streak'],
      ['priya-nair', 'gad7_severe'],
    ]);
    expect(summaries.find(({ id }) => id === 'luis-ortega').lastActivityDate).toBe('2027-01-03');
    expect(summaries.find(({ id }) => id === 'sam-rivera').scores.PHQ9).toEqual({
      total: 12,
      previousTotal: 11,
      submittedAt: Date.parse('2027-01-05T07:40:00-05:00'),
    });
  });
});
