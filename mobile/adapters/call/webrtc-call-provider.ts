import type { CallProvider, EmitCallEvent } from './call-provider';
import { createCapture } from './capture';
import { type RoomSession, openRoomSession } from './room-session';
import type { WebRtcPlatform } from './webrtc-platform';

/** Enough for a face, and light on a mobile connection and on the TURN server. */
const VIDEO_CONSTRAINTS = { width: 640, height: 480, frameRate: 24 };

export function createWebRtcCallProvider(
  platform: WebRtcPlatform,
  emit: EmitCallEvent
): CallProvider {
  let session: RoomSession | null = null;
  let isMuted = false;

  function syncMicrophone(): void {
    const track = microphone.getTrack();
    // The track is disabled and never removed: iOS suspends an app whose audio stops flowing.
    if (track) track.enabled = !isMuted;
    session?.syncLocalMedia();
  }

  const microphone = createCapture(platform, {
    onChange: syncMicrophone,
    onLost: () => emit({ type: 'deviceLost', device: 'microphone' }),
  });
  const camera = createCapture(platform, {
    onChange(source) {
      emit({ type: 'localVideo', source });
      session?.syncLocalMedia();
    },
    onLost: () => emit({ type: 'deviceLost', device: 'camera' }),
  });

  return {
    VideoView: platform.VideoView,
    phoneControls: platform.phoneControls,
    startAudioSession: platform.startAudioSession,
    openMicrophone: () => microphone.open({ audio: true }),
    async setCamera(facingMode) {
      if (facingMode) return camera.open({ video: { ...VIDEO_CONSTRAINTS, facingMode } });
      camera.close();
      return 'ready';
    },
    mute(nextIsMuted) {
      isMuted = nextIsMuted;
      syncMicrophone();
    },
    join(roomId, options) {
      session?.close();
      session = openRoomSession({
        ...options,
        roomId,
        platform,
        emit,
        getLocalTrack: (kind) => (kind === 'audio' ? microphone : camera).getTrack(),
        getPresence: () => ({ isMuted, isVideoOn: camera.getTrack() !== null }),
      });
    },
    leave() {
      session?.close();
      session = null;
      microphone.close();
      camera.close();
      platform.stopAudioSession();
    },
  };
}
