import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import * as NativeWebRtc from 'react-native-webrtc';

import type { CreateCallProvider, VideoViewProps } from './call-provider';
import { createPhoneAudioSession } from './phone-audio-session';
import { createWebRtcCallProvider } from './webrtc-call-provider';

// The library implements the standard API, but declares classes of its own for it.
const standardWebRtc = NativeWebRtc as unknown as {
  RTCPeerConnection: typeof RTCPeerConnection;
  MediaStream: typeof MediaStream;
  mediaDevices: MediaDevices;
};

function PhoneVideoView({ source, fit, isMirrored, isOverlay }: VideoViewProps): ReactNode {
  return (
    <NativeWebRtc.RTCView
      streamURL={(source as NativeWebRtc.MediaStream).toURL()}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const createPhoneCallProvider: CreateCallProvider = (emit) =>
  createWebRtcCallProvider(
    {
      ...createPhoneAudioSession(),
      VideoView: PhoneVideoView,
      phoneControls: {
        setSpeaker: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
        openSettings: () => void Linking.openSettings(),
      },
      createPeerConnection: (configuration) => new standardWebRtc.RTCPeerConnection(configuration),
      getUserMedia: (constraints) => standardWebRtc.mediaDevices.getUserMedia(constraints),
      createStream: (track) => new standardWebRtc.MediaStream([track]),
      releaseStream(stream) {
        // Here `stop` only disables a track, and `release` frees its device.
        stream.getTracks().forEach((track) => track.stop());
        (stream as unknown as NativeWebRtc.MediaStream).release();
      },
      // The native audio device plays every remote audio track.
      playRemoteAudio: () => undefined,
    },
    emit
  );
