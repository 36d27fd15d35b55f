const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

const RECEIVER_NAME = 'app.steadyset.media.NotificationButtonReceiver';
const RECEIVER = {
  $: { 'android:name': RECEIVER_NAME, 'android:exported': 'false' },
  'intent-filter': [{ action: [{ $: { 'android:name': 'playback_notification_media_button' } }] }],
};

function withReceiver(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(
      (receiver) => receiver.$['android:name'] !== RECEIVER_NAME,
    );
    application.receiver = [...otherReceivers, RECEIVER];
    return modConfig;
  });
}

/** Makes the playback notification's buttons work on Android 12 and earlier. */
module.exports = function withAndroidMediaButtons(config) {
  return withPlugins(config, [
    withReceiver,
    [
      withAndroidFile,
      { fileName: 'NotificationButtonReceiver.kt', outputDirectory: 'java/app/steadyset/media' },
    ],
  ]);
};
