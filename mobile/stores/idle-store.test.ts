import { MINUTE_MS } from '@seaglass/domain/core';

import { createIdleStore } from './idle-store';
import type { PortalContext } from './portal-stores';

function createBrowser() {
  const values = new Map<string, string>();
  let now = Date.parse('2027-01-12T09:00:00Z');
  let signedInAt = now;
  const dependencies = {
    clock: { getCurrentTime: () => now },
    storage: {
      getItem: async (key: string) => values.get(key) ?? null,
      setItem: async (key: string, value: string) => void values.set(key, value),
    },
  };
  return {
    advanceMinutes: (minuteCount: number) => (now += minuteCount * MINUTE_MS),
    signIn: () => (signedInAt = now),
    openTab() {
      const signOut = jest.fn();
      const context = { dependencies, session: { signedInAt, signOut } };
      return { ...createIdleStore(context as unknown as PortalContext), signOut };
    },
  };
}

let browser: ReturnType<typeof createBrowser>;
let tab: ReturnType<typeof browser.openTab>;

async function checkAfterMinutes(minuteCount: number, checkedTab = tab) {
  browser.advanceMinutes(minuteCount);
  await checkedTab.checkTimeout();
}

beforeEach(() => {
  browser = createBrowser();
  tab = browser.openTab();
});

it.each([
  [13.9, false],
  [14, true],
])('after %s idle minutes the warning is due: %s', async (minuteCount, isDue) => {
  await checkAfterMinutes(minuteCount);
  expect(tab.store.getState().signOutAt !== null).toBe(isDue);
  expect(tab.signOut).not.toHaveBeenCalled();
});

it('signs out after 15 idle minutes with the reason that keeps the push registration', async () => {
  await checkAfterMinutes(15);
  expect(tab.signOut).toHaveBeenCalledWith('idle');
});

it('restarts the timeout when the warning is answered', async () => {
  await checkAfterMinutes(14.5);
  await tab.extendSession();
  await checkAfterMinutes(13);
  expect(tab.store.getState().signOutAt).toBeNull();
  expect(tab.signOut).not.toHaveBeenCalled();
});

it('does not count the input that wakes a sleeping computer as activity', async () => {
  browser.advanceMinutes(60);
  tab.recordActivity();
  await tab.extendSession();
  expect(tab.signOut).toHaveBeenCalledWith('idle');
});

it('never verifies a tab that is opened after the timeout', async () => {
  await tab.checkTimeout();
  const laterTab = browser.openTab();
  await checkAfterMinutes(15, laterTab);
  expect(laterTab.store.getState().isVerified).toBe(false);
});

it('keeps an idle tab signed in while another tab is used', async () => {
  const otherTab = browser.openTab();
  browser.advanceMinutes(10);
  otherTab.recordActivity();
  await otherTab.checkTimeout();
  await checkAfterMinutes(10);
  expect(tab.signOut).not.toHaveBeenCalled();
});

it('keeps every tab signed in during a call', async () => {
  const otherTab = browser.openTab();
  tab.suspendTimeout();
  await checkAfterMinutes(45);
  await otherTab.checkTimeout();
  expect([...tab.signOut.mock.calls, ...otherTab.signOut.mock.calls]).toEqual([]);
});

it('resumes the timeout after a call', async () => {
  const resumeTimeout = tab.suspendTimeout();
  await checkAfterMinutes(45);
  resumeTimeout();
  await checkAfterMinutes(15);
  expect(tab.signOut).toHaveBeenCalledWith('idle');
});

it("ignores an earlier session's activity time after a new sign-in", async () => {
  await tab.checkTimeout();
  browser.advanceMinutes(600);
  browser.signIn();
  const nextTab = browser.openTab();
  await nextTab.checkTimeout();
  expect(nextTab.store.getState().isVerified).toBe(true);
});
