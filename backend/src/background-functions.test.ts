import { DAY_MS } from '@seaglass/domain/core';

import { createAdminScenario } from '../test-support/admin-scenario';
import { createJobScenarios } from '../test-support/job-scenarios';
import { runOverlapping } from '../test-support/run-overlapping';
import { createTestBackend } from '../test-support/test-backend';
import { createTriggerScenarios } from '../test-support/trigger-scenarios';
import { jobs, triggers } from './features';

jest.mock('firebase-functions/logger');
jest.mock('node:timers/promises', () => ({ setTimeout: async () => {} }));

const backend = createTestBackend();
const { context } = backend;

let clinic;
beforeEach(async () => {
  clinic = await createAdminScenario(backend);
});

/** A newly registered function fails here until it has a scenario. */
async function arrangeScenario({ name, run, handle }) {
  const scenario = (run ? createJobScenarios : createTriggerScenarios)(backend, clinic)[name];
  if (!scenario) throw new Error(`backend/test-support has no scenario for ${name}`);
  const change = await scenario.arrange();
  return { ...scenario, run: (runContext) => (run ?? handle)(runContext, change) };
}

describe.each([...triggers, ...jobs])('$name', (definition) => {
  it('gives the result of one run when it overlaps itself and then repeats', async () => {
    const { run, readResult, expected } = await arrangeScenario(definition);
    await runOverlapping(context, run);
    await run(context);
    expect(await readResult()).toEqual(expected);
  });

  it("resumes after a day's outage", async () => {
    const { run, readResult, expected, expectedAfterOutage } = await arrangeScenario(definition);
    context.clock.advanceTime(DAY_MS);
    await run(context);
    expect(await readResult()).toEqual(expectedAfterOutage ?? expected);
  });
});

// A trigger handles one record per event, so a malformed one affects no other.
it.each(jobs)('$name continues past a malformed record', async (job) => {
  const { run, readResult, expected, malformedDocuments } = await arrangeScenario(job);
  for (const [path, data] of Object.entries(malformedDocuments)) await backend.write(path, data);
  await Promise.allSettled([run(context)]);
  expect(await readResult()).toEqual(expected);
});
