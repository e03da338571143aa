import type { DeviceResult } from './call-provider';
import type { WebRtcPlatform } from './webrtc-platform';

/** Browsers reject with the first name, and react-native-webrtc with the second. */
const DENIAL_ERROR_NAMES = ['NotAllowedError', 'SecurityError'];

/**
 * One capture device. Each has its own request, because react-native-webrtc answers a combined
 * request with whichever device was permitted, and reports no error.
 */
export interface Capture {
  getTrack(): MediaStreamTrack | null;
  open(constraints: MediaStreamConstraints): Promise<DeviceResult>;
  close(): void;
}

interface CaptureListener {
  onChange(stream: MediaStream | null): void;
  onLost(): void;
}

export function createCapture(platform: WebRtcPlatform, listener: CaptureListener): Capture {
  let stream: MediaStream | null = null;
  let closeCount = 0;

  function getTrack(): MediaStreamTrack | null {
    return stream?.getTracks()[0] ?? null;
  }

  function close(): void {
    closeCount += 1;
    const closedStream = stream;
    if (!closedStream) return;
    stream = null;
    listener.onChange(null);
    platform.releaseStream(closedStream);
  }

  async function open(constraints: MediaStreamConstraints): Promise<DeviceResult> {
    // A phone cannot run two cameras at once.
    close();
    const closeCountAtStart = closeCount;
    let openedStream: MediaStream;
    try {
      openedStream = await platform.getUserMedia(constraints);
    } catch (error) {
      return DENIAL_ERROR_NAMES.includes((error as Error).name) ? 'denied' : 'unavailable';
    }
    // The permission prompt can outlast the call screen.
    if (closeCount !== closeCountAtStart) {
      platform.releaseStream(openedStream);
      return 'unavailable';
    }
    stream = openedStream;
    getTrack()?.addEventListener('ended', () => {
      if (stream !== openedStream) return;
      close();
      listener.onLost();
    });
    listener.onChange(stream);
    return 'ready';
  }

  return { getTrack, open, close };
}
