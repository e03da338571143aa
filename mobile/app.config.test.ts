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
