import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { connectivityChanged, foregroundChanged } from '../../store/device';

/** Mirrors the phone's connectivity and the app's foreground state into the store. */
export function useDeviceState() {
  const dispatch = useDispatch();
  const { connectivity } = useServices();

  useEffect(
    () =>
      connectivity.subscribeToConnectivity((isOnline) => dispatch(connectivityChanged(isOnline))),
    [connectivity, dispatch],
  );

  useEffect(() => {
    const reportAppState = (appState) => dispatch(foregroundChanged(appState !== 'background'));
    // The state can change while the root is unmounted, as when Android recreates the activity.
    reportAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', reportAppState);
    return () => subscription.remove();
  }, [dispatch]);
}
