import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';
import { version } from '../../package.json';

const { SERVER_URL, APP_NAME = 'Pesantren', APP_ID = 'id.example.pesantren', APP_BUILD = '1' } = process.env;

/** The API is at the root of its host, even if the address was copied from the web version's `/app/`. */
function originOf(address: string): string {
  if (/^https?:\/\//i.test(address) && URL.canParse(address)) return new URL(address).origin;
  throw new Error(`SERVER_URL must look like https://portal.example.sch.id, but is "${address}".`);
}

const serverUrl = SERVER_URL ? originOf(SERVER_URL) : undefined;
// Both systems verify a link only over HTTPS on its usual port.
const linkHost = serverUrl?.match(/^https:\/\/([^:]+)$/)?.[1];

/** What iOS shows when it asks. Android words its own questions. */
const permissionTexts = {
  id: {
    NSCameraUsageDescription:
      'Kamera dipakai untuk memindai kode penghubung serta memotret kartu identitas dan dokumen pendaftaran.',
    NSPhotoLibraryUsageDescription:
      'Galeri dipakai untuk memilih foto kartu identitas dan dokumen pendaftaran.',
    NSLocationWhenInUseUsageDescription:
      'Lokasi dipakai di HP ini saja, untuk menghitung jadwal salat dan arah kiblat.',
    NSMotionUsageDescription: 'Sensor gerak dipakai untuk kompas kiblat.',
  },
  en: {
    NSCameraUsageDescription:
      'The camera scans linking codes, and photographs ID cards and admission documents.',
    NSPhotoLibraryUsageDescription:
      'The gallery is used to choose photos of ID cards and admission documents.',
    NSLocationWhenInUseUsageDescription:
      'Your location is used on this phone only, to work out prayer times and the Qibla.',
    NSMotionUsageDescription: 'The motion sensors drive the Qibla compass.',
  },
};

/** Asked for by Expo's template or by a library, and used by no feature. */
const unusedPermissions = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_WIFI_STATE',
  'ACTIVITY_RECOGNITION',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WAKE_LOCK',
];

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'pesantren',
  version,
  scheme: 'pesantren',
  orientation: 'portrait',
  // On Android this takes expo-system-ui. Without it, a dark phone draws our dark text on dark pickers.
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { id: { ios: permissionTexts.id }, en: { ios: permissionTexts.en } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: APP_BUILD,
    infoPlist: { ...permissionTexts.en },
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: APP_ID,
    versionCode: Number(APP_BUILD),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark-monochrome.png',
      backgroundColor: '#0F7A3D',
    },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/app/' }],
          },
        ]
      : undefined,
    blockedPermissions: unusedPermissions.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', lang: 'id', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 280, backgroundColor: '#123F2E' }],
    // The scanner is Google's ML Kit on Android. Leaving it out also takes `buildFromSource` in package.json,
    // since the prebuilt library depends on it whatever is set here.
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    // Both of our languages run left to right, also on a phone that is set to Arabic.
    ['expo-localization', { supportsRTL: false }],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    // Without it, an app that is built with Xcode 27 stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withReleaseSigning.ts',
    './plugins/withLetsEncryptRoot.ts',
  ],
  experiments: { baseUrl: '/app' },
  extra: { serverUrl },
};

/** expo-image-picker opens the camera on Android 9 and older only with this permission. */
const withStorageForOldCameras: ConfigPlugin = (app) =>
  withAndroidManifest(app, (mod) => {
    for (const { $ } of mod.modResults.manifest['uses-permission'] ?? [])
      if ($['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE')
        Object.assign($, { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
    return mod;
  });

/** expo-camera's manifest would still have Google Play download the scanner along with the app. */
const withoutScannerDownload: ConfigPlugin = (app) =>
  withAndroidManifest(app, (mod) => {
    const name = 'com.google.mlkit.vision.DEPENDENCIES';
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, name);
    const removal = { 'android:name': name, 'tools:node': 'remove' };
    (application['meta-data'] ??= []).push({ $: removal });
    return mod;
  });

/** Runs only when a native project is made, since the web version needs no address. */
function requireServerUrl<Mod>(mod: Mod): Mod {
  if (!SERVER_URL) throw new Error("Set SERVER_URL in apps/mobile/.env to the school's server.");
  return mod;
}

export default withInfoPlist(
  withAndroidManifest(withoutScannerDownload(withStorageForOldCameras(config)), requireServerUrl),
  requireServerUrl,
);
