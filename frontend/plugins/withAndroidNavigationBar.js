const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Under a light system theme, Android would draw a white bar behind its navigation buttons. */
module.exports = function withAndroidNavigationBar(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:enforceNavigationBarContrast',
      value: 'false',
    });
    return modConfig;
  });
};
