import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useIsOnline } from '@/hooks/use-is-online';

import { getPeerShortName } from './call-copy';
import type { CallProps } from './call-props';
import { CallControls } from './CallControls';
import { DeviceHelp } from './DeviceHelp';
import { RemoteView } from './RemoteView';
import { SelfView } from './SelfView';

function ReconnectBanner({ state }: CallProps): ReactNode {
  const isOnline = useIsOnline();
  const isInterrupted = state.status === 'reconnecting' || !isOnline;
  const title = state.hasConnected ? 'Reconnecting…' : 'Having trouble connecting';
  useAnnouncement(isInterrupted ? title : null);
  if (!isInterrupted) return null;
  return (
    <Banner
      tone="warning"
      icon={isOnline ? 'sync' : 'cloud-offline'}
      title={title}
      message={`${isOnline ? 'Please stay here.' : "You're offline."} We'll keep trying.`}
    />
  );
}

/** The room. Its parent supplies the dark background. */
export function CallStage(props: CallProps & { onHangUp(): void }): ReactNode {
  const { state, viewer } = props;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const isPeerMuted = state.status === 'connected' && state.remotePresence.isMuted;
  return (
    <View className="flex-1 gap-3">
      <ReconnectBanner {...props} />
      <DeviceHelp {...props} />
      <View className="flex-1 overflow-hidden rounded-hero bg-highlight/5">
        <RemoteView {...props} />
        {state.localVideo && (
          <SelfView
            {...props}
            className={`absolute right-3 top-3 rounded-button border border-highlight/20 ${
              viewer === 'expert' ? 'aspect-[4/3] w-1/4' : 'aspect-[3/4] w-1/4'
            }`}
          />
        )}
        <LiveRegion className="absolute inset-x-3 bottom-3 flex-row flex-wrap gap-2">
          {isPeerMuted && (
            <Badge isLarge icon="mic-off" label={`${getPeerShortName(props)} is muted`} />
          )}
          {state.isMuted && <Badge isLarge icon="mic-off" tone="warning" label="You're muted" />}
        </LiveRegion>
      </View>
      <CallControls {...props} />
    </View>
  );
}
