import { createSlice } from '@reduxjs/toolkit';
import { selectUser } from './account';
import { api } from './api';
import { cacheCleared } from './lifecycle';

const initialState = { deliveredIds: [], bannerEntries: [] };

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsDelivered(state, { payload: ids }) {
      state.deliveredIds.push(...ids);
    },
    notificationReceived(state, { payload: entry }) {
      state.bannerEntries.push(entry);
    },
    bannerDismissed(state, { payload: type }) {
      state.bannerEntries = state.bannerEntries.filter((entry) => entry.type !== type);
    },
  },
  extraReducers: (builder) => builder.addCase(cacheCleared, () => initialState),
  selectors: { selectBannerEntries: (state) => state.bannerEntries },
});

export const notificationsReducer = notificationsSlice.reducer;
export const { notificationReceived, bannerDismissed } = notificationsSlice.actions;
export const { selectBannerEntries } = notificationsSlice.selectors;
const { notificationsDelivered } = notificationsSlice.actions;

/**
 * Presents each notification once, whether it came over the socket, from the unread list or both,
 * and marks it as read so that it is left out of the e-mail digest.
 */
export function deliverNotifications(notifications) {
  return (dispatch, getState, { pushService }) => {
    const user = selectUser(getState());
    if (!user || !getState().device.isForeground || notifications.length === 0) return;

    const { deliveredIds } = getState().notifications;
    const newNotifications = notifications.filter(({ id }) => !deliveredIds.includes(id));
    dispatch(notificationsDelivered(newNotifications.map(({ id }) => id)));
    newNotifications.forEach(({ type, payload }) => pushService.send(user.id, type, payload));

    const body = { ids: notifications.map(({ id }) => id) };
    dispatch(api.endpoints.markNotificationsRead.initiate({ body }, { track: false }));
  };
}

export function registerDeviceToken() {
  return async (_dispatch, _getState, { services, pushService }) => {
    const deviceToken = await services.notifications.getDeviceToken();
    if (deviceToken) pushService.register(deviceToken);
  };
}

export function requestNotificationPermission() {
  return async (dispatch, _getState, { services }) => {
    await services.notifications.requestPermission();
    dispatch(registerDeviceToken());
  };
}

export function registerNotificationListeners(startListening) {
  startListening({
    matcher: api.endpoints.listNotifications.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(deliverNotifications(payload.notifications)),
  });
}
