import '@expo/metro-runtime';
// The web build cuts the entry after each of the next two, so they keep their places.
import '@/app/earlyRules';
import '@/app/earlyComponents';
import '@/app/earlyLanguage';
import '@/lib/listBatches';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createApp } from '@/store';

const app = createApp();
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, app));
