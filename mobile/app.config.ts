import type { ExpoConfig } from 'expo/config';
import linkedPaths from '../core/src/linkedPaths.json';
import { blockedPermissions, permissionLocales, permissionPlugins } from './plugins/permissions';
import { signInPlugins } from './plugins/signIn';

const APP_ID = process.env.APP_ID ?? 'org.example.pickleballscoreboard';
const NAVY = '#0A1834';
const ICON = './assets/generated/icon.png';
const MARK = './assets/generated/mark.png';

/** A paid developer team. A free Apple ID cannot install an app with Apple sign-in or associated domains. */
const appleTeamId = process.env.EXPO_PUBLIC_APPLE_TEAM_ID || undefined;

const serverAddress = process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost';
if (!/^https?:\/\//.test(serverAddress))
  throw new Error(`EXPO_PUBLIC_SERVER_URL is ${serverAddress}, but must start with https:// or http://.`);
const server = new URL(serverAddress);
/** Phones hand an app only HTTPS links, and only once the server vouches for the app. */
const linkHosts = server.protocol === 'https:' ? [server.hostname] : [];

const config: ExpoConfig = {
  name: 'Pickleball Scoreboard',
  slug: 'pickleball-scoreboard',
  scheme: 'pickleball',
  version: '1.1.0',
  icon: ICON,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    appleTeamId,
    associatedDomains:
      appleTeamId && linkHosts.length > 0 ? linkHosts.map((host) => `applinks:${host}`) : undefined,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: MARK, backgroundColor: NAVY },
    blockedPermissions,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkedPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  locales: permissionLocales,
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [
    // Without the scene life cycle, an Xcode 27 build stops at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: MARK, imageWidth: 240, backgroundColor: NAVY }],
    'expo-font',
    ['expo-localization', { supportedLocales: { ios: Object.keys(permissionLocales) } }],
    './plugins/withLargerStorage',
    // Every notification is raised on the device, so none needs Apple's push service.
    [
      './plugins/withoutEntitlements',
      ['aps-environment', ...(appleTeamId ? [] : ['com.apple.developer.applesignin'])],
    ],
    ...permissionPlugins,
    ...signInPlugins,
  ],
};

export default config;
