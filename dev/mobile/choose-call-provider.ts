import { SECOND_MS } from '@seaglass/domain/core';

import { createBrowserCallProvider } from '@/adapters/call/browser-call-provider';
import type { CreateCallProvider } from '@/adapters/call/call-provider';

import { createFakeCalls } from './fakes/fake-call-provider';
import { FakeVideoView } from './fakes/FakeVideoView';

const SETTING_NAME = 'calls';
const REMOTE_JOIN_DELAY_MS = 3 * SECOND_MS;

/**
 * Opening any address with `?calls=real` or `?calls=fake` sets the provider for that browser. The
 * default is the fake, which the browser's console reaches as `fakeCalls`.
 */
export function chooseCallProvider(side: 'phone' | 'portal'): CreateCallProvider {
  const setting = new URLSearchParams(window.location.search).get(SETTING_NAME);
  if (setting) localStorage.setItem(SETTING_NAME, setting);
  if (localStorage.getItem(SETTING_NAME) === 'real') return createBrowserCallProvider;

  const fakeCalls = createFakeCalls(side === 'phone', FakeVideoView);
  fakeCalls.remoteJoinDelayMs = REMOTE_JOIN_DELAY_MS;
  Object.assign(window, { fakeCalls });
  return fakeCalls.createCallProvider;
}
