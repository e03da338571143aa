import { onRequest } from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';

import { createFunctions } from '../../backend/src/create-functions';
import { jobs } from '../../backend/src/features';
import { createDevContext } from './create-dev-context';

/** The emulator has no scheduler, so the launcher calls this. `?name=` selects one job. */
const runScheduledJobs = onRequest(async (request, response) => {
  const context = createDevContext();
  const selectedJobs = jobs.filter(({ name }) => name === (request.query.name ?? name));
  const failedJobNames: string[] = [];
  for (const { name, run } of selectedJobs) {
    await run(context).catch((error: unknown) => {
      logger.error(`Job ${name} failed`, error);
      failedJobNames.push(name);
    });
  }
  response
    .status(failedJobNames.length > 0 ? 500 : 200)
    .json({ jobNames: selectedJobs.map(({ name }) => name), failedJobNames });
});

module.exports = {
  ...createFunctions({ createContext: createDevContext, secrets: [] }),
  runScheduledJobs,
};
