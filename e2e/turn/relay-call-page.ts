import type { IceServer } from '@seaglass/domain/appointment';

import { createMemorySignaling } from '../../dev/fakes/memory-signaling';
import { createBrowserPlatform } from '../../mobile/adapters/call/browser-call-provider';
import { createWebRtcCallProvider } from '../../mobile/adapters/call/webrtc-call-provider';

const connections: RTCPeerConnection[] = [];
const iceErrorCodes: number[] = [];

function createRelayConnection(configuration: RTCConfiguration): RTCPeerConnection {
  const connection = new RTCPeerConnection({ ...configuration, iceTransportPolicy: 'relay' });
  connection.addEventListener('icecandidateerror', ({ errorCode }) =>
    iceErrorCodes.push(errorCode)
  );
  connections.push(connection);
  return connection;
}

/** Joins both participants in this page, through the real provider and only relayed candidates. */
async function startCall(iceServersByUser: Record<string, IceServer[]>): Promise<void> {
  const room = createMemorySignaling();
  for (const [userId, iceServers] of Object.entries(iceServersByUser)) {
    const platform = { ...createBrowserPlatform(), createPeerConnection: createRelayConnection };
    const provider = createWebRtcCallProvider(platform, () => undefined);
    await provider.openMicrophone();
    await provider.setCamera('user');
    const signaling = room.createChannel(userId);
    const isOfferer = userId === 'expert';
    provider.join('room', { userId, joinId: userId, isOfferer, iceServers, signaling });
  }
}

async function describeConnection(connection: RTCPeerConnection): Promise<object> {
  const candidateTypes = new Set<string>();
  const receivedKinds: string[] = [];
  (await connection.getStats()).forEach((stats) => {
    if (stats.type === 'local-candidate') candidateTypes.add(stats.candidateType);
    if (stats.type === 'inbound-rtp' && stats.bytesReceived > 0) receivedKinds.push(stats.kind);
  });
  return {
    isConnected: connection.connectionState === 'connected',
    isGatheringComplete: connection.iceGatheringState === 'complete',
    candidateTypes: [...candidateTypes],
    receivedKinds: receivedKinds.sort(),
  };
}

Object.assign(window, {
  startCall,
  iceErrorCodes,
  describeConnections: () => Promise.all(connections.map(describeConnection)),
});
