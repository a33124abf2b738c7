/** IP addresses, `.local` names and names with no dot, which iOS lets a release build reach over plain HTTP. */
const LOCAL_HOST = /^[\d.]+$|\.local$|^[^.]+$/;

/** Stops a release build that could never reach its server. With no server set, scoring and sessions still work. */
exports.checkReleaseServer = function checkReleaseServer(platform) {
  const address = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!address) return;
  const { protocol, hostname } = new URL(address);
  if (protocol === 'https:' || (platform === 'ios' && LOCAL_HOST.test(hostname))) return;
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL is ${address}, but ${platform === 'ios' ? 'iOS' : 'Android'} refuses an http:// server ` +
      'in a release build. Use an https:// address, or make a debug build.',
  );
};
