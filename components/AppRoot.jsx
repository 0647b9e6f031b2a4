import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import AppProviders from './AppProviders';

const routeContext = require.context('../app', true, /\.jsx$/);

SplashScreen.preventAutoHideAsync();

/** The whole app, running on the device adapters and the store that its entry point hands in. */
export default function AppRoot({ services, store }) {
  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
