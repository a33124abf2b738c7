import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/app/App';
import { createStore } from '@/store';

const store = createStore();
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { store }));
