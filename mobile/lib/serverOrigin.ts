/** Set when the app is built. The default is `npm start` as the iOS simulator sees it. */
export const SERVER_URL: string = (process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost:8080').replace(
  /\/+$/,
  '',
);
