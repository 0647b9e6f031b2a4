import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { selectIsForeground } from '../../../store/device';

const toStatus = (isGranted) => (isGranted ? 'granted' : 'denied');

/**
 * 'pending', 'granted' or 'denied'. Asks once `isNeeded` is true, and checks a refusal again
 * whenever the user returns to the app, as from Settings.
 */
export function usePermission(name, isNeeded = true) {
  const { permissions } = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [status, setStatus] = useState('pending');

  useEffect(() => {
    if (isNeeded) permissions.requestPermission(name).then(toStatus).then(setStatus);
  }, [isNeeded, name, permissions]);

  // Android's prompt sends the app to the background, so asking again here would never end.
  const shouldRecheck = isForeground && status === 'denied';
  useEffect(() => {
    if (shouldRecheck) permissions.checkPermission(name).then(toStatus).then(setStatus);
  }, [shouldRecheck, name, permissions]);

  return status;
}
