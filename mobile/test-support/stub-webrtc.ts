function createEventTarget() {
  const listeners = new Map();
  return {
    addEventListener: (type, listener) => listeners.set(type, listener),
    dispatchEvent: (type, event) => listeners.get(type)?.(event),
  };
}

function createTrack(kind) {
  const track = { ...createEventTarget(), kind, enabled: true, readyState: 'live' };
  return Object.assign(track, { stop: () => (track.readyState = 'ended') });
}

function createStream(tracks) {
  return { id: 'stream', getTracks: () => tracks, toURL: () => 'stream', release: jest.fn() };
}

/** Follows the standard signaling states. A test sets the connection state. */
function createPeerConnection(configuration) {
  const transceivers = [];
  const connection = {
    ...createEventTarget(),
    configuration,
    connectionState: 'new',
    signalingState: 'stable',
    getTransceivers: () => transceivers,
    addTransceiver(kind) {
      const sender = { track: null, replaceTrack: async (track) => (sender.track = track) };
      transceivers.push({ sender, receiver: { track: createTrack(kind) } });
    },
    createOffer: jest.fn(async () => ({ sdp: 'offer' })),
    createAnswer: jest.fn(async () => ({ sdp: 'answer' })),
    async setLocalDescription({ type }) {
      connection.signalingState = type === 'offer' ? 'have-local-offer' : 'stable';
      const candidate = { candidate: 'candidate', sdpMid: '0', sdpMLineIndex: 0 };
      connection.dispatchEvent('icecandidate', { candidate });
    },
    async setRemoteDescription({ type }) {
      connection.signalingState = type === 'offer' ? 'have-remote-offer' : 'stable';
      if (transceivers.length === 0) ['audio', 'video'].forEach(connection.addTransceiver);
    },
    addIceCandidate: jest.fn(async () => {}),
    close: () => (connection.connectionState = 'closed'),
    setConnectionState(state) {
      connection.connectionState = state;
      connection.dispatchEvent('connectionstatechange');
    },
  };
  return connection;
}

/** Has the shape of react-native-webrtc, and records the tracks and connections that it creates. */
export function createStubWebRtc() {
  const tracks = [];
  const connections = [];
  return {
    tracks,
    connections,
    RTCView: 'RTCView',
    MediaStream: jest.fn(createStream),
    RTCPeerConnection: jest.fn((configuration) => {
      connections.push(createPeerConnection(configuration));
      return connections.at(-1);
    }),
    mediaDevices: {
      getUserMedia: jest.fn(async ({ audio }) => {
        tracks.push(createTrack(audio ? 'audio' : 'video'));
        return createStream([tracks.at(-1)]);
      }),
    },
  };
}
