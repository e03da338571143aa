import { getCallLink } from '@seaglass/domain/appointment';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { usePortalLayout } from '@/components/portal/use-portal-layout';
import { Banner } from '@/components/ui/Banner';
import { useIdleSuspension } from '@/hooks/use-idle-suspension';
import { usePortalStore } from '@/hooks/use-portal';
import type { Call } from '@/stores/call/call';
import { isInRoom } from '@/stores/call/call-state';
import { createCallStore } from '@/stores/call-store';

function CallBanner({ call }: { call: Call }): ReactNode {
  const state = useStore(call.store);
  const { pagePadding } = usePortalLayout();
  const link = getCallLink(call.appointment.id, 'expert');
  const isOnCallPage = usePathname() === link;
  useIdleSuspension(isInRoom(state));
  if (!isInRoom(state) || isOnCallPage) return null;
  return (
    <View className="pt-4" style={{ paddingHorizontal: pagePadding }}>
      <Banner
        tone="success"
        icon="videocam"
        title={`You're in a call with ${call.appointment.patientName}`}
        message={`Microphone ${state.isMuted ? 'off' : 'on'}, camera ${state.isCameraOn ? 'on' : 'off'}.`}
        action={{ label: 'Return to call', onPress: () => router.navigate(link) }}
      />
    </View>
  );
}

/** Mounted above every expert page. It also suspends the idle sign-out during a call. */
export function OngoingCallBanner(): ReactNode {
  const call = useStore(usePortalStore(createCallStore).store, (state) => state.call);
  return call && <CallBanner call={call} />;
}
