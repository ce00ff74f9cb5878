const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Writes `contents` to `path`, which is relative to android/app/src.
 * @type {import('expo/config-plugins').ConfigPlugin<{ path: string, contents: string }>}
 */
module.exports = function withAndroidSourceFile(config, { path, contents }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputPath = join(modConfig.modRequest.platformProjectRoot, 'app/src', path);
      await mkdir(dirname(outputPath), { recursive: true });
      await writeFile(outputPath, contents);
      return modConfig;
    },
  ]);
};
