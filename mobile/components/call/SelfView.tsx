import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/Icon';

import type { CallProps } from './call-props';

/** `className` sets the size and the position. */
export function SelfView({
  call: { VideoView },
  state: { localVideo, cameraFacing, isCameraOn },
  className,
}: CallProps & { className: string }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={localVideo ? 'Your video' : 'Your camera is off'}
      className={joinClassNames('items-center justify-center overflow-hidden bg-scrim', className)}>
      {localVideo ? (
        <VideoView source={localVideo} fit="cover" isMirrored={cameraFacing === 'user'} isOverlay />
      ) : (
        <Icon name={isCameraOn ? 'videocam' : 'videocam-off'} size={30} tone="onSidebarMuted" />
      )}
    </View>
  );
}
