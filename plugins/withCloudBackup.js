const { AndroidConfig, withAndroidManifest, withInfoPlist, withPlugins } = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

// AsyncStorage is in the `database` domain. The secure store is in `sharedpref`, and its values
// cannot be decrypted on another device.
const INCLUDE_RULE = '<include domain="database" path="." />';

/** Android 11 and earlier. */
const BACKUP_RULES = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>${INCLUDE_RULE}</full-backup-content>
`;

/** Android 12 and later. */
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${INCLUDE_RULE}</cloud-backup>
  <device-transfer>${INCLUDE_RULE}</device-transfer>
</data-extraction-rules>
`;

function referenceBackupRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

function includeAsyncStorage(config) {
  config.modResults.RCTAsyncStorageExcludeFromBackup = false;
  return config;
}

/**
 * Includes the stored state in the platform's cloud backup and device transfer.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withCloudBackup(config) {
  return withPlugins(config, [
    [withInfoPlist, includeAsyncStorage],
    [withAndroidManifest, referenceBackupRules],
    [withAndroidSourceFile, { path: 'main/res/xml/backup_rules.xml', contents: BACKUP_RULES }],
    [
      withAndroidSourceFile,
      { path: 'main/res/xml/data_extraction_rules.xml', contents: DATA_EXTRACTION_RULES },
    ],
  ]);
};
