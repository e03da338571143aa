import type { EmitCallEvent } from './call-provider';
import type { WebRtcPlatform } from './webrtc-platform';

interface RemoteMedia {
  addTrack(track: MediaStreamTrack): void;
  release(): void;
}

/** Audio plays apart from the video view, so it depends on no screen being mounted. */
export function createRemoteMedia(platform: WebRtcPlatform, emit: EmitCallEvent): RemoteMedia {
  const streams: MediaStream[] = [];
  return {
    addTrack(track) {
      const stream = platform.createStream(track);
      streams.push(stream);
      if (track.kind === 'audio') platform.playRemoteAudio(stream);
      else emit({ type: 'remoteVideo', source: stream });
    },
    release() {
      platform.playRemoteAudio(null);
      emit({ type: 'remoteVideo', source: null });
      streams.forEach((stream) => platform.releaseStream(stream));
    },
  };
}
