import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

// Below Android 13 only FLAG_SECURE hides the preview, and it also blocks screenshots.
const KOTLIN_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= 33) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/** Android captures the app switcher's preview before JavaScript can draw an overlay. */
const withHiddenRecents: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 1,
      tag: 'hidden-recents',
      comment: '    //',
    }).contents;
    return activityConfig;
  });

export default withHiddenRecents;
