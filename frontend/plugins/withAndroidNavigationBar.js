const withAndroidThemeValue = require('./withAndroidThemeValue');

/** Under a light system theme, Android would draw a white bar behind its navigation buttons. */
module.exports = function withAndroidNavigationBar(config) {
  return withAndroidThemeValue(config, {
    name: 'android:enforceNavigationBarContrast',
    value: 'false',
  });
};
