import * as connectivity from './fakes/connectivity';
import DatePicker from './fakes/DatePicker';
import * as files from './fakes/files';
import * as notifications from './fakes/notifications';
import { postingFakes } from './fakes/posting';
import { recordCall } from './fakes/recordedCalls';
import * as sharing from './fakes/sharing';
import { storage, tokenStorage } from './fakes/storage';
import * as viewCapture from './fakes/viewCapture';
import { createPushFake } from './push-fake';

/** Browser counterparts of services/createDeviceServices.js. */
export function createBrowserServices() {
  const pushFake = createPushFake();
  window.pushFake = pushFake;

  return {
    // End-to-end tests set `window.apiUrl` to their own server.
    apiUrl: window.apiUrl ?? process.env.EXPO_PUBLIC_API_URL,
    connectivity,
    createPushService: pushFake.createPushService,
    DatePicker,
    downloads: files,
    mediaCache: { clearMediaCache: async () => recordCall('clearMediaCache') },
    mediaLibrary: files,
    notifications,
    settings: { openSettings: async () => recordCall('openSettings') },
    sharing,
    storage,
    tokenStorage,
    viewCapture,
    ...postingFakes,
  };
}
