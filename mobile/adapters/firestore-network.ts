import { type Firestore, disableNetwork, enableNetwork } from 'firebase/firestore';

import type { Network } from './network';

/**
 * The SDK watches connectivity through browser events only. On a phone it would wait out a backoff
 * of up to a minute after the network has returned.
 */
export function syncFirestoreNetwork(firestore: Firestore, network: Network): void {
  network.subscribe(({ isOnline }) => {
    void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
  });
}
