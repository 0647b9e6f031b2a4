const { version } = require('./package.json');

const APP_IDENTIFIER = 'app.twofoil';
const OCEAN_COLOR = '#1B6B93';
const CAMERA_PURPOSE = 'Twofoil uses the camera to take photos and videos for your private album.';
const MICROPHONE_PURPOSE = 'Twofoil uses the microphone for voice notes and the sound of videos.';
const PHOTOS_PURPOSE = 'Twofoil adds the photos and videos that you pick to your private album.';

// Libraries, and their own Android dependencies, merge these into the manifest.
const UNUSED_ANDROID_PERMISSIONS = [
  // The system picker needs no permission to read the library.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  // Expo's template, NetInfo and expo-secure-store.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications: scheduled notifications, the install referrer and launcher badges.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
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

// `npm run ios` and `npm run android` set APP_VARIANT. Every other build is a release.
const isDevelopment = process.env.APP_VARIANT === 'development';

function getApiUrl() {
  const apiUrl = process.env.API_URL;
  if (!isDevelopment && !apiUrl?.startsWith('https://')) {
    throw new Error(`A release build needs API_URL to start with https://, but it is ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, '');
}

module.exports = {
  name: 'Twofoil',
  slug: 'twofoil',
  scheme: 'twofoil',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  extra: { apiUrl: getApiUrl() },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: OCEAN_COLOR,
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: '#C42B40' }],
    ['expo-audio', { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: MICROPHONE_PURPOSE,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PURPOSE,
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: MICROPHONE_PURPOSE,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PURPOSE,
        savePhotosPermission: 'Twofoil saves the photos and videos that you take or download.',
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 180,
        backgroundColor: OCEAN_COLOR,
        dark: { backgroundColor: '#0B1B2E' },
      },
    ],
  ],
};
