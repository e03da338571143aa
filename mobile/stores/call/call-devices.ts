import type { StoreApi } from 'zustand';

import type { CallProvider, CameraFacing, CaptureDevice } from '@/adapters/call/call-provider';

import type { CallState } from './call-state';

export interface CallDevices {
  /** Opens the microphone and the chosen camera. Calling it again retries those that failed. */
  open(): void;
  /** Records that the provider has released both devices. */
  markClosed(): void;
  handleLoss(device: CaptureDevice): void;
  setMuted(isMuted: boolean): void;
  setCameraOn(isCameraOn: boolean): void;
  flipCamera(): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  /** Nobody is filmed while they cannot see that they are. The microphone is not affected. */
  setScreenVisible(isVisible: boolean): void;
}

export function createCallDevices(store: StoreApi<CallState>, provider: CallProvider): CallDevices {
  let isScreenVisible = true;
  let openFacing: CameraFacing | null = null;
  let closeCount = 0;
  // One request at a time, because a system shows one permission prompt at a time.
  let pendingRequests = Promise.resolve();

  async function syncMicrophone(): Promise<Partial<CallState>> {
    if (store.getState().microphone === 'ready') return {};
    return { microphone: await provider.openMicrophone() };
  }

  async function syncCamera(): Promise<Partial<CallState>> {
    const { isCameraOn, cameraFacing } = store.getState();
    const facing = isCameraOn && isScreenVisible ? cameraFacing : null;
    if (facing === openFacing) return {};
    openFacing = facing;
    const camera = await provider.setCamera(facing);
    if (camera === 'ready') return { camera };
    openFacing = null;
    return { camera, isCameraOn: false, cameraFacing: 'user' };
  }

  function enqueueRequest(sync: () => Promise<Partial<CallState>>): void {
    pendingRequests = pendingRequests.then(async () => {
      if (!store.getState().areDevicesOpen) return;
      const closeCountAtStart = closeCount;
      const changes = await sync();
      if (closeCount === closeCountAtStart) store.setState(changes);
    });
  }

  function updateCamera(changes: Partial<CallState>): void {
    store.setState(changes);
    enqueueRequest(syncCamera);
  }

  return {
    open() {
      store.setState({ areDevicesOpen: true });
      enqueueRequest(syncMicrophone);
      enqueueRequest(syncCamera);
    },
    markClosed() {
      openFacing = null;
      closeCount += 1;
      store.setState({
        areDevicesOpen: false,
        microphone: 'checking',
        camera: 'checking',
        isSpeakerOn: true,
      });
    },
    handleLoss(device) {
      if (device === 'camera') return updateCamera({ camera: 'unavailable', isCameraOn: false });
      // After a headset is unplugged, the system's default microphone takes over.
      store.setState({ microphone: 'checking' });
      enqueueRequest(syncMicrophone);
    },
    setMuted(isMuted) {
      provider.mute(isMuted);
      store.setState({ isMuted });
    },
    setCameraOn: (isCameraOn) => updateCamera({ isCameraOn, camera: 'checking' }),
    flipCamera() {
      const isFront = store.getState().cameraFacing === 'user';
      updateCamera({ cameraFacing: isFront ? 'environment' : 'user' });
    },
    setSpeakerOn(isSpeakerOn) {
      provider.phoneControls?.setSpeaker(isSpeakerOn);
      store.setState({ isSpeakerOn });
    },
    setScreenVisible(isVisible) {
      isScreenVisible = isVisible;
      enqueueRequest(syncCamera);
    },
  };
}
