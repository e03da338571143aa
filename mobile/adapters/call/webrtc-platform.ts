import type { CallProvider } from './call-provider';

export type TrackKind = 'audio' | 'video';

/** What differs between a browser and react-native-webrtc. Everything else is standard WebRTC. */
export interface WebRtcPlatform extends Pick<
  CallProvider,
  'VideoView' | 'phoneControls' | 'startAudioSession'
> {
  stopAudioSession(): void;
  createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection;
  getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>;
  createStream(track: MediaStreamTrack): MediaStream;
  /** Stops the stream's tracks and frees it. */
  releaseStream(stream: MediaStream): void;
  /** Null stops the playback. */
  playRemoteAudio(stream: MediaStream | null): void;
}
