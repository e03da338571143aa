import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { createExpoCommand } from '../../dev/launcher/expo';

const exampleSettings = parseEnv(readFileSync(path.join(__dirname, '../../.ci/build.env'), 'utf8'));

export function runExpoConfig(options, settingOverrides = {}) {
  const { executable, args, cwd, env } = createExpoCommand('mobile', ['config', ...options]);
  return execFileSync(executable, args, {
    cwd,
    env: { ...process.env, ...env, EXPO_NO_DOTENV: '1', ...exampleSettings, ...settingOverrides },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Runs the config plugins without any SDK. It takes seconds, so call it once in a test file. */
export function introspectNativeConfig() {
  const output = runExpoConfig(['--type=introspect', '--json']);
  const { ios, android } = JSON.parse(output)._internal.modResults;
  const { manifest } = android.manifest;
  const listPermissions = (isBlocked) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name']);

  return {
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    manifest,
    application: manifest.application[0],
    permissions: listPermissions(false),
    blockedPermissions: listPermissions(true),
    gradleProperties: Object.fromEntries(
      android.gradleProperties.map(({ key, value }) => [key, value])
    ),
  };
}
