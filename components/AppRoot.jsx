import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import AppProviders from './AppProviders';

const routeContext = require.context('../app', true, /\.jsx$/);

SplashScreen.preventAutoHideAsync();

/** The whole app, running on the device adapters that its entry point hands in. */
export default function AppRoot({ services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
