import {
  AndroidConfig,
  type ConfigPlugin,
  withMainActivity,
  withPlugins,
} from 'expo/config-plugins';

const READ_PERMISSIONS = [
  'READ_STEPS',
  'READ_SLEEP',
  'READ_HEART_RATE',
  'READ_ACTIVE_CALORIES_BURNED',
  'READ_EXERCISE',
  'READ_HEALTH_DATA_IN_BACKGROUND',
].map((name) => `android.permission.health.${name}`);

const HEALTH_KIT_PURPOSES = {
  healthSharePermission:
    'Seaglass reads the health data you choose, to show it beside your mood and share daily totals with your expert.',
  // App Store review requires this text from every app that links HealthKit's write calls.
  healthUpdatePermission: 'Seaglass never adds to or changes your health data.',
};

const REWRITE_CALL = 'rewriteHealthPrivacyIntent(intent)';
const REWRITE_METHODS = `
  override fun onNewIntent(intent: android.content.Intent) {
    ${REWRITE_CALL}
    super.onNewIntent(intent)
  }

  private fun rewriteHealthPrivacyIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("seaglass://health-privacy")
    }
  }
`;

/**
 * Health Connect asks for the privacy notice with an intent that has no URL, which React Native
 * ignores. This makes MainActivity turn it into a deep link, on a cold and on a warm start.
 */
export function addPrivacyIntentRewrite(source: string): string {
  if (source.includes(REWRITE_CALL)) return source;
  const onCreateEnd = /^( +)(super\.onCreate\(.*\)\n {2}}\n)/m;
  if (!onCreateEnd.test(source) || source.includes('onNewIntent')) {
    throw new Error('MainActivity.kt must end onCreate with super.onCreate and lack onNewIntent');
  }
  return source.replace(onCreateEnd, `$1${REWRITE_CALL}\n$1$2${REWRITE_METHODS}`);
}

const withPrivacyIntentRewrite: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = addPrivacyIntentRewrite(modConfig.modResults.contents);
    return modConfig;
  });

const withHealth: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['react-native-health', HEALTH_KIT_PURPOSES],
    'react-native-health-connect',
    'expo-background-task',
    [AndroidConfig.Permissions.withPermissions, READ_PERMISSIONS],
    withPrivacyIntentRewrite,
  ]);

export default withHealth;
