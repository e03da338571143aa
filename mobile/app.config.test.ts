import { introspectNativeConfig, runExpoConfig } from './test-support/native-config';

const config = introspectNativeConfig();

describe('native configuration', () => {
  it('blocks drawing over other apps', () => {
    expect(config.blockedPermissions).toContain('android.permission.SYSTEM_ALERT_WINDOW');
    expect(config.permissions).not.toContain('android.permission.SYSTEM_ALERT_WINDOW');
  });

  it('keeps app data out of Android backups', () => {
    expect(config.application.$['android:allowBackup']).toBe('false');
  });

  it('acceptance 8: declares the audio background mode on iOS', () => {
    expect(config.infoPlist.UIBackgroundModes).toContain('audio');
  });

  it('acceptance 8: declares a microphone foreground service on Android', () => {
    expect(config.application.service.map(({ $ }) => $)).toContainEqual(
      expect.objectContaining({
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'microphone',
      })
    );
  });

  it.each(['CAMERA', 'RECORD_AUDIO', 'FOREGROUND_SERVICE_MICROPHONE', 'WAKE_LOCK'])(
    'acceptance 8: requests %s for calls',
    (name) => expect(config.permissions).toContain(`android.permission.${name}`)
  );

  it('explains on iOS why a visit needs the camera and the microphone', () => {
    expect(config.infoPlist.NSCameraUsageDescription).toContain('see you');
    expect(config.infoPlist.NSMicrophoneUsageDescription).toContain('hear you');
  });

  it('requires Android API level 26', () => {
    expect(config.gradleProperties['android.minSdkVersion']).toBe('26');
  });

  it('may schedule exact alarms for reminders', () => {
    expect(config.permissions).toContain('android.permission.SCHEDULE_EXACT_ALARM');
  });

  it('registers the seaglass scheme on iOS', () => {
    const schemes = config.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toContain('seaglass');
  });

  it('registers the seaglass scheme on Android', () => {
    const filters = config.application.activity[0]['intent-filter'];
    const schemes = filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
    expect(schemes).toContain('seaglass');
  });

  it('names a missing crisis line and refuses to build', () => {
    expect(() => runExpoConfig([], { EXPO_PUBLIC_CRISIS_LINE_PHONE: '' })).toThrow(
      'EXPO_PUBLIC_CRISIS_LINE_PHONE: Required'
    );
  });
});
