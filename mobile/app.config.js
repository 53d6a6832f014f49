const BRAND = '#E87E35';
const APP_ID = process.env.APP_ID ?? 'com.example.ownerdashboard';

const PERMISSION_TEXT = {
  camera: 'The camera scans the pairing code from Head Office.',
  faceId: 'Face ID keeps your figures private.',
  microphone: 'The microphone hears your question while you hold the button.',
  speech: 'Your question is turned into text on this phone.',
};

const collected = (type) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

module.exports = {
  name: 'Owner Dashboard',
  slug: 'owner-dashboard',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { ar: './assets/arabic-system-text.json' },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: ['OtherUserContent', 'UserID', 'DeviceID'].map(collected),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
    // Libraries add these and the app uses none. DETECT_SCREEN_CAPTURE must stay, or Android 14 crashes.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { name: 'Owner Dashboard: browser preview', output: 'single', favicon: './assets/icon.png' },
  // Set for the browser preview alone, since it would move a native build's assets too.
  experiments: { baseUrl: process.env.PREVIEW_BASE_URL },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    // `microphonePermission: false` would remove the iOS text that speech recognition needs.
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXT.camera,
        microphonePermission: PERMISSION_TEXT.microphone,
        recordAudioAndroid: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXT.faceId }],
    ['expo-secure-store', { faceIDPermission: PERMISSION_TEXT.faceId }],
    // `supportsRTL` is left out: on iOS it would overwrite the owner's choice at each launch.
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: PERMISSION_TEXT.microphone,
        speechRecognitionPermission: PERMISSION_TEXT.speech,
        // Android's on-device recogniser.
        androidSpeechServicePackages: ['com.google.android.as'],
      },
    ],
    './plugins/withoutScannerMetrics',
  ],
};
