const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

// AsyncStorage refuses writes beyond 6 MB by default.
const DATABASE_SIZE_MB = '256';

function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return modConfig;
  });
}

// These rules replace those of expo-secure-store, which leave AsyncStorage's database out.
function withBackupRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

module.exports = function withAndroidStorage(config) {
  return withPlugins(config, [
    withDatabaseSize,
    withBackupRules,
    [withAndroidFile, { fileName: 'backup_rules.xml', outputDirectory: 'res/xml' }],
    [withAndroidFile, { fileName: 'data_extraction_rules.xml', outputDirectory: 'res/xml' }],
  ]);
};
