import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import AppRoot from '../components/AppRoot';
import { createBrowserServices } from './createBrowserServices';

const services = createBrowserServices();

registerRootComponent(() => createElement(AppRoot, { services }));
