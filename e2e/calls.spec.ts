import { getAppointmentPath, getSignalingMessagesPath } from '@seaglass/domain/core';

import { expect, expectAccessible, navigateTo, startSession, test } from './support';
import {
  addOpenAppointment,
  emulateNetwork,
  expectMediaInBothDirections,
  expectRising,
  getInboundMedia,
  recordPeerConnections,
} from './support/calls';

const OUTAGE_MS = 10_000;
/** Chromium's fake microphone beeps twice within this time. */
const LISTENING_MS = 1200;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getVideo = (page, name) => page.getByRole('img', { name: `Video of ${name}` });

async function measureAudioEnergy(page) {
  const before = await getInboundMedia(page);
  await page.waitForTimeout(LISTENING_MS);
  return (await getInboundMedia(page)).audioEnergy - before.audioEnergy;
}

/** Presses Join, and returns the milliseconds until the first remote frame is on the screen. */
async function measureJoin(page) {
  await expect(getButton(page, 'Join call')).toBeEnabled();
  return getButton(page, 'Join call').evaluate(async (button) => {
    const startedAt = performance.now();
    button.click();
    while (!document.querySelector('[aria-label^="Video of"] video')?.videoWidth) {
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
    return Math.round(performance.now() - startedAt);
  });
}

test('a real call between the phone app and the portal', async ({
  backend,
  patientPage,
  portalPage,
}) => {
  const { expert, patient, appointment } = await addOpenAppointment(backend);
  const { firestore } = backend.context;
  const getStatus = async () =>
    (await firestore.doc(getAppointmentPath(appointment.id)).get()).get('status');
  const pages = [patientPage, portalPage];
  await Promise.all(pages.map(recordPeerConnections));
  await Promise.all([
    startSession(patientPage, patient, '/?calls=real'),
    startSession(portalPage, expert, `/expert/call/${appointment.id}?calls=real`),
  ]);
  await navigateTo(patientPage, `/call/${appointment.id}?calls=real`);
  const setPatientOnline = await emulateNetwork(patientPage);

  await test.step('audio and video flow in both directions', async () => {
    await getButton(portalPage, 'Join call').click();
    await expect(portalPage.getByText('Waiting for Sam')).toBeVisible();
    await expectAccessible(portalPage);
    console.log(`Join to remote video: ${await measureJoin(patientPage)} ms`);
    await expectMediaInBothDirections(pages);
  });

  await test.step('mute sends silence over a track that keeps flowing', async () => {
    await expectRising(portalPage, 'audioEnergy');
    await patientPage.getByRole('switch', { name: 'Mute' }).click();
    await expect(portalPage.getByText('Sam is muted')).toBeVisible();
    await expect.poll(() => measureAudioEnergy(portalPage)).toBeLessThan(1e-6);
    await expectRising(portalPage, 'audioBytes');
    await patientPage.getByRole('switch', { name: 'Mute' }).click();
    await expect.poll(() => measureAudioEnergy(portalPage)).toBeGreaterThan(1e-4);
  });

  await test.step('E23: the call resumes after 10 seconds without a network', async () => {
    await setPatientOnline(false);
    await Promise.all([
      patientPage.waitForTimeout(OUTAGE_MS),
      ...pages.map((page) => expect(page.getByText('Reconnecting…')).toBeVisible()),
    ]);
    await setPatientOnline(true);
    for (const page of pages) await expect(page.getByText('Reconnecting…')).toBeHidden();
    await expectMediaInBothDirections(pages);
    expect(await getStatus()).toBe('in_progress');
  });

  await test.step('the patient rejoins after a reload, with audio only and then video', async () => {
    await patientPage.reload();
    await getButton(patientPage, 'Join with audio only').click();
    await expect(portalPage.getByText('Camera is off')).toBeVisible();
    await expectRising(portalPage, 'audioEnergy');
    await patientPage.getByRole('switch', { name: 'Camera' }).click();
    await expect(getVideo(portalPage, 'Sam')).toBeVisible();
    await expectMediaInBothDirections(pages);
  });

  await test.step('the expert rejoins after a reload', async () => {
    await portalPage.reload();
    console.log(`Rejoin to remote video: ${await measureJoin(portalPage)} ms`);
    await expectMediaInBothDirections(pages);
  });

  await test.step('the call continues while the expert opens another page', async () => {
    await portalPage.getByRole('link', { name: /^Patients/ }).click();
    await expect(portalPage.getByText("You're in a call with Sam Rivera")).toBeVisible();
    await expectMediaInBothDirections(pages);
    await getButton(portalPage, 'Return to call').click();
  });

  await test.step('ending the visit completes it and deletes the signaling', async () => {
    await getButton(portalPage, 'Hang up').click();
    await getButton(portalPage, 'End visit').click();
    await expect(patientPage.getByText('Your visit has ended')).toBeVisible();
    expect(await getStatus()).toBe('completed');
    const messages = firestore.collection(getSignalingMessagesPath(appointment.id));
    await expect.poll(async () => (await messages.get()).size).toBe(0);
  });
});
