import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';

/** After a reinstall on Android the entry can exist without its key, and the read then throws. */
export function loadToken() {
  return SecureStore.getItemAsync(TOKEN_KEY).catch(() => null);
}

export function saveToken(token) {
  return SecureStore.setItemAsync(TOKEN_KEY, token);
}

export function deleteToken() {
  return SecureStore.deleteItemAsync(TOKEN_KEY);
}
