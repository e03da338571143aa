import { BrowserVideoView } from './BrowserVideoView';
import type { CreateCallProvider } from './call-provider';
import { createWebRtcCallProvider } from './webrtc-call-provider';
import type { WebRtcPlatform } from './webrtc-platform';

export function createBrowserPlatform(): WebRtcPlatform {
  const audio = new Audio();
  audio.autoplay = true;
  return {
    VideoView: BrowserVideoView,
    phoneControls: null,
    // A browser keeps a hidden tab's call running without being asked.
    startAudioSession: async () => undefined,
    stopAudioSession: () => undefined,
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
    createStream: (track) => new MediaStream([track]),
    releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
    playRemoteAudio(stream) {
      audio.srcObject = stream;
    },
  };
}

export const createBrowserCallProvider: CreateCallProvider = (emit) =>
  createWebRtcCallProvider(createBrowserPlatform(), emit);
