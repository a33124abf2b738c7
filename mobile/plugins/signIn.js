const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || 'unset.apps.googleusercontent.com';

/**
 * Neither can be left out while its package is installed: Google's also adds the pods that its library
 * needs to compile, and Expo applies Apple's by itself. app.config.ts takes back its entitlement.
 * @type {(string | [string, object])[]}
 */
exports.signInPlugins = [
  ['react-native-nitro-google-signin', { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') }],
  'expo-apple-authentication',
];
