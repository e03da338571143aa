import { AppError } from '@seaglass/domain/core';
import fc from 'fast-check';
import { createStore } from 'zustand';

import { createFakeClock } from '../../../dev/fakes/fake-clock';
import { createMemoryStorage } from '../../../dev/mobile/fakes/memory-storage';
import { createOutbox } from './outbox';
import { openStorageArea } from './storage-area';

const MAX_RETRY_DELAY_MS = 60_000;

async function startOutbox({
  disk = createMemoryStorage(),
  isOnline = true,
  send = jest.fn(async () => {}),
  verifySession = async () => {},
} = {}) {
  const network = createStore(() => ({ isOnline }));
  const outbox = createOutbox({
    storage: await openStorageArea(disk, 'outbox/'),
    network,
    clock: createFakeClock(),
    createId: () => crypto.randomUUID(),
    verifySession,
  });
  const [mood, journal] = ['mood', 'journal'].map((kind) =>
    outbox.register({
      kind,
      schemaVersion: 1,
      send: (payload) => send(payload, kind),
      describe: jest.fn(),
    })
  );
  outbox.start();
  return { outbox, network, disk, send, mood, journal };
}

const listSentPayloads = (send) => send.mock.calls.map(([payload]) => payload);
const listItems = (outbox) => outbox.store.getState().items;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('outbox', () => {
  it('has stored a write when enqueue resolves', async () => {
    const { mood, disk } = await startOutbox({ isOnline: false });
    await mood.enqueue('first', 'item-1');
    expect(JSON.parse(disk.values.get('outbox/item-1'))).toMatchObject({ payload: 'first' });
  });

  it('rejects enqueue and queues nothing when the disk write fails', async () => {
    const { mood, disk, outbox } = await startOutbox();
    jest.spyOn(disk, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await expect(mood.enqueue('first')).rejects.toThrow('Disk full');
    expect(listItems(outbox)).toEqual([]);
  });

  it('replays in call order when the network returns', async () => {
    const { mood, network, send } = await startOutbox({ isOnline: false });
    await Promise.all(['first', 'second', 'third'].map((payload) => mood.enqueue(payload)));
    network.setState({ isOnline: true });
    await jest.advanceTimersByTimeAsync(0);
    expect(listSentPayloads(send)).toEqual(['first', 'second', 'third']);
  });

  it('E4: queues one item for a repeated itemId', async () => {
    const { mood, outbox } = await startOutbox({ isOnline: false });
    await Promise.all([mood.enqueue('first', 'item-1'), mood.enqueue('first', 'item-1')]);
    expect(listItems(outbox)).toHaveLength(1);
  });

  it('sends one kind while another is blocked', async () => {
    const send = jest.fn((_, kind) =>
      kind === 'mood' ? new Promise(() => {}) : Promise.resolve()
    );
    const { mood, journal, outbox } = await startOutbox({ send });
    await mood.enqueue('blocked');
    await journal.enqueue('free');
    await jest.advanceTimersByTimeAsync(0);
    expect(listItems(outbox).map((item) => item.payload)).toEqual(['blocked']);
  });

  it.each(['unavailable', 'internal', 'rate_limited', 'session_ended'])(
    'retries after %s',
    async (reason) => {
      const send = jest.fn().mockRejectedValueOnce(new AppError(reason, 'Failed'));
      const { mood } = await startOutbox({ send });
      await mood.enqueue('first');
      await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
      expect(listSentPayloads(send)).toEqual(['first', 'first']);
    }
  );

  it('keeps a refused write as failed, and sends the next', async () => {
    const refusal = new AppError('invalid_input', 'Refused', { userMessage: 'Too long.' });
    const { mood, outbox } = await startOutbox({ send: jest.fn().mockRejectedValueOnce(refusal) });
    await mood.enqueue('refused');
    await mood.enqueue('valid');
    await jest.advanceTimersByTimeAsync(0);
    expect(listItems(outbox)).toMatchObject([{ payload: 'refused', failureMessage: 'Too long.' }]);
  });

  it('does not mark a denied write as failed when the session has ended', async () => {
    const { mood, outbox } = await startOutbox({
      send: jest.fn().mockRejectedValue(new AppError('permission_denied', 'Denied')),
      verifySession: jest.fn().mockRejectedValue(new AppError('session_ended', 'Ended')),
    });
    await mood.enqueue('first');
    await jest.advanceTimersByTimeAsync(0);
    expect(listItems(outbox)).toMatchObject([{ failureMessage: null }]);
  });
});

describe('outbox under faults', () => {
  const faultArbitrary = fc.constantFrom(
    ...['none', 'none', 'none', 'lostRequest', 'lostReply', 'crashBeforeReply', 'expiredSession']
  );
  const eventArbitrary = fc.constantFrom(
    ...['none', 'none', 'wait', 'wait', 'toggleNetwork', 'restart']
  );

  it('delivers 1,000 writes with none lost, doubled or reordered within its kind', async () => {
    const faults = fc.sample(faultArbitrary, { seed: 7, numRuns: 2500 });
    const steps = fc.sample(fc.tuple(fc.constantFrom('mood', 'journal'), eventArbitrary), {
      seed: 11,
      numRuns: 1000,
    });
    const disk = createMemoryStorage();
    const received = { mood: [], journal: [] };
    const injectedFaults = new Set();
    let isSessionValid = true;
    let needsRestart = false;

    async function send(payload, kind) {
      const fault = faults.pop() ?? 'none';
      injectedFaults.add(fault);
      if (fault === 'expiredSession') isSessionValid = false;
      if (!isSessionValid) throw new AppError('permission_denied', 'Denied');
      if (fault === 'lostRequest') throw new AppError('unavailable', 'Lost request');
      // A repeat of the latest write is harmless. Any other repeat would overwrite a newer value.
      if (received[kind].at(-1) !== payload) received[kind].push(payload);
      if (fault === 'lostReply') throw new AppError('unavailable', 'Lost reply');
      if (fault === 'crashBeforeReply') await new Promise(() => (needsRestart = true));
    }

    async function verifySession() {
      needsRestart ||= !isSessionValid;
      if (!isSessionValid) throw new AppError('session_ended', 'Ended');
    }

    let app = await startOutbox({ disk, send, verifySession });
    async function runEvent(event) {
      await jest.advanceTimersByTimeAsync(event === 'wait' ? MAX_RETRY_DELAY_MS : 0);
      if (event === 'toggleNetwork')
        app.network.setState({ isOnline: !app.network.getState().isOnline });
      if (event !== 'restart' && !needsRestart) return;
      app.outbox.stop();
      await jest.advanceTimersByTimeAsync(0);
      [isSessionValid, needsRestart] = [true, false];
      app = await startOutbox({ disk, send, verifySession });
    }

    const expected = { mood: [], journal: [] };
    for (const [index, [kind, event]] of steps.entries()) {
      await app[kind].enqueue(index);
      expected[kind].push(index);
      await runEvent(event);
    }
    faults.length = 0;
    await runEvent('restart');
    await runEvent('wait');

    expect(injectedFaults.size).toBe(5);
    expect(received).toEqual(expected);
    expect(disk.values.size).toBe(0);
  });
});
