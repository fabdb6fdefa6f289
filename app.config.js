const ACCENT = '#2563EB';

const WHY = {
  location: 'Shelfward uses your position to confirm visits and order your route, and only while the app is open.',
  camera: 'Shelfward uses the camera to photograph shelves and scan barcodes.',
  photos: 'Shelfward opens your photos for you to choose a company logo.',
  // Never asked for. expo-location links Apple's motion API all the same, so the text is kept.
  motion: 'Shelfward does not use your motion or fitness data.',
};

/** Expo's config for a project whose pictures are in `assets`. */
export const describeApp = (assets) => ({
  name: 'Shelfward',
  slug: 'shelfward',
  version: '1.0.0',
  scheme: 'shelfward',
  platforms: ['ios', 'android', 'web'],
  icon: `${assets}/icon.png`,
  ios: { bundleIdentifier: 'com.shelfward.app', supportsTablet: true, userInterfaceStyle: 'light' },
  android: {
    package: 'com.shelfward.app',
    // A backup would copy the company's records to the user's own Google account.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: `${assets}/adaptive-icon.png`, backgroundColor: ACCENT },
    blockedPermissions: ['android.permission.ACCESS_BACKGROUND_LOCATION', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { favicon: `${assets}/favicon.png`, output: 'single', themeColor: '#FFFFFF' },
  plugins: [
    ['expo-splash-screen', { image: `${assets}/splash.png`, imageWidth: 120, backgroundColor: '#F9FAFB' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHY.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: WHY.motion,
      },
    ],
    ['expo-camera', { cameraPermission: WHY.camera, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { photosPermission: WHY.photos, cameraPermission: WHY.camera, microphonePermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY }],
  ],
  extra: { apiUrl: process.env.API_URL, hasAndroidMapsKey: Boolean(process.env.ANDROID_MAPS_KEY) },
});

export default describeApp('./assets');
