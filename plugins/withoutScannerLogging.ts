import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const UPLOAD_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const PLAY_DOWNLOAD = 'com.google.mlkit.vision.DEPENDENCIES';

const withRemovalOf = <Entry extends { $: { 'android:name': string } }>(name: string, entries: Entry[] = []) => [
  ...entries.filter(({ $ }) => $['android:name'] !== name),
  { $: { 'android:name': name, 'tools:node': 'remove' } },
];

/**
 * The QR reader on Android is ML Kit, which uploads usage logs and has no switch for that. With no upload service to
 * find, it drops them. The second entry would have Google Play download a scanner screen that we do not use.
 */
const withoutScannerLogging: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = withRemovalOf(UPLOAD_SERVICE, application.service);
    application['meta-data'] = withRemovalOf(PLAY_DOWNLOAD, application['meta-data']);
    return mod;
  });

export default withoutScannerLogging;
