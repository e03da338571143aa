import type {
  CallEvent,
  CallProvider,
  CaptureDevice,
  CreateCallProvider,
  DeviceResult,
  EmitCallEvent,
} from '@/adapters/call/call-provider';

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
export function createFakeCalls(
  isPhone: boolean,
  VideoView: CallProvider['VideoView'] = () => null
): FakeCalls {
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
        VideoView,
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
