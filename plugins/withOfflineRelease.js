const { withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

// `blockedPermissions` would also affect development builds, which need INTERNET to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/**
 * Removes the INTERNET permission from the Android release, and the push entitlement from iOS.
 * Mods run in reverse order, so app.json lists this plugin before expo-notifications, which adds the entitlement.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withOfflineRelease(config) {
  return withPlugins(config, [
    [withEntitlementsPlist, removePushEntitlement],
    [withAndroidSourceFile, { path: 'release/AndroidManifest.xml', contents: RELEASE_MANIFEST }],
  ]);
};
