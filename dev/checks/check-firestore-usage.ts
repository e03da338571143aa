import { readFileSync } from 'node:fs';
import path from 'node:path';

import { rootDirectory } from '../launcher/stack';
import { urls } from '../urls';
import { findMissingIndexes, type UsedIndex } from './missing-indexes';
import { findUnexercisedLines, type RuleCoverage } from './unexercised-rules';

function readBackendFile(name: string): string {
  return readFileSync(path.join(rootDirectory, 'backend', name), 'utf8');
}

async function fetchReport<Report>(resource: string): Promise<Report> {
  const response = await fetch(`${urls.firestore}/emulator/v1/projects/${resource}`);
  if (!response.ok) throw new Error(`The emulator answered ${response.status} for ${resource}.`);
  return response.json();
}

/** The emulator does not enforce indexes, so a missing one would first fail in production. */
export async function checkIndexes(projectIds: string[]): Promise<void> {
  const usages = await Promise.all(
    projectIds.map((id) =>
      fetchReport<{ reports?: { index: UsedIndex }[] }>(
        `${id}:indexUsage?database=projects/${id}/databases/(default)`
      )
    )
  );
  const usedIndexes = usages.flatMap(({ reports }) => reports ?? []).map(({ index }) => index);
  const missing = findMissingIndexes(
    usedIndexes,
    JSON.parse(readBackendFile('firestore.indexes.json'))
  );
  if (missing.indexes.length + missing.fieldOverrides.length > 0) {
    throw new Error(`Add these to backend/firestore.indexes.json:\n${JSON.stringify(missing)}`);
  }
}

export async function checkRuleCoverage(projectIds: string[]): Promise<void> {
  const coverages: RuleCoverage[] = [];
  for (const id of projectIds) coverages.push(await fetchReport(`${id}:ruleCoverage`));
  const lines = findUnexercisedLines(coverages, readBackendFile('firestore.rules'));
  if (lines.length > 0) {
    throw new Error(`No test evaluated backend/firestore.rules at line ${lines.join(', ')}.`);
  }
}
