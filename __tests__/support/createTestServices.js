import { createPushFake } from '../../dev/push-fake';

function createMemoryStorage() {
  const entries = new Map();
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => entries.set(key, value),
    removeItem: async (key) => entries.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
  };
}

/** In-memory adapters for one phone. Passing them to a second store is a restart of the app. */
export function createTestServices({ token = 'token', isOnline = true, ...overrides } = {}) {
  const pushFake = createPushFake();
  let storedToken = token;
  let connectivityListener;

  return {
    apiUrl: 'https://api.example.com',
    pushFake,
    createPushService: pushFake.createPushService,
    storage: createMemoryStorage(),
    tokenStorage: {
      loadToken: async () => storedToken,
      saveToken: async (newToken) => (storedToken = newToken),
      deleteToken: async () => (storedToken = null),
    },
    connectivity: {
      subscribeToConnectivity(listener) {
        connectivityListener = listener;
        listener(isOnline);
      },
      setIsOnline: (newIsOnline) => connectivityListener(newIsOnline),
    },
    notifications: {
      getPermissionStatus: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => {}),
      getDeviceToken: jest.fn(async () => null),
    },
    DatePicker: jest.fn(() => null),
    downloads: { downloadFile: jest.fn(async () => 'file:///download') },
    mediaCache: { clearMediaCache: jest.fn() },
    mediaLibrary: { saveToLibrary: jest.fn(async () => true) },
    settings: { openSettings: jest.fn() },
    sharing: { shareText: jest.fn(), shareFile: jest.fn() },
    viewCapture: { captureView: jest.fn(async () => 'file:///capture.png') },
    ...overrides,
  };
}
