import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { runScheduledJobs } from '../console/scheduled-jobs';
import { startConsole } from '../console/start-console';
import { ports } from '../ports';
import { urls } from '../urls';
import { bundleFunctions } from './bundle-functions';
import { seedEmulators, startEmulators } from './emulators';
import { createExpoCommand } from './expo';
import { assertPortsFree, assertPrerequisites } from './preflight';
import { defineStack } from './stack';
import { startServer, supervise } from './supervisor';
import { waitUntilAnswering } from './wait-until';

const JOB_INTERVAL_MS = 60_000;

function reportJobFailure(error: Error): void {
  console.error(`The scheduled jobs did not run: ${error.message}`);
}

function reportSeedFailure(error: Error): void {
  console.error(`${error.message} The data is incomplete: fix it, then run \`npm run dev:reset\`.`);
}

async function runDev(): Promise<void> {
  const { values: options } = parseArgs({
    options: { reset: { type: 'boolean' }, lan: { type: 'boolean' } },
  });
  const stack = defineStack('dev', options.lan ? '0.0.0.0' : '127.0.0.1');
  assertPrerequisites();
  await assertPortsFree(ports, stack.host);

  if (options.reset) rmSync(stack.stateDirectory, { recursive: true, force: true });
  mkdirSync(stack.stateDirectory, { recursive: true });
  const isFirstRun = !existsSync(stack.dataDirectory);

  await startConsole(stack);
  const bundler = await bundleFunctions(stack);
  const hostArg = options.lan ? '--lan' : '--localhost';
  startServer(
    createExpoCommand('dev/mobile', ['start', '--dev-client', hostArg, `--port=${ports.metro}`])
  );
  await startEmulators(stack, [`--import=${stack.dataDirectory}`, '--export-on-exit']);
  if (isFirstRun) await seedEmulators(stack).catch(reportSeedFailure);
  await bundler.watch();
  setInterval(() => runScheduledJobs().catch(reportJobFailure), JOB_INTERVAL_MS);
  await waitUntilAnswering(`http://127.0.0.1:${ports.metro}/status`);

  console.log(`
Seaglass is running. Ctrl-C saves the data and stops it.

  Dev console      ${urls.console}  (test logins, mail, pushes, clock)
  Patient preview  ${urls.patient}
  Staff portal     ${urls.portal}
`);
}

supervise(runDev, 0);
