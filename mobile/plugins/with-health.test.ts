import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { introspectNativeConfig } from '../test-support/native-config';
import { addPrivacyIntentRewrite } from './with-health';

const config = introspectNativeConfig();
const mainActivity = execFileSync(
  'tar',
  [
    '-xzOf',
    path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz'),
    'package/android/app/src/main/java/com/helloworld/MainActivity.kt',
  ],
  { encoding: 'utf8' }
);

describe('the health configuration', () => {
  it('has the HealthKit entitlement and its own purpose text', () => {
    expect(config.entitlements['com.apple.developer.healthkit']).toBe(true);
    expect(config.infoPlist.NSHealthShareUsageDescription).toMatch(/beside your mood/);
  });

  it('may process in the background on iOS', () => {
    expect(config.infoPlist.UIBackgroundModes).toContain('processing');
  });

  it('declares only the read permissions that the app uses', () => {
    const names = config.permissions.flatMap((name) => name.split('.health.').slice(1));
    expect(names.sort()).toEqual([
      'READ_ACTIVE_CALORIES_BURNED',
      'READ_EXERCISE',
      'READ_HEALTH_DATA_IN_BACKGROUND',
      'READ_HEART_RATE',
      'READ_SLEEP',
      'READ_STEPS',
    ]);
  });
});

describe("Health Connect's request for the privacy notice", () => {
  const source = addPrivacyIntentRewrite(mainActivity);

  it.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('is received and rewritten for %s', (action) => {
    expect(JSON.stringify(config.application)).toContain(action);
    expect(source).toContain(`intent.action == "${action}"`);
  });

  it.each(['onCreate', 'onNewIntent'])('is a deep link before super.%s runs', (method) => {
    expect(source).toContain(`rewriteHealthPrivacyIntent(intent)\n    super.${method}(`);
  });

  it('is added once over repeated prebuilds', () => {
    expect(addPrivacyIntentRewrite(source)).toBe(source);
  });

  it('stops the build when MainActivity has another shape', () => {
    expect(() => addPrivacyIntentRewrite('class MainActivity')).toThrow('MainActivity.kt');
  });
});
