import { getNotificationsPath, getPatientDocumentPath } from '@seaglass/domain/core';
import {
  getPushConfigContract,
  registerDeviceTokenContract,
  removeDeviceTokenContract,
  saveNotificationPreferenceContract,
} from '@seaglass/domain/notification';
import { act, screen } from '@testing-library/react-native';

import { pressControl } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

import { buildNotification } from '../../../dev/builders/messages';

const THREAD_NOTICE = /Not for emergencies/;

function storeNotification(phone) {
  const notification = buildNotification(phone.patientId, phone.clock.getCurrentTime());
  const path = `${getNotificationsPath(phone.patientId)}/${notification.id}`;
  phone.server.setData(path, notification);
  return { ...notification, path };
}

describe('the list', () => {
  it('opens from the bell, and a row opens its screen and becomes read', async () => {
    const phone = createTestPhone();
    const { path } = storeNotification(phone);
    await renderScreen('/', phone);
    await pressControl('Notifications, 1 unread');
    await pressControl(/^Unread: New message/);
    expect(await screen.findByText(THREAD_NOTICE)).toBeOnTheScreen();
    expect(phone.server.getData(path).readAt).toBe(phone.clock.getCurrentTime());
  });

  it('has an empty state', async () => {
    await renderScreen('/notifications');
    expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
  });

  it('shows a banner for a notification that arrives while the app is open', async () => {
    const { phone } = await renderScreen('/');
    phone.clock.advanceTime(1);
    act(() => void storeNotification(phone));
    await pressControl(/^New message/);
    expect(await screen.findByText(THREAD_NOTICE)).toBeOnTheScreen();
  });
});

describe('push', () => {
  function createPushPhone() {
    const phone = createTestPhone();
    phone.server.handleCall(getPushConfigContract, () => ({
      isPhonePushEnabled: true,
      webPushPublicKey: null,
    }));
    const registerToken = phone.server.handleCall(registerDeviceTokenContract);
    const removeToken = phone.server.handleCall(removeDeviceTokenContract);
    return { phone, registerToken, removeToken };
  }

  it('registers a token only after the explanation has been accepted', async () => {
    const { phone, registerToken } = createPushPhone();
    await renderScreen('/', phone);
    expect(await screen.findByText(/Your lock screen never shows/)).toBeOnTheScreen();
    expect(registerToken).not.toHaveBeenCalled();
    await pressControl('Turn on');
    expect(registerToken.mock.calls).toMatchObject([
      [{ registration: { pushId: phone.pushGateway.pushId } }],
    ]);
  });

  it('registers a rotated token at the next start', async () => {
    const { phone, registerToken } = createPushPhone();
    const { restartApp } = await renderScreen('/', phone);
    await pressControl('Turn on');
    phone.pushGateway.pushId = 'rotated';
    await restartApp('/');
    expect(registerToken.mock.lastCall[0].registration.pushId).toBe('rotated');
  });

  it.each([
    ['user', 1],
    ['idle', 0],
  ])('a sign-out with reason %s removes %i tokens', async (reason, expectedCount) => {
    const { phone, removeToken } = createPushPhone();
    const { getStores } = await renderScreen('/', phone);
    await pressControl('Turn on');
    await act(() => getStores().session.signOut(reason));
    expect(removeToken).toHaveBeenCalledTimes(expectedCount);
  });

  it('E27: invalidates the token on the phone when the sign-out is offline', async () => {
    const { phone } = createPushPhone();
    const { getStores, setOnline } = await renderScreen('/', phone);
    await pressControl('Turn on');
    await setOnline(false);
    await act(() => getStores().session.signOut('user'));
    expect(phone.pushGateway.pushId).toBeNull();
  });

  it('opens the screen of a push that launched the app', async () => {
    const phone = createTestPhone();
    const { id, link } = storeNotification(phone);
    phone.pushGateway.simulateTap({ userId: phone.patientId, notificationId: id, link });
    await renderScreen('/', phone);
    expect(await screen.findByText(THREAD_NOTICE)).toBeOnTheScreen();
  });

  it("E27: ignores a tap on another user's push", async () => {
    const { phone } = await renderScreen('/');
    await act(async () =>
      phone.pushGateway.simulateTap({ userId: 'other', notificationId: 'a', link: '/messages' })
    );
    expect(screen.queryByText(THREAD_NOTICE)).toBeNull();
  });

  it("points to the phone's settings when permission is denied", async () => {
    const phone = createTestPhone();
    phone.pushGateway.permission = 'denied';
    await renderScreen('/settings/notifications', phone);
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  it('saves one kind and channel', async () => {
    const { phone } = await renderScreen('/settings/notifications');
    const savePreference = phone.server.handleCall(saveNotificationPreferenceContract);
    await pressControl('Visits by email', 'switch');
    expect(savePreference).toHaveBeenCalledWith({
      kind: 'appointment',
      channel: 'email',
      isEnabled: false,
    });
    expect(screen.getByRole('switch', { name: 'Visits by email' })).not.toBeChecked();
  });

  it('restores the switch and says why when the save fails', async () => {
    await renderScreen('/settings/notifications');
    await pressControl('Visits by email', 'switch');
    expect(screen.getByRole('switch', { name: 'Visits by email' })).toBeChecked();
    expect(screen.getByText(/We couldn't connect/)).toBeOnTheScreen();
  });
});

describe('the support card', () => {
  it('says that queued answers have not been received', async () => {
    const { setOnline, getStores } = await renderScreen('/');
    await setOnline(false);
    await act(() =>
      getStores().questionnaire.submit({
        id: 'a',
        type: 'PHQ9',
        answers: [0, 0, 0, 0, 0, 0, 0, 0, 1],
      })
    );
    expect(screen.getByText(/Dr. Okafor has not received your answers yet/)).toBeOnTheScreen();
  });

  it('says when the expert has seen the answers', async () => {
    const { phone } = await renderScreen('/');
    const now = phone.clock.getCurrentTime();
    const path = getPatientDocumentPath(phone.patientId, 'riskFlags', 'a');
    const flag = { id: 'a', source: 'phq9_item9', createdAt: now, acknowledgedAt: null };
    act(() => phone.server.setData(path, flag));
    expect(screen.getByText(/has not seen your answers yet/)).toBeOnTheScreen();
    act(() =>
      phone.server.setData(path, {
        ...flag,
        acknowledgedAt: now,
        acknowledgedByName: 'Dr. Ben Halloran',
      })
    );
    expect(
      screen.getByText('Dr. Halloran has seen your answers. Today at 9:41.')
    ).toBeOnTheScreen();
  });
});
