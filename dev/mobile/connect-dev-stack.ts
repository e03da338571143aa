import { type Clock, SECOND_MS } from '@seaglass/domain/core';
import type { FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { ports } from '../ports';

const CLOCK_POLL_INTERVAL_MS = 3 * SECOND_MS;

/** Follows the offset that the dev console sets. While the console is unreachable it keeps the last. */
function createConsoleClock(host: string): Clock {
  let offsetMs = 0;
  function updateOffset(): void {
    fetch(`http://${host}:${ports.console}/api/clock`)
      .then((response) => response.json())
      .then((clock: { offsetMs: number }) => (offsetMs = clock.offsetMs))
      .catch(() => undefined);
  }
  updateOffset();
  setInterval(updateOffset, CLOCK_POLL_INTERVAL_MS);
  return { getCurrentTime: () => Date.now() + offsetMs };
}

/** Points the Firebase clients at the emulators, and returns the dependencies to replace. */
export function connectDevStack(firebaseApp: FirebaseApp, host: string): { clock: Clock } {
  connectAuthEmulator(getAuth(firebaseApp), `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(getFirestore(firebaseApp), host, ports.firestore);
  connectFunctionsEmulator(getFunctions(firebaseApp), host, ports.functions);
  return { clock: createConsoleClock(host) };
}
