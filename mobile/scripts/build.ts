import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { checkExportSources, type ExportPlatform } from './check-export-sources';

const mobileDirectory = path.resolve(__dirname, '..');

function listExportSources(platform: ExportPlatform): string[] {
  const bundleDirectory = path.join(mobileDirectory, 'dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources);
}

const args = [require.resolve('expo/bin/cli'), 'export', '--platform=all', '--source-maps'];
// Metro's default leaves one core idle, which doubles the time on two cores.
args.push(`--max-workers=${availableParallelism()}`);
// React Native ships no Hermes compiler for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');

const { status } = spawnSync(process.execPath, args, {
  cwd: mobileDirectory,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
if (status !== 0) process.exit(status ?? 1);

for (const platform of ['ios', 'android', 'web'] as const) {
  checkExportSources(platform, listExportSources(platform));
}
