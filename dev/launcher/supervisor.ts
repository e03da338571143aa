import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { rootDirectory } from './stack';

export interface Command {
  name: string;
  executable: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
  /** Lines of standard output that are not printed. */
  ignoredOutput?: RegExp;
  /** The child is not interrupted until this has settled. */
  startup?: Promise<void>;
}

const STOP_TIMEOUT_MS = 60_000;
const children = new Map<ChildProcess, Command>();
let isStopping = false;

/** Each child leads a process group, so Ctrl-C reaches it once, and only through `shutDown`. */
function spawnChild(command: Command): ChildProcess {
  const { executable, args, cwd = rootDirectory, env, ignoredOutput } = command;
  const child = spawn(executable, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', ignoredOutput ? 'pipe' : 'inherit', 'inherit'],
    detached: true,
  });
  if (child.stdout) {
    createInterface(child.stdout).on('line', (line) => {
      if (!ignoredOutput?.test(line)) console.log(line);
    });
  }
  children.set(child, command);
  child.once('close', () => children.delete(child));
  return child;
}

async function stopChild([child, { startup }]: [ChildProcess, Command]): Promise<void> {
  const closed = once(child, 'close');
  await Promise.race([closed, Promise.allSettled([startup])]);
  const { pid } = child;
  if (pid === undefined || !children.has(child)) return;
  const timeout = setTimeout(() => process.kill(-pid, 'SIGKILL'), STOP_TIMEOUT_MS);
  process.kill(-pid, 'SIGINT');
  await closed;
  clearTimeout(timeout);
}

/** Stops every child process and exits. The first call decides the exit code. */
export async function shutDown(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  await Promise.allSettled([...children].map(stopChild));
  process.exit(exitCode);
}

function reportFailure(error: unknown): void {
  if (!isStopping) console.error(`\n${error instanceof Error ? error.message : String(error)}`);
  void shutDown(1);
}

/** Starts a server. Everything stops if it exits. */
export function startServer(command: Command): void {
  if (isStopping) throw new Error(`${command.name} was cancelled.`);
  spawnChild(command).once('close', (code) => {
    reportFailure(new Error(`${command.name} exited with code ${code}.`));
  });
}

/** Runs a command to its end, and rejects unless it exits with code 0. */
export async function runCommand(command: Command): Promise<void> {
  if (isStopping) throw new Error(`${command.name} was cancelled.`);
  const [code] = await once(spawnChild(command), 'close');
  if (code !== 0) throw new Error(`${command.name} failed with code ${code}.`);
}

/** Runs a script's `main`, and leaves no child process behind after a failure or a signal. */
export function supervise(main: () => Promise<void>, signalExitCode = 130): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void shutDown(signalExitCode));
  }
  process.on('uncaughtException', reportFailure);
  main().catch(reportFailure);
}
