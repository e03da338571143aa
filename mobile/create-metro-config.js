const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

module.exports = function createMetroConfig(projectDirectory) {
  const config = getSentryExpoConfig(projectDirectory, {
    includeWebReplay: false,
    enableSourceContextInDevelopment: false,
  });

  // Without `module`, @hookform/resolvers resolves to CommonJS and adds a second react-hook-form.
  config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

  // An export inlines these settings, and Metro's cache key ignores them by default.
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion = JSON.stringify(settings.sort());

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
