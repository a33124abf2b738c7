import { render, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { App } from '@/app/App';
import { STACK, TABS } from '@/app/routes';
import { navigation } from '@/lib/navigation';
import { createApp } from '@/store';
import { releaseStore } from './releaseStore';

const stores = [];
afterEach(() => Promise.all(stores.splice(0).map(releaseStore)));

/** The name in the route table of the screen in front. */
export const currentRoute = () => navigation.current?.getCurrentRoute()?.name;

/** Launches the whole app, with its real navigator and store, at an address or a link. */
export async function renderApp(link = '/', app = createApp()) {
  const { store } = app;
  stores.push(store);
  getLinkingURL.mockReturnValue(link?.replace(/^\//, 'pickleball://'));
  render(<App {...app} startBackgroundWork={() => {}} />);
  await waitFor(() => expect({ ...TABS, ...STACK }[currentRoute()]?.screen).toBeDefined());
  return store;
}
