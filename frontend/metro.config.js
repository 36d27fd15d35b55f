const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The address is inlined at transform time, so a cached transform could ship the previous one.
config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL ?? ''}`;

// NativeWind's default rem is 14 on native and 16 on web.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
