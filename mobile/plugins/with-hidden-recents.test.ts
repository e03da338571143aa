import withHiddenRecents from './with-hidden-recents';

const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

async function applyPlugin(contents) {
  const config = withHiddenRecents({ name: 'Seaglass', slug: 'seaglass' });
  const request = { ...config, modRequest: {}, modResults: { contents } };
  return (await config.mods.android.mainActivity(request)).modResults.contents;
}

it("hides Android's app switcher preview once, also after a repeated prebuild", async () => {
  const source = await applyPlugin(await applyPlugin(MAIN_ACTIVITY));
  expect(source.match(/setRecentsScreenshotEnabled\(false\)/g)).toHaveLength(1);
  expect(source).toMatch(/super\.onCreate\(null\)[^]+FLAG_SECURE/);
});
