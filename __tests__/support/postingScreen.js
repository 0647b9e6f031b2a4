import { createPostingRoutes, createPostingServices } from './postingServices';
import { renderApp } from './renderApp';

export function renderPostScreen({ url = '/countries/IT/post', routes, services } = {}) {
  return renderApp(url, {
    routes: createPostingRoutes(routes),
    services: services ?? createPostingServices(),
  });
}
