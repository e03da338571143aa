import fc from 'fast-check';

import { DAY_MS } from '../core';
import { getNextAlertAt, hasActiveExpert } from './escalation';
import { isChannelEnabled } from './preferences';
import { pushDataSchema, pushRegistrationSchema } from './push';
import { getSupportState } from './support';

describe('escalation', () => {
  it('schedules the next step in the future, and the same step until it is due', () => {
    const sources = fc.constantFrom('phq9_item9', 'phq9_severe', 'gad7_severe', 'mood_low_streak');
    fc.assert(
      fc.property(sources, fc.nat(), fc.nat(10 * DAY_MS), (source, alertsStartedAt, elapsedMs) => {
        const flag = { source, alertsStartedAt };
        const nextAlertAt = getNextAlertAt(flag, alertsStartedAt + elapsedMs);
        expect(nextAlertAt).toBeGreaterThan(alertsStartedAt + elapsedMs);
        expect(getNextAlertAt(flag, nextAlertAt - 1)).toBe(nextAlertAt);
      }),
      { seed: 1 }
    );
  });

  it('counts a covering expert as available', () => {
    const expertAbsence = { endDate: '2027-01-20', coveringExpertId: 'cover' };
    expect(
      hasActiveExpert({ assignedExpertId: 'own', expertIds: ['own', 'cover'], expertAbsence }, [
        { id: 'cover', status: 'active' },
      ])
    ).toBe(true);
  });
});

it('keeps flag alerts on whatever is stored', () => {
  expect(isChannelEnabled({ risk_flag: { push: false, email: false } }, 'risk_flag', 'push')).toBe(
    true
  );
});

describe('pushRegistrationSchema', () => {
  function isAccepted(pushId) {
    const keys = { p256dh: 'B'.repeat(87), auth: 'a'.repeat(22) };
    return pushRegistrationSchema.safeParse({ platform: 'web', pushId, keys }).success;
  }

  it.each([
    'https://fcm.googleapis.com/fcm/send/abc',
    'https://updates.push.services.mozilla.com/wpush/v2/abc',
    'https://web.push.apple.com/abc',
    'https://wns2-bl2p.notify.windows.com/w/?token=abc',
  ])('accepts %s', (endpoint) => expect(isAccepted(endpoint)).toBe(true));

  it.each([
    'http://fcm.googleapis.com/fcm/send/abc',
    'https://push.example/abc',
    'https://fcm.googleapis.com.example/abc',
    'https://fcm.googleapis.com@push.example/abc',
  ])('refuses %s', (endpoint) => expect(isAccepted(endpoint)).toBe(false));
});

it.each(['https://other.example', '//other.example'])('refuses the push link %s', (link) => {
  expect(pushDataSchema.safeParse({ userId: 'a', notificationId: 'b', link }).success).toBe(false);
});

describe('getSupportState', () => {
  const response = { id: 'new', item9: 1, submittedAt: 10, receivedAt: 11 };
  const flag = { responseId: 'new', answeredAt: 10, acknowledgedAt: null };
  const seenFlag = { ...flag, acknowledgedAt: 20 };

  it.each([
    ['nothing for an answer of 0', { ...response, item9: 0 }, null, 30, null],
    ['unsent while the response is queued', { ...response, receivedAt: null }, null, 30, 'unsent'],
    ['waiting until the flag is acknowledged', response, flag, 30 * DAY_MS, 'waiting'],
    ['seen after the acknowledgement', response, seenFlag, 30, 'seen'],
    ['nothing three days later', response, seenFlag, 20 + 3 * DAY_MS, null],
    [
      'waiting when only an older flag was seen',
      response,
      { ...seenFlag, responseId: 'old', answeredAt: 1 },
      30,
      'waiting',
    ],
  ])('says %s', (_, latestResponse, latestFlag, now, expectedState) => {
    expect(getSupportState(latestResponse, latestFlag, now)).toBe(expectedState);
  });
});
