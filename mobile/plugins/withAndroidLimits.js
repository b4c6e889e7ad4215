const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage stops at 6 MB, which a week of edits without signal can fill. */
const STORAGE_MB = '200';

const withRoomForEdits = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      STORAGE_MB,
    );
    return mod;
  });

// A firm's own server may have no certificate, and Android cannot allow that for private addresses only.
const withPlainHttp = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] =
      'true';
    return mod;
  });

module.exports = (config) => withPlainHttp(withRoomForEdits(config));
