const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// ML Kit, which scans barcodes on Android, uploads usage data through these components and has no switch for it.
const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const UPLOAD_COMPONENTS = [
  { tag: 'service', name: `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery` },
  { tag: 'service', name: `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService` },
  { tag: 'receiver', name: `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver` },
];

/** Makes the manifest merger drop Google's telemetry uploaders. */
module.exports = function withoutTelemetryUpload(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const { tag, name } of UPLOAD_COMPONENTS) {
      const otherComponents = (application[tag] ?? []).filter((component) => component.$['android:name'] !== name);
      application[tag] = [...otherComponents, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    }
    return manifestConfig;
  });
};
