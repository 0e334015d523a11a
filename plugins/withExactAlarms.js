const { withAndroidManifest } = require('expo/config-plugins');

// Android 12 grants the first at install. From Android 13 on only the second is certain to be granted.
const PERMISSIONS = [
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
];

/** Without an exact alarm, Android 12 and later may deliver a reminder an hour late. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = manifest['uses-permission'].filter(({ $ }) => !$['android:name'].endsWith('_EXACT_ALARM'));
    manifest['uses-permission'] = [...otherPermissions, ...PERMISSIONS.map((attributes) => ({ $: attributes }))];
    return manifestConfig;
  });
};
