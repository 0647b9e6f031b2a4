// The frames of couple.html share one localStorage, so each prefixes its keys with its name.
const keyPrefix = window.name ? `${window.name}:` : '';

/** The part of AsyncStorage that the app uses. */
export const storage = {
  getItem: async (key) => localStorage.getItem(keyPrefix + key),
  setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
  removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  multiRemove: async (keys) => keys.forEach((key) => localStorage.removeItem(keyPrefix + key)),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length)),
};

export const tokenStorage = {
  loadToken: () => storage.getItem('sessionToken'),
  saveToken: (token) => storage.setItem('sessionToken', token),
  deleteToken: () => storage.removeItem('sessionToken'),
};
