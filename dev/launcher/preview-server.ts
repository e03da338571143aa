import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import express from 'express';

import { ports } from '../ports';
import { createExpoCommand } from './expo';
import { rootDirectory, type Stack } from './stack';
import { runCommand } from './supervisor';

/** Serves a static export of the dev entry on Metro's port. It loads far faster than Metro's. */
export async function servePreviewExport({ host }: Stack): Promise<void> {
  const outputDirectory = path.join(rootDirectory, 'dev/mobile/dist');
  await runCommand(
    createExpoCommand('dev/mobile', [
      'export',
      '--platform=web',
      '--no-minify',
      `--max-workers=${availableParallelism()}`,
      `--output-dir=${outputDirectory}`,
    ])
  );
  const app = express();
  app.use(express.static(outputDirectory));
  app.use((_request, response) => response.sendFile('index.html', { root: outputDirectory }));
  await once(app.listen(ports.metro, host), 'listening');
}
