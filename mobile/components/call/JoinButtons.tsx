import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/use-is-online';

import type { CallProps } from './call-props';

export function JoinButtons({ call, state }: CallProps): ReactNode {
  const isDisabled = !useIsOnline() || state.microphone !== 'ready';

  function joinWithAudioOnly(): void {
    call.devices.setCameraOn(false);
    void call.join();
  }

  return (
    <>
      {state.isCameraOn && (
        <Button label="Join call" icon="videocam" isDisabled={isDisabled} onPress={call.join} />
      )}
      <Button
        label="Join with audio only"
        icon="call"
        variant={state.isCameraOn ? 'secondary' : 'primary'}
        isDisabled={isDisabled}
        onPress={joinWithAudioOnly}
      />
    </>
  );
}
