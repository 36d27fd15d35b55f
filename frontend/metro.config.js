const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The address is inlined at transform time, so a cached transform could ship the previous one.
config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL ?? ''}`;
// Evaluates each module at its first use, so that launch runs only what Stage needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// NativeWind's default rem is 14 on native and 16 on web.
module.exports = withNativeWind(config, {
  input: require.resolve('./global.css'),
  configPath: require.resolve('./tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
