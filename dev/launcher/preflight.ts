import { createServer } from 'node:net';

import which from 'which';

const installationHints = {
  java: 'Install a JDK, version 17 or later. The Firestore emulator runs on it.',
  firebase: 'Install the Firebase CLI with `npm install --global firebase-tools@14`.',
};

export function assertPrerequisites(searchPath = process.env.PATH): void {
  const problems = Object.entries(installationHints)
    .filter(([command]) => !which.sync(command, { path: searchPath, nothrow: true }))
    .map(([command, hint]) => `\`${command}\` is not on PATH. ${hint}`);
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

function isPortFree(port: number, host: string): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function assertPortsFree(ports: Record<string, number>, host: string): Promise<void> {
  const problems: string[] = [];
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port, host))) problems.push(`Port ${port} (${name}) is in use.`);
  }
  if (problems.length > 0) {
    const advice = 'Stop that program, or shift every port with EXPO_PUBLIC_PORT_OFFSET=20.';
    throw new Error([...problems, advice].join('\n'));
  }
}
