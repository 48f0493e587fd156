const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const system = (...names) => names.map((name) => `android.permission.${name}`);

/** What Expo's template and the libraries would add, for features that the app does not use. */
const UNUSED = [
  ...system('SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'),
  // The map, NetInfo, the secure store and WorkManager
  ...system('ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_WIFI_STATE'),
  ...system('USE_BIOMETRIC', 'USE_FINGERPRINT', 'FOREGROUND_SERVICE'),
  // expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications: Google's push service, and counts on the launcher's icon
  'com.google.android.c2dm.permission.RECEIVE',
  ...system('READ_APP_BADGE'),
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Drops unused permissions, and both vendors' push services: alerts come from our own server. */
module.exports = (config) => {
  const { Manifest, Permissions } = AndroidConfig;
  config = withAndroidManifest(Permissions.withBlockedPermissions(config, UNUSED), (mod) => {
    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    // With a Firebase project present, the push library would register the phone with Google by itself.
    Manifest.addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return mod;
  });
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
