const APP_IDENTIFIER = 'com.calfside.app';
const NAVY = '#092955';

function checkApiUrl(apiUrl = '') {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  if (apiUrl.startsWith('https://') || (isDevelopment && apiUrl.startsWith('http://'))) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https:// address, or http:// with APP_VARIANT=development; got "${apiUrl}"`,
  );
}

export default function buildAppConfig() {
  checkApiUrl(process.env.EXPO_PUBLIC_API_URL);
  const buildNumber = process.env.BUILD_NUMBER ?? '1';
  // `version` defaults to that of package.json.
  return {
    name: 'Calfside',
    slug: 'calfside',
    platforms: ['ios', 'android'],
    icon: './src/assets/icon.png',
    // The chute keypad does not fit a phone in landscape. An iPad still rotates.
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      buildNumber,
      supportsTablet: true,
      googleServicesFile: process.env.GOOGLE_SERVICE_INFO_PLIST,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_IDENTIFIER,
      versionCode: Number(buildNumber),
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      adaptiveIcon: { foregroundImage: './src/assets/adaptive-icon.png', backgroundColor: NAVY },
      // Libraries and the project template declare these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.VIBRATE',
      ],
    },
    plugins: [
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
      '@react-native-community/datetimepicker',
      [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './src/assets/splash.png', imageWidth: 180, backgroundColor: NAVY },
      ],
      'expo-background-task',
      'expo-font',
      'expo-sqlite',
    ],
  };
}
