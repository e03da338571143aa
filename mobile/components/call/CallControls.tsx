import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CallProps } from './call-props';
import { ControlButton } from './ControlButton';

/** Without `onHangUp` these are the lobby's controls, where no audio plays yet. */
export function CallControls({
  call: { devices, phoneControls },
  state: { isMuted, isCameraOn, isSpeakerOn },
  onHangUp,
}: CallProps & { onHangUp?: () => void }): ReactNode {
  return (
    <View className="flex-row justify-center gap-1">
      <ControlButton
        label="Mute"
        icon={isMuted ? 'mic-off' : 'mic'}
        variant={isMuted ? 'inverted' : 'default'}
        isChecked={isMuted}
        onPress={() => devices.setMuted(!isMuted)}
      />
      <ControlButton
        label="Camera"
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        variant={isCameraOn ? 'default' : 'inverted'}
        isChecked={isCameraOn}
        onPress={() => devices.setCameraOn(!isCameraOn)}
      />
      {phoneControls && (
        <ControlButton
          label="Flip"
          icon="camera-reverse"
          isDisabled={!isCameraOn}
          onPress={devices.flipCamera}
        />
      )}
      {phoneControls && onHangUp && (
        <ControlButton
          label="Speaker"
          icon={isSpeakerOn ? 'volume-high' : 'ear'}
          variant={isSpeakerOn ? 'default' : 'inverted'}
          isChecked={isSpeakerOn}
          onPress={() => devices.setSpeakerOn(!isSpeakerOn)}
        />
      )}
      {onHangUp && (
        <ControlButton label="Hang up" icon="call" variant="hangUp" onPress={onHangUp} />
      )}
    </View>
  );
}
