import { act, renderRouter } from 'expo-router/testing-library';
import AppProviders from '../../components/AppProviders';
import { createStore } from '../../store/createStore';
import { createTestServices } from './createTestServices';
import { installFakeServer } from './fakeServer';

export function advanceApp(durationMs = 200) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes at `url`, against a fake server and in-memory adapters. */
export async function renderApp(url, { routes, services = createTestServices() } = {}) {
  const server = installFakeServer(routes);
  const store = createStore(services);
  const wrapper = ({ children }) => (
    <AppProviders services={services} store={store}>
      {children}
    </AppProviders>
  );
  renderRouter('./app', { initialUrl: url, wrapper });
  await advanceApp();
  await advanceApp();
  return { server, services };
}
