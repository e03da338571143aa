import type { ReactNode } from 'react';

import type { CaptureDevice } from '@/adapters/call/call-provider';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

import type { CallProps } from './call-props';

const DEVICE_NAMES = { microphone: 'Microphone', camera: 'Camera' };

function getAdvice(device: CaptureDevice, isDenied: boolean, isPhone: boolean): string {
  if (!isDenied) return `Check that no other app is using your ${device}.`;
  return isPhone
    ? `Allow the ${device} for Seaglass in Settings, then try again.`
    : `Select the icon beside the address bar, allow the ${device}, then try again.`;
}

/** Explains the first device that failed. The microphone comes first, because a call needs it. */
export function DeviceHelp({ call: { devices, phoneControls }, state }: CallProps): ReactNode {
  const device = (['microphone', 'camera'] as const).find(
    (name) => state[name] === 'denied' || state[name] === 'unavailable'
  );
  if (!device) return null;
  const isDenied = state[device] === 'denied';

  function reopenDevices(): void {
    if (state.camera !== 'ready') devices.setCameraOn(true);
    devices.open();
  }

  return (
    <Banner
      tone="warning"
      icon={device === 'camera' ? 'videocam-off' : 'mic-off'}
      title={`${DEVICE_NAMES[device]} ${isDenied ? 'is blocked' : "isn't available"}`}
      message={getAdvice(device, isDenied, phoneControls !== null)}>
      {isDenied && phoneControls && (
        <Button
          isCompact
          variant="neutral"
          label="Open Settings"
          onPress={phoneControls.openSettings}
        />
      )}
      <Button isCompact variant="neutral" label="Try again" onPress={reopenDevices} />
    </Banner>
  );
}
