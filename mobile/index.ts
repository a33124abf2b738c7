import '@expo/metro-runtime';
import '@/lib/listBatches';
import '@/lib/zodSettings';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createApp } from '@/store';

const app = createApp();
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, app));
