import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { emulatorEnvironment } from '../emulator-environment';
import { ports, projectId } from '../ports';
import { urls } from '../urls';
import { rootDirectory, type Stack } from './stack';
import { runCommand, startServer } from './supervisor';
import { waitUntilAnswering } from './wait-until';

/** Lines that the CLI prints for every call or reload, and that would bury the errors. */
const ROUTINE_OUTPUT =
  /request verification passed|Debugger listening|docs\/inspector|Starting inspector|Serving at port|Your requested "node" version|^\s*$/;

function writeFirebaseConfig({ host, functionsDirectory, firebaseConfigFile }: Stack): void {
  const config = {
    firestore: { rules: 'backend/firestore.rules' },
    functions: { source: path.relative(rootDirectory, functionsDirectory) },
    emulators: {
      // Each backend test file has a project id of its own.
      singleProjectMode: false,
      ui: { enabled: false },
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: '127.0.0.1', port: ports.hub },
      eventarc: { host: '127.0.0.1', port: ports.eventarc },
      tasks: { host: '127.0.0.1', port: ports.tasks },
      logging: { host: '127.0.0.1', port: ports.logging },
    },
  };
  writeFileSync(firebaseConfigFile, JSON.stringify(config));
}

/**
 * The CLI's configuration and temporary directory. It holds no login, so no real project is
 * reachable, and its own hub locator, so two stacks never export each other's data.
 */
function createCliDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'seaglass-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  mkdirSync(path.join(directory, 'configstore'));
  // A recent `motd.fetched` stops the CLI from requesting its message of the day.
  const store = JSON.stringify({ motd: { fetched: Date.now() } });
  writeFileSync(path.join(directory, 'configstore/firebase-tools.json'), store);
  return directory;
}

/** Resolves once a function has answered, because the CLI also starts when they fail to load. */
export async function startEmulators(stack: Stack, extraArgs: string[]): Promise<void> {
  writeFirebaseConfig(stack);
  const cliDirectory = createCliDirectory();
  const startup = waitUntilAnswering(`${urls.functions}/runScheduledJobs?name=none`, {
    method: 'POST',
  });
  startServer({
    // Interrupted while it starts, the CLI keeps running and leaves the Firestore emulator behind.
    startup,
    name: 'The Firebase CLI',
    executable: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${projectId}`,
      `--config=${stack.firebaseConfigFile}`,
      // Runs all functions in one process. Otherwise each has a worker of about 130 MB.
      `--inspect-functions=${ports.functionsInspector}`,
      '--log-verbosity=QUIET',
      ...extraArgs,
    ],
    cwd: stack.stateDirectory,
    ignoredOutput: ROUTINE_OUTPUT,
    env: {
      METADATA_SERVER_DETECTION: emulatorEnvironment.METADATA_SERVER_DETECTION,
      GCE_METADATA_HOST: emulatorEnvironment.GCE_METADATA_HOST,
      NODE_OPTIONS: `--require=${JSON.stringify(require.resolve('./disable-keep-alive'))}`,
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      XDG_CONFIG_HOME: cliDirectory,
      TMPDIR: cliDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      SEAGLASS_CLOCK_FILE: stack.clockFile,
    },
  });
  await startup;
}

export async function runWithoutTriggers<Result>(action: () => Promise<Result>): Promise<Result> {
  await fetch(`${urls.hub}/functions/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    return await action();
  } finally {
    await fetch(`${urls.hub}/functions/enableBackgroundTriggers`, { method: 'PUT' });
  }
}

/** Triggers are off meanwhile, so that 90 days of history raise no alerts. */
export function seedEmulators(stack: Stack): Promise<void> {
  return runWithoutTriggers(() =>
    runCommand({
      name: 'The seed',
      executable: process.execPath,
      args: ['--import=tsx', 'dev/launcher/run-seed.ts'],
      env: { ...emulatorEnvironment, SEAGLASS_CLOCK_FILE: stack.clockFile },
    })
  );
}
