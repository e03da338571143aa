import type { Appointment } from '@seaglass/domain/appointment';
import { type StoreApi, createStore } from 'zustand';

import { type Call, type CallContext, createCall } from './call/call';
import { isInRoom } from './call/call-state';

/** Holds the signed-in user's one call. */
export interface CallStore {
  store: StoreApi<{ call: Call | null }>;
  /**
   * Opens the appointment's call for a screen, and returns the function that releases it. While
   * the user is in the room of another appointment, that call stays.
   */
  retainCall(appointment: Appointment): () => void;
}

export function createCallStore(context: CallContext): CallStore {
  const store = createStore<{ call: Call | null }>(() => ({ call: null }));
  let screenCount = 0;

  function isCallInRoom(): boolean {
    const { call } = store.getState();
    return call !== null && isInRoom(call.store.getState());
  }

  function closeCall(): void {
    store.getState().call?.exit('left');
    store.setState({ call: null });
  }

  function releaseCall(): void {
    screenCount -= 1;
    // An expert can open the patient's record during the call.
    const outlivesScreen = context.session.role === 'expert' && isCallInRoom();
    if (screenCount === 0 && !outlivesScreen) closeCall();
  }

  context.session.onBeforeSignOut(closeCall);
  context.session.onClose(closeCall);

  return {
    store,
    retainCall(appointment) {
      screenCount += 1;
      if (store.getState().call?.appointment.id !== appointment.id && !isCallInRoom()) {
        closeCall();
        store.setState({ call: createCall(context, appointment) });
      }
      return releaseCall;
    },
  };
}
