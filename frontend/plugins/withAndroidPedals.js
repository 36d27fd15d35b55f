const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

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
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:defaultFocusHighlightEnabled',
      value: 'false',
    });
    return modConfig;
  });
}

module.exports = function withAndroidPedals(config) {
  return withPlugins(config, [withNavigationConfigChange, withoutFocusHighlight]);
};
