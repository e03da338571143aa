import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import { dependencies } from '../package.json';

const lockfile = readFileSync(path.join(__dirname, '../../package-lock.json'), 'utf8');
const lockedPackages = JSON.parse(lockfile).packages;

/** Cloud Functions installs these. The domain workspace is not published, so it is bundled. */
const externalNames = Object.keys(dependencies).filter((name) => name !== '@seaglass/domain');

function getLockedVersion(name: string): string {
  const nestedPackage = lockedPackages[`backend/node_modules/${name}`];
  return (nestedPackage ?? lockedPackages[`node_modules/${name}`]).version;
}

/** The bundle's package.json. It has no lockfile, so it pins the versions that the tests used. */
export const functionsManifest = {
  name: 'seaglass-functions',
  private: true,
  main: 'index.js',
  engines: { node: '22' },
  dependencies: Object.fromEntries(externalNames.map((name) => [name, getLockedVersion(name)])),
};

export const bundleOptions = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  // An external module behind `import()` is not loaded until a function needs it.
  external: externalNames,
} satisfies BuildOptions;
