import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { bundleOptions, functionsManifest } from './bundle-options';

const backendDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(backendDirectory, 'dist');

rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory);

const { metafile } = buildSync({
  ...bundleOptions,
  absWorkingDir: backendDirectory,
  entryPoints: ['src/index.ts'],
  outfile: path.join(outputDirectory, functionsManifest.main),
  sourcemap: true,
  metafile: true,
  logLevel: 'info',
});

const devFiles = Object.keys(metafile.inputs).filter((file) => file.startsWith('../dev/'));
if (devFiles.length > 0) throw new Error(`The functions include ${devFiles.join(', ')}.`);

writeFileSync(
  path.join(outputDirectory, 'package.json'),
  JSON.stringify(functionsManifest, null, 2)
);
