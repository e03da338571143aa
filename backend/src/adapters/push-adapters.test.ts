import { createECDH, randomBytes } from 'node:crypto';

import { decrypt } from 'http_ece';
import { generateVAPIDKeys } from 'web-push';

import { createLoopbackServer } from '../../test-support/loopback-server';
import { createTestBackend } from '../../test-support/test-backend';
import { createDevicePushGateway } from './device-push-gateway';
import { createPushRelayTransport } from './push-relay-transport';
import { createWebPushTransport } from './web-push-transport';

jest.mock('firebase-functions/logger');

const backend = createTestBackend();
const relay = createLoopbackServer();
const pushService = createLoopbackServer();

const data = { userId: 'user-1', notificationId: 'event-1', link: '/messages' };
const message = { title: 'New message', body: 'Open Seaglass to read it.', data };
const vapidKeys = generateVAPIDKeys();
const browserKey = createECDH('prime256v1');
const keys = {
  p256dh: browserKey.generateKeys('base64url'),
  auth: randomBytes(16).toString('base64url'),
};

function createRelayResponse(error?, counts = 1) {
  const logs = error ? [{ type: 'failed-push', platform: 'ios', token: '**ken**', error }] : [];
  return { status: 200, body: { success: 'ok', counts, logs } };
}

describe('the push relay transport', () => {
  function sendPush(platform = 'ios', timeoutMs?) {
    const options = {
      url: relay.url,
      bearerToken: 'secret',
      iosBundleId: 'app.seaglass',
      timeoutMs,
    };
    return createPushRelayTransport(options)({ platform, pushId: 'token-1' }, message);
  }

  it('posts an iOS push with the bearer token and the APNs topic', async () => {
    relay.response = createRelayResponse();
    expect(await sendPush('ios')).toBe('sent');
    const [{ url, headers, body }] = relay.requests;
    expect([url, headers.authorization]).toEqual(['/api/push', 'Bearer secret']);
    expect(JSON.parse(body).notifications).toMatchObject([
      {
        tokens: ['token-1'],
        platform: 1,
        topic: 'app.seaglass',
        message: message.body,
        data: { body: data },
      },
    ]);
  });

  it('posts an Android push without a topic, which FCM would broadcast', async () => {
    relay.response = createRelayResponse();
    await sendPush('android');
    const [notification] = JSON.parse(relay.requests[0].body).notifications;
    expect([notification.platform, notification.topic]).toEqual([2, undefined]);
  });

  it.each(['Unregistered', 'Requested entity was not found.', 'NotRegistered'])(
    'reports an unregistered token for "%s"',
    async (error) => {
      relay.response = createRelayResponse(error);
      expect(await sendPush()).toBe('unregistered');
    }
  );

  it.each([
    [
      'a 200 that reports a failure',
      createRelayResponse('ServiceUnavailable'),
      'ServiceUnavailable',
    ],
    ['a 200 for a disabled platform', createRelayResponse(null, 0), 'disabled'],
    ['a 500', { status: 500 }, 'HTTP 500'],
  ])('rejects on %s', async (_, response, expectedError) => {
    relay.response = response;
    await expect(sendPush()).rejects.toThrow(expectedError);
  });

  it('rejects on a timeout', async () => {
    await expect(sendPush('ios', 50)).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});

describe('the Web Push transport', () => {
  function sendPush(timeoutMs?) {
    const transport = createWebPushTransport({
      subject: 'https://portal.example',
      ...vapidKeys,
      timeoutMs,
    });
    return transport({ platform: 'web', pushId: `${pushService.url}/send/1`, keys }, message);
  }

  it("posts a signed push that the browser's key decrypts", async () => {
    pushService.response = { status: 201 };
    expect(await sendPush()).toBe('sent');
    const [{ headers, body }] = pushService.requests;
    expect(headers.authorization).toContain(`k=${vapidKeys.publicKey}`);
    const text = decrypt(body, {
      version: 'aes128gcm',
      privateKey: browserKey,
      authSecret: keys.auth,
    });
    expect(JSON.parse(text)).toEqual(message);
  });

  it.each([404, 410])('reports an unregistered subscription on %i', async (status) => {
    pushService.response = { status };
    expect(await sendPush()).toBe('unregistered');
  });

  it('rejects on a 500', async () => {
    pushService.response = { status: 500 };
    await expect(sendPush()).rejects.toThrow('HTTP 500');
  });

  it('rejects on a timeout', async () => {
    await expect(sendPush(50)).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});

describe('the device push gateway', () => {
  function createGateway() {
    return createDevicePushGateway(backend.context.firestore, {
      PORTAL_URL: 'https://portal.example',
      PUSH_RELAY_URL: relay.url,
      PUSH_RELAY_TOKEN: 'secret',
      PUSH_RELAY_IOS_BUNDLE_ID: 'app.seaglass',
      WEB_PUSH_PUBLIC_KEY: vapidKeys.publicKey,
      WEB_PUSH_PRIVATE_KEY: vapidKeys.privateKey,
    });
  }

  function sendPush(gateway, excludedInstallationIds = []) {
    return gateway.send('user-1', message.title, message.body, data, excludedInstallationIds);
  }

  beforeEach(async () => {
    const tokens = [
      { id: 'phone', userId: 'user-1', platform: 'ios', pushId: 'token-1' },
      { id: 'browser', userId: 'user-1', platform: 'web', pushId: `${pushService.url}/1`, keys },
      { id: 'other', userId: 'user-2', platform: 'ios', pushId: 'token-2' },
    ];
    await Promise.all(tokens.map((token) => backend.write(`deviceTokens/${token.id}`, token)));
  });

  it('reaches one device of the user although another fails', async () => {
    relay.response = createRelayResponse();
    pushService.response = { status: 500 };
    expect(await sendPush(createGateway())).toEqual({
      installationIds: ['phone'],
      hasFailure: true,
    });
  });

  it('leaves out the devices that already have the push', async () => {
    pushService.response = { status: 201 };
    expect(await sendPush(createGateway(), ['phone'])).toEqual({
      installationIds: ['browser'],
      hasFailure: false,
    });
  });

  it('deletes the tokens that are reported unregistered', async () => {
    relay.response = createRelayResponse('Unregistered');
    pushService.response = { status: 410 };
    await sendPush(createGateway());
    expect(await backend.listDocuments('deviceTokens')).toMatchObject([{ id: 'other' }]);
  });

  it('keeps a token that was replaced while its predecessor was being sent to', async () => {
    const tokens = backend.context.firestore.collection('deviceTokens');
    const { docs } = await tokens.where('platform', '==', 'web').get();
    jest.spyOn(global, 'fetch').mockImplementation(async () => {
      await docs[0].ref.update({ pushId: 'replacement' });
      return new Response(null, { status: 410 });
    });
    await sendPush(createGateway()).finally(() => jest.mocked(fetch).mockRestore());
    expect((await docs[0].ref.get()).exists).toBe(true);
  });

  it('says that push is off, and fails nothing, when no service is configured', async () => {
    const gateway = createDevicePushGateway(backend.context.firestore, {});
    expect(gateway.config).toEqual({ isPhonePushEnabled: false, webPushPublicKey: null });
    expect(await sendPush(gateway)).toEqual({ installationIds: [], hasFailure: false });
  });
});
