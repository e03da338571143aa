import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** An HTTP server for the tests of one file. A null `response` leaves requests unanswered. */
export function createLoopbackServer() {
  const loopback = { url: '', requests: [], response: null };
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    loopback.requests.push({ url, headers, body: await buffer(request) });
    if (!loopback.response) return;
    response.writeHead(loopback.response.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(loopback.response.body));
  });

  beforeAll(async () => {
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    loopback.url = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => Object.assign(loopback, { requests: [], response: null }));
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return loopback;
}
