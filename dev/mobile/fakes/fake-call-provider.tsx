import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, Rect } from 'react-native-svg';

import type {
  CallEvent,
  CaptureDevice,
  CreateCallProvider,
  DeviceResult,
  EmitCallEvent,
  VideoViewProps,
} from '@/adapters/call/call-provider';
import { THEME_COLORS } from '@/constants/theme';

function FakeVideoView({ source }: VideoViewProps): ReactNode {
  const { primary, violet } = THEME_COLORS.light;
  const { primary: lightPrimary, violet: lightViolet } = THEME_COLORS.dark;
  const [background, figure] =
    source.id === 'remote' ? [primary, lightPrimary] : [violet, lightViolet];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}>
      <Rect width={100} height={100} fill={background} />
      <Circle cx={50} cy={44} r={14} fill={figure} />
      <Ellipse cx={50} cy={92} rx={28} ry={30} fill={figure} />
    </Svg>
  );
}

export interface FakeCalls {
  createCallProvider: CreateCallProvider;
  /** What the next request for each device returns. */
  deviceResults: Record<CaptureDevice, DeviceResult>;
  /** The simulated participant joins this long after the user. Null leaves it to the caller. */
  remoteJoinDelayMs: number | null;
  simulateEvent(event: CallEvent): void;
  simulateRemoteJoin(): void;
}

/** Simulates a call without any device or connection. */
export function createFakeCalls(isPhone: boolean): FakeCalls {
  let emit: EmitCallEvent | undefined;
  let joinTimer: ReturnType<typeof setTimeout> | undefined;

  const fake: FakeCalls = {
    deviceResults: { microphone: 'ready', camera: 'ready' },
    remoteJoinDelayMs: null,
    simulateEvent: (event) => emit?.(event),
    simulateRemoteJoin() {
      fake.simulateEvent({ type: 'remoteVideo', source: { id: 'remote' } });
      fake.simulateEvent({ type: 'remotePresence', presence: { isMuted: false, isVideoOn: true } });
      fake.simulateEvent({ type: 'remoteJoined' });
    },
    createCallProvider(emitEvent) {
      emit = emitEvent;
      return {
        VideoView: FakeVideoView,
        phoneControls: isPhone
          ? { setSpeaker: () => undefined, openSettings: () => undefined }
          : null,
        openMicrophone: async () => fake.deviceResults.microphone,
        async setCamera(facing) {
          const result = facing ? fake.deviceResults.camera : 'ready';
          const source = facing && result === 'ready' ? { id: facing } : null;
          emitEvent({ type: 'localVideo', source });
          return result;
        },
        mute: () => undefined,
        startAudioSession: async () => undefined,
        join() {
          if (fake.remoteJoinDelayMs === null) return;
          joinTimer = setTimeout(fake.simulateRemoteJoin, fake.remoteJoinDelayMs);
        },
        leave() {
          clearTimeout(joinTimer);
          emitEvent({ type: 'localVideo', source: null });
          emitEvent({ type: 'remoteVideo', source: null });
        },
      };
    },
  };
  return fake;
}
