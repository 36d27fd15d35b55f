const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Copies `plugins/android/<fileName>` to `outputDirectory`, relative to `app/src/main`. */
module.exports = function withAndroidFile(config, { fileName, outputDirectory }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/android', fileName),
        path.join(platformProjectRoot, 'app/src/main', outputDirectory, fileName),
      );
      return modConfig;
    },
  ]);
};
