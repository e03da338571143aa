import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withInfoPlist,
} from 'expo/config-plugins';

/** The service of react-native-background-actions, which declares it without a type. */
const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const withAudioBackgroundMode: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes ?? [];
    modConfig.modResults.UIBackgroundModes = [...new Set([...modes, 'audio'])];
    return modConfig;
  });

const withMicrophoneService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:foregroundServiceType': 'microphone',
      'android:exported': 'false' as const,
      'android:stopWithTask': 'true',
    };
    const otherServices = application.service?.filter(
      ({ $ }) => $['android:name'] !== SERVICE_NAME
    );
    application.service = [...(otherServices ?? []), { $: attributes }];
    return modConfig;
  });

/** Keeps a call's audio running while the phone is locked or another app is in front. */
const withCallAudio: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(
    withMicrophoneService(withAudioBackgroundMode(config)),
    ['android.permission.FOREGROUND_SERVICE', 'android.permission.FOREGROUND_SERVICE_MICROPHONE']
  );

export default withCallAudio;
