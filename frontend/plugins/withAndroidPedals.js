const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const withAndroidThemeValue = require('./withAndroidThemeValue');

// A pedal with arrow keys changes the `navigation` configuration when it connects or sleeps.
// Android would then recreate the activity in the middle of a song.
function withNavigationConfigChange(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = new Set(activity.$['android:configChanges'].split('|'));
    activity.$['android:configChanges'] = [...configChanges.add('navigation')].join('|');
    return modConfig;
  });
}

// expo-key-event focuses a full-screen view, so the default highlight would tint the whole screen.
function withoutFocusHighlight(config) {
  return withAndroidThemeValue(config, {
    name: 'android:defaultFocusHighlightEnabled',
    value: 'false',
  });
}

module.exports = function withAndroidPedals(config) {
  return withPlugins(config, [withNavigationConfigChange, withoutFocusHighlight]);
};
