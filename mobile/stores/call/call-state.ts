import type { Presence } from '@seaglass/domain/call';

import type { CameraFacing, DeviceResult, VideoSource } from '@/adapters/call/call-provider';

const ROOM_STATUSES = ['joining', 'waiting', 'connected', 'reconnecting'] as const;

/** After `left` and `replaced` the appointment stays open. After `ended` it does not. */
export type ExitStatus = 'lobby' | 'left' | 'replaced' | 'ended';
export type CallStatus = (typeof ROOM_STATUSES)[number] | ExitStatus;
export type DeviceStatus = DeviceResult | 'checking';

export interface CallState {
  status: CallStatus;
  /** Whether media has flowed at any time. Only then does hanging up offer to end the visit. */
  hasConnected: boolean;
  /** Why the last attempt to join or to end failed, in the user's words. */
  errorMessage: string | null;
  areDevicesOpen: boolean;
  microphone: DeviceStatus;
  camera: DeviceStatus;
  isMuted: boolean;
  /** The user's choice. The camera also pauses while the call screen is not visible. */
  isCameraOn: boolean;
  cameraFacing: CameraFacing;
  isSpeakerOn: boolean;
  localVideo: VideoSource | null;
  remoteVideo: VideoSource | null;
  remotePresence: Presence;
}

export const INITIAL_CALL_STATE: CallState = {
  status: 'lobby',
  hasConnected: false,
  errorMessage: null,
  areDevicesOpen: false,
  microphone: 'checking',
  camera: 'checking',
  isMuted: false,
  isCameraOn: true,
  cameraFacing: 'user',
  isSpeakerOn: true,
  localVideo: null,
  remoteVideo: null,
  remotePresence: { isMuted: false, isVideoOn: false },
};

export function isInRoom({ status }: CallState): boolean {
  return ROOM_STATUSES.some((roomStatus) => roomStatus === status);
}
