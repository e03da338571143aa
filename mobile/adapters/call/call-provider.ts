import type { IceServer } from '@seaglass/domain/appointment';
import type { Presence, SignalingMessage } from '@seaglass/domain/call';
import type { ComponentType } from 'react';

import type { Observer, Unsubscribe } from '../server-client';

export type CameraFacing = 'user' | 'environment';
export type CaptureDevice = 'microphone' | 'camera';
export type DeviceResult = 'ready' | 'denied' | 'unavailable';

/** Only the `VideoView` of the provider that emitted it can draw it. */
export interface VideoSource {
  id: string;
}

export interface VideoViewProps {
  source: VideoSource;
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
  /** Draws above another video view. */
  isOverlay?: boolean;
}

export type CallEvent =
  /** Media flows, for the first time or again. */
  | { type: 'remoteJoined' }
  | { type: 'remoteLeft' }
  | { type: 'reconnecting' }
  | { type: 'remotePresence'; presence: Presence }
  | { type: 'localVideo' | 'remoteVideo'; source: VideoSource | null }
  | { type: 'deviceLost'; device: CaptureDevice }
  /** The same participant has joined from another device or tab. */
  | { type: 'replaced' }
  | { type: 'failed'; error: unknown };

export type EmitCallEvent = (event: CallEvent) => void;

export interface SignalingChannel {
  /** Messages arrive in the order of these calls. */
  send(roomId: string, messageId: string, payload: string): Promise<void>;
  /** Reports all of the room's messages after every change. */
  subscribe(roomId: string, observer: Observer<SignalingMessage[]>): Unsubscribe;
}

export interface JoinOptions {
  userId: string;
  /** Different for every join. */
  joinId: string;
  /** True for exactly one of the two participants. */
  isOfferer: boolean;
  iceServers: IceServer[];
  signaling: SignalingChannel;
}

/** What only a phone offers. */
export interface PhoneControls {
  setSpeaker(isOn: boolean): void;
  openSettings(): void;
}

export interface CallProvider {
  VideoView: ComponentType<VideoViewProps>;
  phoneControls: PhoneControls | null;
  openMicrophone(): Promise<DeviceResult>;
  /** Null releases the camera. */
  setCamera(facing: CameraFacing | null): Promise<DeviceResult>;
  mute(isMuted: boolean): void;
  /** Keeps audio running in the background. Android permits this call only in the foreground. */
  startAudioSession(): Promise<void>;
  join(roomId: string, options: JoinOptions): void;
  /** Leaves the room, releases both devices and stops the audio session. Safe to repeat. */
  leave(): void;
}

export type CreateCallProvider = (emit: EmitCallEvent) => CallProvider;
