import { getCallLink } from '@seaglass/domain/appointment';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';
import { usePatientStores } from '@/hooks/use-patient';
import type { Call } from '@/stores/call/call';
import { isInRoom } from '@/stores/call/call-state';

function CallBar({ call }: { call: Call }): ReactNode {
  const state = useStore(call.store);
  const insets = useSafeAreaInsets();
  const link = getCallLink(call.appointment.id, 'patient');
  if (usePathname() === link || !isInRoom(state)) return null;
  const label = `Microphone ${state.isMuted ? 'off' : 'on'} · Return to call`;
  return (
    <View className="bg-sidebar" style={{ paddingBottom: insets.bottom }}>
      <Touchable
        label={label}
        hasInsetFocusRing
        onPress={() => router.dismissTo(link)}
        className="flex-row items-center justify-center gap-2 px-5">
        <Icon name={state.isMuted ? 'mic-off' : 'mic'} size={18} tone="brandLight" />
        <Text variant="label" tone="onSidebar" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

/** Tells the patient that they can still be heard while another screen covers the call. */
export function OngoingCallBar(): ReactNode {
  const call = useStore(usePatientStores().call.store, (state) => state.call);
  return call && <CallBar call={call} />;
}
