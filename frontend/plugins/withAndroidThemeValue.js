const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Sets the attribute `name` of the Android app theme to `value`. */
module.exports = function withAndroidThemeValue(config, { name, value }) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name,
      value,
    });
    return modConfig;
  });
};
