import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { advanceApp } from './renderApp';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceApp();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceApp();
}

export async function setAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener(appState)));
  await advanceApp();
}

export async function emitInvalidation(server, ...resources) {
  act(() => server.emitEvent({ type: 'invalidate', resources }));
  await advanceApp();
}
