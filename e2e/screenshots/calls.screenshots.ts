import { endAppointmentContract, joinAppointmentContract } from '@seaglass/domain/appointment';
import { DAY_MS } from '@seaglass/domain/core';

import { buildAppointment, storeAppointment } from '../../dev/builders/appointments';
import {
  captureScreen,
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  signIn,
  test,
} from '../support';
import { addOpenAppointment } from '../support/calls';

const press = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).click();
const simulateEvent = (page, event) =>
  page.evaluate((callEvent) => window.fakeCalls.simulateEvent(callEvent), event);

async function failOnce(page, contract) {
  await page.route(`**/${contract.name}`, (route) => route.abort(), { times: 1 });
}

for (const side of ['patient', 'portal']) {
  test(`the call in the ${side} app`, async ({ backend, createPage }) => {
    const { expert, patient, appointment } = await addOpenAppointment(backend);
    const page = await createPage(side);
    const route = side === 'patient' ? '/call' : '/expert/call';
    async function capture(name, text) {
      await expect(page.getByText(text).first()).toBeVisible();
      await captureScreen(page, `calls/${side}-${name}`);
    }

    await signIn(page, (side === 'patient' ? patient : expert).email);
    await page.goto(`${route}/${appointment.id}`);
    await capture('lobby', 'Camera ready');
    await expectAccessible(page);

    await press(page, 'Camera', 'switch');
    await page.evaluate(() => {
      window.fakeCalls.remoteJoinDelayMs = null;
      window.fakeCalls.deviceResults.camera = 'denied';
    });
    await press(page, 'Camera', 'switch');
    await capture('camera-denied', 'Camera is blocked');
    await page.evaluate(() => (window.fakeCalls.deviceResults.camera = 'ready'));
    await press(page, 'Try again');

    await failOnce(page, joinAppointmentContract);
    await press(page, 'Join call');
    await capture('join-failed', "We couldn't join the call");

    await press(page, 'Join call');
    await capture('waiting', 'Waiting for');
    await page.evaluate(() => window.fakeCalls.simulateRemoteJoin());
    await capture('connected', 'Hang up');
    await expectAccessible(page);

    await press(page, 'Mute', 'switch');
    const presence = { isMuted: true, isVideoOn: false };
    await simulateEvent(page, { type: 'remotePresence', presence });
    await capture('muted', 'Camera is off');

    await goOffline(page);
    await simulateEvent(page, { type: 'reconnecting' });
    await capture('reconnecting', 'Reconnecting…');
    await goOnline(page);
    await simulateEvent(page, { type: 'remoteLeft' });
    await capture('peer-left', 'left the call');

    if (side === 'patient') {
      await press(page, 'Crisis help');
      await capture('crisis', '988');
      await page.getByRole('button', { name: /^Safety plan/ }).click();
      await capture('other-screen', 'Return to call');
      await page.getByRole('button', { name: /Return to call/ }).click();
    } else {
      await page.getByRole('link', { name: /^Patients/ }).click();
      await capture('other-page', 'Return to call');
      await press(page, 'Return to call');
    }

    await press(page, 'Hang up');
    await capture('hang-up', 'Leave the call?');
    await failOnce(page, endAppointmentContract);
    await press(page, 'End visit');
    await capture('end-failed', "We couldn't end the visit");
    await press(page, 'Retry');
    await capture('ended', 'Your visit has ended');

    const later = buildAppointment({ patient, expert, startAt: appointment.startAt + DAY_MS });
    await storeAppointment(backend.context, later);
    await page.goto(`${route}/${later.id}`);
    await capture('early', "You're a little early");
  });
}
