import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { createPostingRoutes, createPostingServices } from './postingServices';
import { advanceApp, renderApp } from './renderApp';

export function renderPostScreen({ url = '/countries/IT/post', routes, services } = {}) {
  return renderApp(url, {
    routes: createPostingRoutes(routes),
    services: services ?? createPostingServices(),
  });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceApp();
}

export async function setAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener(appState)));
  await advanceApp();
}

export function getMemoryBodies(server) {
  return server.getRequests('POST /memories').map(({ body }) => body);
}
