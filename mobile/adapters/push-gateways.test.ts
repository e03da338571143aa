import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

import * as Notifications from 'expo-notifications';

import { browserPushGateway } from './browser-push-gateway';
import { phonePushGateway } from './phone-push-gateway';

jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'apns-token' }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const data = { userId: 'ada', notificationId: 'alert-1', link: '/expert/patients/sam' };

describe('phonePushGateway', () => {
  function listLaunchTaps(responseData) {
    Notifications.clearLastNotificationResponse.mockClear();
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data: responseData } } },
    });
    const taps = [];
    phonePushGateway.subscribeToTaps((tap) => taps.push(tap));
    return taps;
  }

  it("registers the operating system's own token", async () => {
    expect(await phonePushGateway.register(null)).toEqual({
      platform: 'ios',
      pushId: 'apns-token',
    });
  });

  it('reports the tap that launched the app, and consumes it', () => {
    expect(listLaunchTaps(data)).toEqual([data]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('leaves a tap on a local reminder to its own handler', () => {
    expect(listLaunchTaps({ link: '/medications' })).toEqual([]);
    expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
  });
});

describe('the service worker', () => {
  async function dispatchEvent(type, event, windows = []) {
    const listeners = {};
    const self = {
      addEventListener: (name, listener) => (listeners[name] = listener),
      registration: { showNotification: jest.fn() },
      clients: { matchAll: async () => windows, openWindow: jest.fn() },
    };
    const source = readFileSync(path.join(__dirname, '../public/push-service-worker.js'), 'utf8');
    class MessageChannel {
      port1 = {};
      port2 = { postMessage: () => this.port1.onmessage() };
    }
    runInNewContext(source, {
      self,
      MessageChannel,
      setTimeout: (callback) => setTimeout(callback),
    });
    await new Promise((resolve) => listeners[type]({ ...event, waitUntil: resolve }));
    return self;
  }

  /** A portal tab whose page can subscribe through `browserPushGateway`. */
  function openTab() {
    const serviceWorker = new EventTarget();
    Object.defineProperty(globalThis, 'navigator', {
      value: { serviceWorker },
      configurable: true,
    });
    globalThis.window = { PushManager: {} };
    return {
      focus: jest.fn(),
      navigate: jest.fn(),
      postMessage: (message, ports) =>
        serviceWorker.dispatchEvent(Object.assign(new Event('message'), { data: message, ports })),
    };
  }

  const clickEvent = { notification: { data, close() {} } };

  it('shows a push', async () => {
    const push = { title: 'Your review is needed', body: 'Open the portal.', data };
    const self = await dispatchEvent('push', { data: { json: () => push } });
    expect(self.registration.showNotification.mock.calls).toMatchObject([
      [push.title, { body: push.body, data }],
    ]);
  });

  it('opens the link in a new window when the portal is closed', async () => {
    const self = await dispatchEvent('notificationclick', clickEvent);
    expect(self.clients.openWindow).toHaveBeenCalledWith(data.link);
  });

  it('hands a click to a signed-in tab without reloading it', async () => {
    const tab = openTab();
    const listener = jest.fn();
    browserPushGateway.subscribeToTaps(listener);
    await dispatchEvent('notificationclick', clickEvent, [tab]);
    expect(listener).toHaveBeenCalledWith(data);
    expect(tab.navigate).not.toHaveBeenCalled();
  });

  it('loads the link in a tab that has timed out', async () => {
    const tab = openTab();
    await dispatchEvent('notificationclick', clickEvent, [tab]);
    expect(tab.navigate).toHaveBeenCalledWith(data.link);
  });
});
