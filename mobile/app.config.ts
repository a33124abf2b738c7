import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'org.example.pickleballscoreboard';
const NAVY = '#0A1834';
const ICON = './assets/generated/icon.png';
const MARK = './assets/generated/mark.png';

const config: ExpoConfig = {
  name: 'Pickleball Scoreboard',
  slug: 'pickleball-scoreboard',
  scheme: 'pickleball',
  version: '1.0.0',
  icon: ICON,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: { package: APP_ID, adaptiveIcon: { foregroundImage: MARK, backgroundColor: NAVY } },
  web: { output: 'single', favicon: ICON },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: MARK, imageWidth: 240, backgroundColor: NAVY }],
    'expo-font',
    'expo-localization',
  ],
};

export default config;
