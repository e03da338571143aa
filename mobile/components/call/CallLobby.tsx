import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useAppointmentTime } from '@/components/appointment/use-appointment-time';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import type { DeviceStatus } from '@/stores/call/call-state';

import { getPeerShortName, hasPeerJoined } from './call-copy';
import type { CallProps } from './call-props';
import { CallControls } from './CallControls';
import { DeviceHelp } from './DeviceHelp';
import { SelfView } from './SelfView';

const DEVICE_BADGES = {
  checking: { text: 'starting…', tone: 'neutral', icon: 'time-outline' },
  ready: { text: 'ready', tone: 'success', icon: 'checkmark-circle' },
  off: { text: 'off', tone: 'neutral', icon: 'remove-circle-outline' },
  denied: { text: 'blocked', tone: 'warning', icon: 'warning' },
  unavailable: { text: 'not available', tone: 'warning', icon: 'warning' },
} as const;

function DeviceBadge(props: { name: string; status: DeviceStatus; isOn: boolean }): ReactNode {
  const { name, status, isOn } = props;
  const hasFailed = status === 'denied' || status === 'unavailable';
  const { text, tone, icon } = DEVICE_BADGES[isOn || hasFailed ? status : 'off'];
  return <Badge isLarge label={`${name} ${text}`} tone={tone} icon={icon} />;
}

/** The camera and microphone check. Nothing leaves the device before Join. */
export function CallLobby(props: CallProps): ReactNode {
  const { call, state, appointment } = props;
  const { formatTimeRange } = useAppointmentTime();
  const name = getPeerShortName(props);

  useEffect(() => {
    if (!state.areDevicesOpen) call.devices.open();
  }, [call, state.areDevicesOpen]);

  useEffect(() => {
    return () => {
      // The visit was cancelled or its time passed while the devices were open.
      if (call.store.getState().status === 'lobby') call.exit('lobby');
    };
  }, [call]);

  return (
    <View className="grow gap-3">
      {state.errorMessage && (
        <Banner tone="danger" title="We couldn't join the call" message={state.errorMessage} />
      )}
      <DeviceHelp {...props} />
      <View className="grow gap-3 rounded-hero bg-sidebar p-3">
        <SelfView {...props} className="min-h-36 grow rounded-button" />
        <CallControls {...props} />
      </View>
      <LiveRegion className="flex-row flex-wrap justify-center gap-2">
        <DeviceBadge name="Microphone" status={state.microphone} isOn={!state.isMuted} />
        <DeviceBadge name="Camera" status={state.camera} isOn={state.isCameraOn} />
      </LiveRegion>
      <Text variant="label" tone="muted" className="text-center">
        {`${formatTimeRange(appointment)} with ${name}${hasPeerJoined(props) ? ', who has joined' : ''}.\n`}
        Seaglass does not record calls.
      </Text>
    </View>
  );
}
