import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';

import { describeStage, getPeerName, getPeerShortName } from './call-copy';
import type { CallProps } from './call-props';

/** The other side's video, or their avatar whenever the video would be blank or frozen. */
export function RemoteView(props: CallProps): ReactNode {
  const { call, state, viewer } = props;
  const { status, remoteVideo, remotePresence } = state;
  const source = status === 'connected' && remotePresence.isVideoOn ? remoteVideo : null;
  const { title, message } = describeStage(props);
  useAnnouncement(status === 'connected' ? `${getPeerShortName(props)} is here` : title);

  if (source) {
    return (
      <View
        accessible
        role="img"
        aria-label={`Video of ${getPeerShortName(props)}`}
        className="flex-1">
        {/* An expert sees the whole of the patient's upright picture. */}
        <call.VideoView source={source} fit={viewer === 'expert' ? 'contain' : 'cover'} />
      </View>
    );
  }
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-4 p-5">
      <View className="rounded-full bg-highlight/5 p-3">
        <View className="rounded-full bg-highlight/10 p-3">
          <Avatar name={getPeerName(props)} size={88} />
        </View>
      </View>
      <LiveRegion role="status" className="gap-1">
        <Text variant="title" tone="onSidebar" className="text-center">
          {title}
        </Text>
        {message && (
          <Text tone="onSidebarMuted" className="text-center">
            {message}
          </Text>
        )}
      </LiveRegion>
    </ScrollView>
  );
}
