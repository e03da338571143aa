import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import which from 'which';
import { MINUTE_MS } from '@seaglass/domain/core';

import { createIceServers } from '../../backend/src/appointment/create-ice-servers';

const HOST = '127.0.0.1';
const PORT = 34780;
const UNAUTHORIZED = 401;
const settings = { TURN_URLS: `turn:${HOST}:${PORT}?transport=udp`, TURN_SECRET: randomUUID() };
let directory;
let coturn;

async function isListening() {
  const socket = connect(PORT, HOST);
  return once(socket, 'connect')
    .then(() => true)
    .catch(() => false)
    .finally(() => socket.destroy());
}

test.beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'seaglass-turn-'));
  const options = [
    '-n',
    `--listening-ip=${HOST}`,
    `--relay-ip=${HOST}`,
    `--listening-port=${PORT}`,
    '--use-auth-secret',
    `--static-auth-secret=${settings.TURN_SECRET}`,
    '--realm=seaglass.test',
    '--allow-loopback-peers',
    '--no-tls',
    '--no-dtls',
    '--no-cli',
    '--log-file=stdout',
    `--pidfile=${path.join(directory, 'pid')}`,
    `--userdb=${path.join(directory, 'users')}`,
  ];
  coturn = spawn(which.sync('turnserver'), options, { stdio: 'ignore' });
  await expect.poll(isListening, `coturn listens on port ${PORT}`).toBe(true);
});

test.afterAll(() => {
  coturn?.kill();
  rmSync(directory, { recursive: true, force: true });
});

/** Each participant gets credentials of their own, as from `joinAppointment`. */
async function startCall(page, issueIceServers) {
  const entryPoints = [path.join(__dirname, 'relay-call-page.ts')];
  const { outputFiles } = await build({
    entryPoints,
    bundle: true,
    write: false,
    jsx: 'automatic',
  });
  // Capture needs a secure context, which localhost is. The route answers, so nothing listens.
  await page.route('http://localhost/', (route) => route.fulfill({ contentType: 'text/html' }));
  await page.goto('http://localhost/');
  await page.addScriptTag({ content: outputFiles[0].text });
  await page.evaluate((iceServersByUser) => window.startCall(iceServersByUser), {
    expert: issueIceServers(),
    patient: issueIceServers(),
  });
}

async function expectConnections(page, expected) {
  await expect
    .poll(() => page.evaluate(() => window.describeConnections()))
    .toMatchObject([expected, expected]);
}

async function expectRefusal(page) {
  await expect.poll(() => page.evaluate(() => window.iceErrorCodes)).toContain(UNAUTHORIZED);
  await expectConnections(page, {
    isConnected: false,
    isGatheringComplete: true,
    candidateTypes: [],
  });
}

test('the issued credentials carry audio and video through the relay alone', async ({ page }) => {
  await startCall(page, () => createIceServers(settings, Date.now() + MINUTE_MS));
  await expectConnections(page, {
    isConnected: true,
    candidateTypes: ['relay'],
    receivedKinds: ['audio', 'video'],
  });
});

test('the relay refuses a credential from another secret', async ({ page }) => {
  const otherSettings = { ...settings, TURN_SECRET: 'another-secret' };
  await startCall(page, () => createIceServers(otherSettings, Date.now() + MINUTE_MS));
  await expectRefusal(page);
});

test('the relay refuses an expired credential', async ({ page }) => {
  await startCall(page, () => createIceServers(settings, Date.now() - MINUTE_MS));
  await expectRefusal(page);
});
