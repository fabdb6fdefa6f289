const ACCENT = '#2563EB';

/** Expo's config for a project whose pictures are in `assets`. */
export const describeApp = (assets) => ({
  name: 'Shelfward',
  slug: 'shelfward',
  version: '1.0.0',
  scheme: 'shelfward',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  icon: `${assets}/icon.png`,
  ios: { bundleIdentifier: 'com.shelfward.app', supportsTablet: true },
  android: {
    package: 'com.shelfward.app',
    adaptiveIcon: { foregroundImage: `${assets}/adaptive-icon.png`, backgroundColor: ACCENT },
  },
  web: { favicon: `${assets}/favicon.png`, output: 'single', themeColor: '#FFFFFF' },
  plugins: [
    ['expo-splash-screen', { image: `${assets}/splash.png`, imageWidth: 120, backgroundColor: '#F9FAFB' }],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
  extra: { apiUrl: process.env.API_URL },
});

export default describeApp('./assets');
