import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import AppRoot from '../components/AppRoot';
import { createStore } from '../store/createStore';
import { createBrowserServices } from './createBrowserServices';
import { isolateFrameHistory } from './isolateFrameHistory';

isolateFrameHistory();

const services = createBrowserServices();
const store = createStore(services);

registerRootComponent(() => createElement(AppRoot, { services, store }));
