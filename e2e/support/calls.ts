import { type Page, expect } from '@playwright/test';
import type { Appointment } from '@seaglass/domain/appointment';
import { MINUTE_MS } from '@seaglass/domain/core';
import type { User } from '@seaglass/domain/user';

import { buildAppointment, storeAppointment } from '../../dev/builders/appointments';
import type { E2eBackend } from './backend';

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
  }
}

export interface InboundMedia {
  audioBytes: number;
  videoBytes: number;
  audioEnergy: number;
}

/** Stores a confirmed appointment that is open to join. */
export async function addOpenAppointment(
  backend: E2eBackend
): Promise<{ expert: User; patient: User; appointment: Appointment }> {
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  const now = backend.context.clock.getCurrentTime();
  const startAt = now - (now % (5 * MINUTE_MS));
  const appointment = buildAppointment({ patient, expert, startAt });
  await storeAppointment(backend.context, appointment);
  return { expert, patient, appointment };
}

/** Lists the page's connections in `window.peerConnections`, from its next load on. */
export async function recordPeerConnections(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.peerConnections = [];
    window.RTCPeerConnection = new Proxy(window.RTCPeerConnection, {
      construct(target, [configuration]) {
        const connection = new target(configuration);
        window.peerConnections.push(connection);
        return connection;
      },
    });
  });
}

/** What the page's newest connection has received so far. */
export function getInboundMedia(page: Page): Promise<InboundMedia> {
  return page.evaluate(async () => {
    const media = { audioBytes: 0, videoBytes: 0, audioEnergy: 0 };
    const report = await window.peerConnections.at(-1)?.getStats();
    report?.forEach((stats) => {
      if (stats.type !== 'inbound-rtp') return;
      media[stats.kind === 'audio' ? 'audioBytes' : 'videoBytes'] = stats.bytesReceived;
      media.audioEnergy += stats.totalAudioEnergy ?? 0;
    });
    return media;
  });
}

export async function expectRising(page: Page, field: keyof InboundMedia): Promise<void> {
  const before = (await getInboundMedia(page))[field];
  await expect
    .poll(async () => (await getInboundMedia(page))[field], `${field} rises`)
    .toBeGreaterThan(before);
}

export async function expectMediaInBothDirections(pages: Page[]): Promise<void> {
  await Promise.all(
    pages.flatMap((page) => [expectRising(page, 'audioBytes'), expectRising(page, 'videoBytes')])
  );
}

/**
 * Returns a switch that cuts the page's HTTP traffic and its media packets. `goOffline` spares the
 * packets, because Chromium shapes only sockets that were opened under network emulation.
 */
export async function emulateNetwork(page: Page): Promise<(isOnline: boolean) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  async function setOnline(isOnline: boolean): Promise<void> {
    await session.send('Network.emulateNetworkConditions', {
      offline: !isOnline,
      packetLoss: isOnline ? 0 : 100,
      // With no condition at all, the emulation would be off.
      latency: 1,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  }
  await session.send('Network.enable');
  await setOnline(true);
  return setOnline;
}
