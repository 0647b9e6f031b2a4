import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { PERSIST, REHYDRATE, FLUSH, persistReducer, persistStore } from 'redux-persist';
import { accountReducer } from './account';
import { api } from './api';
import { restoreSession } from './authentication';
import { countryStatesReducer } from './countryStates';
import { deviceReducer } from './device';
import {
  notificationReceived,
  notificationsReducer,
  registerNotificationListeners,
} from './notifications';
import { preferencesReducer } from './preferences';
import { registerScratchListeners } from './scratch';
import { sessionReducer } from './session';
import { registerSessionListeners } from './sessionListeners';
import { registerSyncListeners } from './syncListeners';
import { syncQueueReducer } from './syncQueue';
import { uiReducer } from './ui';
import { registerUploadListeners, uploadActivityReducer, uploadsReducer } from './uploads';

// Raise this and add a redux-persist migration whenever a persisted slice changes shape.
const STORAGE_VERSION = 1;

function createReducers(storage) {
  // `timeout: 0` waits for slow storage. The default gives up and overwrites it with empty state.
  const persistSlice = (key, reducer) =>
    persistReducer({ key, storage, version: STORAGE_VERSION, timeout: 0 }, reducer);

  return {
    [api.reducerPath]: api.reducer,
    session: sessionReducer,
    device: deviceReducer,
    notifications: notificationsReducer,
    ui: uiReducer,
    uploadActivity: uploadActivityReducer,
    account: persistSlice('account', accountReducer),
    countryStates: persistSlice('countryStates', countryStatesReducer),
    preferences: persistSlice('preferences', preferencesReducer),
    syncQueue: persistSlice('syncQueue', syncQueueReducer),
    uploads: persistSlice('uploads', uploadsReducer),
  };
}

/** Creates the store, loads its persisted slices and then restores the session. */
export function createStore(services) {
  const pushService = services.createPushService({
    saveToken: (pushToken) =>
      store.dispatch(api.endpoints.updateMe.initiate({ body: { pushToken } }, { track: false })),
  });
  const extra = { services, pushService };
  const listenerMiddleware = createListenerMiddleware({ extra });

  const store = configureStore({
    reducer: createReducers(services.storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE, FLUSH], ignoreState: true },
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });

  [
    registerSessionListeners,
    registerSyncListeners,
    registerNotificationListeners,
    registerScratchListeners,
    registerUploadListeners,
  ].forEach((registerListeners) => registerListeners(listenerMiddleware.startListening, services));

  pushService.onReceive((entry) => store.dispatch(notificationReceived(entry)));
  persistStore(store, null, () => store.dispatch(restoreSession()));
  return store;
}
