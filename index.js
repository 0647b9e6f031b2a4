import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import AppRoot from './components/AppRoot';
import { createDeviceServices } from './services/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
