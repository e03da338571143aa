import { once } from 'node:events';
import { createServer } from 'node:net';

import { assertPortsFree, assertPrerequisites } from './preflight';

describe('preflight', () => {
  it('names each prerequisite that is not on PATH', () => {
    expect(() => assertPrerequisites(__dirname)).toThrow(/`java` is not on PATH.*\n`firebase` is/);
  });

  it('names a busy port and its service', async () => {
    const server = createServer().listen(0, '127.0.0.1').unref();
    await once(server, 'listening');
    const { port } = server.address() as { port: number };
    await expect(assertPortsFree({ metro: port }, '127.0.0.1')).rejects.toThrow(
      `Port ${port} (metro) is in use.`
    );
    server.close();
  });
});
