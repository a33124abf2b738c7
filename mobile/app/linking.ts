import { APP_RETURN_URL } from '@pickleball/core/account/browserFlow';
import { getStateFromPath, type LinkingOptions, type NavigatorScreenParams } from '@react-navigation/native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import type { Params, Route } from './route';
import { STACK, TABS } from './routes';

export type RootParams = Record<keyof typeof STACK, Params> & {
  tabs: NavigatorScreenParams<Record<keyof typeof TABS, Params>>;
};

const SCHEME = 'pickleball://';

const pathsOf = (routes: Record<string, Route>): Record<string, string> =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

export const linking: LinkingOptions<RootParams> = {
  // A phone hands over only the links of the server that the app was built for.
  prefixes: [SCHEME, 'https://*'],
  config: { screens: { tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACK) } },
  // An address with a broken escape matches nothing, not even the wildcard.
  getStateFromPath: (path, config) =>
    getStateFromPath(path, config) ?? getStateFromPath('/not-found', config),
  // A provider's answer names no screen. It is for the sign-in that waits for it, unless the app was closed.
  filter: (url) => !url.startsWith(APP_RETURN_URL),
  getInitialURL() {
    const url = getLinkingURL();
    return url?.startsWith(APP_RETURN_URL) ? `${SCHEME}sign-in` : url;
  },
  subscribe(open) {
    const subscription = addEventListener('url', ({ url }) => open(url));
    return () => subscription.remove();
  },
};
