const path = require('node:path');

const API_URL = process.env.API_URL;
const EAS_BUILD_PROFILE = process.env.EAS_BUILD_PROFILE;
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

const hasFirebase = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST);
if (EAS_BUILD_PROFILE === 'production' && !(hasFirebase && API_URL?.startsWith('https://'))) {
  throw new Error(
    'A release build requires an https API_URL, GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST',
  );
}

// The Firebase plugins throw without their service files.
const firebasePlugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

module.exports = ({ projectRoot }) => {
  const getImagePath = (name) =>
    path.relative(projectRoot, path.join(__dirname, 'assets/images', name));
  return {
    name: 'Lapel',
    slug: 'lapel',
    scheme: 'lapel',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getImagePath('icon.png'),
    ios: {
      bundleIdentifier: 'app.lapel',
      googleServicesFile: GOOGLE_SERVICES_PLIST,
      infoPlist: { NSLocationDefaultAccuracyReduced: true, ITSAppUsesNonExemptEncryption: false },
    },
    android: {
      package: 'app.lapel',
      googleServicesFile: GOOGLE_SERVICES_JSON,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon.png'),
        monochromeImage: getImagePath('adaptive-icon-monochrome.png'),
        backgroundColor: '#1D2C25',
      },
      blockedPermissions: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    web: { favicon: path.join(__dirname, 'assets/images/favicon.png') },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: getImagePath('splash-icon.png'),
          imageWidth: 160,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: '#1E2021' },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Lapel rounds your location to about 1 km on your phone to show who is nearby.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Lapel only gets the photos that you choose.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: 'Lapel uses Face ID for its app lock.' }],
      ['expo-notifications', { icon: getImagePath('notification-icon.png'), color: '#4F6B61' }],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
        },
      ],
      ...(hasFirebase ? firebasePlugins : []),
    ],
    extra: {
      apiUrl: API_URL,
      hasFirebase,
      hasMapKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
    },
  };
};
