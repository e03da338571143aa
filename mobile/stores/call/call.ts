import { type Appointment, isAppointmentActive } from '@seaglass/domain/appointment';
import { getErrorMessage, getErrorReason } from '@seaglass/domain/core';
import { type StoreApi, createStore } from 'zustand';

import type { CallEvent, CallProvider } from '@/adapters/call/call-provider';
import type { PortalDependencies } from '@/adapters/dependencies';
import type { Unsubscribe } from '@/adapters/server-client';
import { createAppointmentService } from '@/services/appointment-service';
import { createCallService } from '@/services/call-service';

import type { Session } from '../core/session';
import { type CallDevices, createCallDevices } from './call-devices';
import { type CallState, type ExitStatus, INITIAL_CALL_STATE, isInRoom } from './call-state';

export interface CallContext {
  dependencies: Pick<PortalDependencies, 'server' | 'clock' | 'device' | 'createCallProvider'>;
  session: Session;
}

/** One participant's call for one appointment, from the device check to the last exit. */
export interface Call extends Pick<CallProvider, 'VideoView' | 'phoneControls'> {
  appointment: Appointment;
  store: StoreApi<CallState>;
  devices: CallDevices;
  /** Never rejects: a failure returns to the lobby with `errorMessage`. */
  join(): Promise<void>;
  /** Releases the room and the devices, and leaves the appointment as it is. */
  exit(status: ExitStatus): void;
  /** Hangs up and completes the appointment. Never rejects. */
  end(): Promise<void>;
}

export function createCall({ dependencies, session }: CallContext, appointment: Appointment): Call {
  const store = createStore<CallState>(() => INITIAL_CALL_STATE);
  const service = createCallService(dependencies, appointment, session.userId);
  const appointments = createAppointmentService(dependencies.server, session);
  const provider = dependencies.createCallProvider(handleEvent);
  const devices = createCallDevices(store, provider);
  let stopWatching: Unsubscribe | null = null;
  let exitCount = 0;

  function exit(status: ExitStatus, errorMessage: string | null = null): void {
    exitCount += 1;
    stopWatching?.();
    stopWatching = null;
    provider.leave();
    devices.markClosed();
    store.setState({ status, errorMessage });
  }

  function handleEvent(event: CallEvent): void {
    switch (event.type) {
      case 'localVideo':
      case 'remoteVideo':
        return store.setState({ [event.type]: event.source });
      case 'remotePresence':
        return store.setState({ remotePresence: event.presence });
      case 'deviceLost':
        return devices.handleLoss(event.device);
      case 'remoteJoined':
        return store.setState({ status: 'connected', hasConnected: true });
      case 'remoteLeft':
        return store.setState({ status: 'waiting' });
      case 'reconnecting':
        return store.setState({ status: 'reconnecting' });
      case 'replaced':
        return exit('replaced');
      case 'failed':
        // The rules refuse signaling as soon as the appointment is over.
        if (getErrorReason(event.error) === 'permission_denied') return exit('ended');
        return exit('lobby', getErrorMessage(event.error));
    }
  }

  async function join(): Promise<void> {
    if (isInRoom(store.getState())) return;
    const exitCountAtStart = exitCount;
    store.setState({ status: 'joining', errorMessage: null });
    try {
      // The audio session starts at the tap, because the phone may be locked before the reply.
      const [{ roomId, iceServers }] = await Promise.all([
        service.requestAdmission(),
        provider.startAudioSession(),
      ]);
      if (exitCount !== exitCountAtStart) return;
      store.setState({ status: 'waiting' });
      stopWatching = appointments.subscribeToAppointment(appointment.id, {
        onData: (latest) => (latest && isAppointmentActive(latest) ? undefined : exit('ended')),
        // The signaling subscription reports the same outage or refusal.
        onError: () => undefined,
      });
      provider.join(roomId, {
        iceServers,
        userId: session.userId,
        joinId: dependencies.device.createId(),
        isOfferer: session.role === 'expert',
        signaling: service.signaling,
      });
    } catch (error) {
      if (exitCount === exitCountAtStart) exit('lobby', getErrorMessage(error));
    }
  }

  async function end(): Promise<void> {
    exit('ended');
    try {
      await appointments.commands.end(appointment);
    } catch (error) {
      store.setState({ status: 'left', errorMessage: getErrorMessage(error) });
    }
  }

  const { VideoView, phoneControls } = provider;
  return { appointment, store, devices, VideoView, phoneControls, join, exit, end };
}
