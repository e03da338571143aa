import type { PushGateway } from '../../backend/src/adapters/push-gateway';
import { createFakePushGateway } from '../fakes/fake-push-gateway';
import { ports } from '../ports';

/** Each emulated function has its own process, so the dev console keeps the shared record. */
export function createConsolePushGateway(): PushGateway {
  return createFakePushGateway(async (push) => {
    const response = await fetch(`http://127.0.0.1:${ports.console}/api/pushes`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(push),
    });
    if (!response.ok) throw new Error(`The dev console answered HTTP ${response.status}`);
  });
}
