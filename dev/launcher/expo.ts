import path from 'node:path';

import { rootDirectory } from './stack';
import type { Command } from './supervisor';

/** The Expo CLI, run inside `projectDirectory` and kept from contacting Expo's servers. */
export function createExpoCommand(projectDirectory: string, args: string[]): Command {
  return {
    name: `expo ${args[0]}`,
    executable: process.execPath,
    // A phone's forwarded ports arrive on 127.0.0.1, so `localhost` must not resolve to ::1.
    args: ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli'), ...args],
    cwd: path.join(rootDirectory, projectDirectory),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  };
}
