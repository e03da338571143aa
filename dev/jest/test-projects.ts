import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';

/**
 * Returns a new emulator project id. `npm test` reads the ids back from the file that
 * SEAGLASS_PROJECTS_FILE names, to check each project's index usage and rule coverage.
 */
export function createTestProjectId(): string {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const projectsFile = process.env.SEAGLASS_PROJECTS_FILE;
  if (projectsFile) appendFileSync(projectsFile, `${projectId}\n`);
  return projectId;
}
