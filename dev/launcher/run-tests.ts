import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { checkIndexes, checkRuleCoverage } from '../checks/check-firestore-usage';
import { startConsole } from '../console/start-console';
import { ports, projectId } from '../ports';
import { bundleFunctions } from './bundle-functions';
import { seedEmulators, startEmulators } from './emulators';
import { assertPortsFree, assertPrerequisites } from './preflight';
import { servePreviewExport } from './preview-server';
import { defineStack } from './stack';
import { runCommand, shutDown, supervise } from './supervisor';

const stack = defineStack('test');
const projectsFile = path.join(stack.stateDirectory, 'project-ids');

function runTool(name: string, args: string[]): Promise<void> {
  const env = { SEAGLASS_CLOCK_FILE: stack.clockFile, SEAGLASS_PROJECTS_FILE: projectsFile };
  return runCommand({ name, executable: path.join('node_modules/.bin', name), args, env });
}

function readProjectIds(): string[] {
  return readFileSync(projectsFile, 'utf8').trim().split('\n');
}

async function runPlaywright(): Promise<void> {
  await servePreviewExport(stack);
  await runTool('playwright', ['test', '--project=e2e', '--workers=2']);
}

const stages: Record<string, () => Promise<void>> = {
  seed: () => seedEmulators(stack),
  jest: () => runTool('jest', ['--maxWorkers=100%']),
  playwright: runPlaywright,
  indexes: () => checkIndexes(readProjectIds()),
  rules: () => checkRuleCoverage(readProjectIds()),
};

/** Runs every stage even after a failure, and returns a line of the summary. */
async function runStage(name: string, run: () => Promise<void>): Promise<string> {
  const startTime = Date.now();
  const result = await run().then(
    () => 'passed',
    (error: Error) => {
      process.exitCode = 1;
      return `FAILED. ${error.message}`;
    }
  );
  return `${name} (${Math.round((Date.now() - startTime) / 1000)} s): ${result}`;
}

/** Selects the stages that the command line names, or all of them. */
function selectStages(names: string[]): [string, () => Promise<void>][] {
  const unknownName = names.find((name) => !(name in stages));
  if (unknownName) {
    throw new Error(`Unknown stage ${unknownName}. Expected ${Object.keys(stages).join(', ')}.`);
  }
  return Object.entries(stages).filter(([name]) => names.length === 0 || names.includes(name));
}

async function runTests(): Promise<void> {
  const selectedStages = selectStages(process.argv.slice(2));
  assertPrerequisites();
  await assertPortsFree(ports, stack.host);
  rmSync(stack.stateDirectory, { recursive: true, force: true });
  mkdirSync(stack.stateDirectory, { recursive: true });
  writeFileSync(projectsFile, `${projectId}\n`);

  await startConsole(stack);
  await bundleFunctions(stack);
  await startEmulators(stack, []);

  const summary: string[] = [];
  for (const [name, run] of selectedStages) summary.push(await runStage(name, run));
  console.log(`\n${summary.join('\n')}\n`);
  await shutDown(Number(process.exitCode ?? 0));
}

supervise(runTests);
