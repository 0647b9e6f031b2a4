import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsPaired } from '../../store/account';
import { api } from '../../store/api';
import { refreshSession } from '../../store/authentication';
import { selectIsForeground, selectIsOnline } from '../../store/device';
import { registerDeviceToken } from '../../store/notifications';
import { startRealtimeUpdates } from '../../store/realtime';
import { pairingOpened, selectIsPairingRequested } from '../../store/ui';
import { useOpenRoute } from '../../utils/hooks/useOpenRoute';

/** Keeps the store in step with the server for as long as a user is signed in. */
export default function SessionSync() {
  const dispatch = useDispatch();
  const openRoute = useOpenRoute();
  const isPaired = useSelector(selectIsPaired);
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useSelector(selectIsForeground);
  const isPairingRequested = useSelector(selectIsPairingRequested);

  const coupleQueryOptions = { skip: !isPaired, refetchOnMountOrArgChange: true };
  api.endpoints.getMe.useQuerySubscription();
  api.endpoints.listCountryStates.useQuerySubscription(undefined, coupleQueryOptions);
  api.endpoints.listNotifications.useQuerySubscription(undefined, coupleQueryOptions);

  // A change of connectivity restarts the socket, which skips what is left of its backoff.
  useEffect(
    () => (isForeground ? dispatch(startRealtimeUpdates()) : undefined),
    [isForeground, isOnline, dispatch],
  );

  useEffect(() => {
    if (isForeground) dispatch(refreshSession());
  }, [isForeground, dispatch]);

  useEffect(() => {
    if (isPaired) dispatch(registerDeviceToken());
  }, [isPaired, dispatch]);

  useEffect(() => {
    if (!isPairingRequested) return;
    dispatch(pairingOpened());
    openRoute('/pairing');
  }, [isPairingRequested, openRoute, dispatch]);

  return null;
}
