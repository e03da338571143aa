import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';

import { THEME_COLORS } from '@/constants/theme';

import type { WebRtcPlatform } from './webrtc-platform';

/** The lock screen shows this notification, so it names no person and no clinic. */
const SERVICE_OPTIONS: Parameters<typeof BackgroundService.start>[1] = {
  taskName: 'call',
  taskTitle: 'Call in progress',
  taskDesc: 'Tap to return to the call.',
  // The expo-notifications plugin generates this drawable.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: THEME_COLORS.light.primary,
  foregroundServiceType: ['microphone'],
};

/** The library stops the service when its task resolves. */
function waitIndefinitely(): Promise<void> {
  return new Promise(() => undefined);
}

export function createPhoneAudioSession(): Pick<
  WebRtcPlatform,
  'startAudioSession' | 'stopAudioSession'
> {
  // iOS needs no service: the `audio` background mode keeps the app running.
  const needsService = Platform.OS === 'android';
  let isStarted = false;
  return {
    async startAudioSession() {
      isStarted = true;
      // `video` routes to a headset when there is one, and otherwise to the speaker.
      InCallManager.start({ media: 'video' });
      if (needsService) await BackgroundService.start(waitIndefinitely, SERVICE_OPTIONS);
    },
    stopAudioSession() {
      if (!isStarted) return;
      isStarted = false;
      InCallManager.stop();
      if (needsService) void BackgroundService.stop();
    },
  };
}
