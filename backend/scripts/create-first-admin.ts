import { parseArgs } from 'node:util';

import { createFirstAdmin } from '../src/admin/create-first-admin';
import { createProductionContext } from '../src/create-production-context';

const USAGE =
  'Usage: npm run create-first-admin -- --name "Rosa Lindqvist" --email rosa@example.com --timezone America/New_York';

async function runScript(): Promise<void> {
  const { values } = parseArgs({
    options: { name: { type: 'string' }, email: { type: 'string' }, timezone: { type: 'string' } },
  });
  const context = createProductionContext();
  const { email, code, expiresAt } = await createFirstAdmin(context, values);
  process.stdout.write(
    `Sign in at ${context.settings.PORTAL_URL} as ${email}\n` +
      `Invitation code: ${code} (expires ${new Date(expiresAt).toISOString()})\n`
  );
}

runScript().catch((error: Error) => {
  process.stderr.write(`${error.message}\n${USAGE}\n`);
  process.exitCode = 1;
});
