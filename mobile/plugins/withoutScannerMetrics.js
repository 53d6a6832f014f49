const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const RUNTIME = 'com.google.android.datatransport.runtime';
const UPLOADERS = {
  service: [
    `${RUNTIME}.backends.TransportBackendDiscovery`,
    `${RUNTIME}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${RUNTIME}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

/** Android's QR scanner is Google's ML Kit, which uploads usage metrics through these components. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, names] of Object.entries(UPLOADERS)) {
      const others = (application[tag] ?? []).filter((entry) => !names.includes(entry.$['android:name']));
      const removals = names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } }));
      application[tag] = [...others, ...removals];
    }
    return mod;
  });
