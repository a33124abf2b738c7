import { render } from '@testing-library/react-native';
import { NavigationContainer } from '@react-navigation/native';
import { AppProviders } from '@/screens/shell/AppProviders';
import { activateLanguage } from '@/lib/i18n';
import { createApp } from '@/store';
import { releaseStore } from './releaseStore';

const stores = [];
afterEach(() => Promise.all(stores.splice(0).map(releaseStore)));

/** Renders a screen inside the app's real providers and store. */
export async function renderScreen(screen, store = createApp().store) {
  stores.push(store);
  await activateLanguage('en');
  render(
    <AppProviders store={store}>
      <NavigationContainer>{screen}</NavigationContainer>
    </AppProviders>,
  );
  return store;
}
