import * as SecureStore from 'expo-secure-store';
import { deleteToken, loadToken, saveToken } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const entries = new Map();
  return {
    getItemAsync: jest.fn(async (key) => entries.get(key) ?? null),
    setItemAsync: async (key, value) => entries.set(key, value),
    deleteItemAsync: async (key) => entries.delete(key),
  };
});

test('loads a saved token', async () => {
  await saveToken('token');
  expect(await loadToken()).toBe('token');
});

test('loads nothing after a deletion', async () => {
  await saveToken('token');
  await deleteToken();
  expect(await loadToken()).toBeNull();
});

test('treats an unreadable token as signed out', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('could not decrypt'));
  expect(await loadToken()).toBeNull();
});
