import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import AppRoot from './components/AppRoot';
import { createDeviceServices } from './services/createDeviceServices';
import { createStore } from './store/createStore';

const services = createDeviceServices();
// Android remounts the root when it recreates the activity. A store created on mount would leave
// the previous one running, and both would upload and write to the same storage keys.
const store = createStore(services);

registerRootComponent(() => createElement(AppRoot, { services, store }));
