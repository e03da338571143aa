import {
  type Appointment,
  type IceServer,
  joinAppointmentContract,
} from '@seaglass/domain/appointment';
import type { SignalingMessage } from '@seaglass/domain/call';
import { type Clock, getSignalingMessagesPath } from '@seaglass/domain/core';

import type { SignalingChannel } from '@/adapters/call/call-provider';
import type { ServerClient } from '@/adapters/server-client';

export interface CallService {
  requestAdmission(): Promise<{ roomId: string; iceServers: IceServer[] }>;
  signaling: SignalingChannel;
}

export function createCallService(
  { server, clock }: { server: ServerClient; clock: Clock },
  { id: appointmentId, patientId }: Appointment,
  senderId: string
): CallService {
  return {
    requestAdmission: () => server.call(joinAppointmentContract, { appointmentId }),
    signaling: {
      send(roomId, id, payload) {
        const createdAt = clock.getCurrentTime();
        const message: SignalingMessage = { id, patientId, senderId, payload, createdAt };
        return server.setDocument(`${getSignalingMessagesPath(roomId)}/${id}`, message);
      },
      // The collection holds one call's messages and is deleted with it, so it needs no limit.
      subscribe: (roomId, observer) =>
        server.subscribeToQuery({ path: getSignalingMessagesPath(roomId) }, observer),
    },
  };
}
