import { PAIRED_ME } from './fixtures';

export function createErrorResponse(status, code) {
  return new Response(JSON.stringify({ code, message: code }), { status });
}

/** A route that answers with `result` after `delayMs`. */
export function respondAfter(delayMs, result) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, result));
}

/** A route that never answers. */
export function withholdResponse() {
  return new Promise(() => {});
}

function installFakeWebSocket() {
  const sockets = [];
  global.WebSocket = class FakeWebSocket {
    static CLOSING = 2;
    listeners = {};
    send = jest.fn();
    close = jest.fn();
    constructor() {
      sockets.push(this);
    }
    addEventListener(type, listener) {
      this.listeners[type] = listener;
    }
    removeEventListener(type) {
      delete this.listeners[type];
    }
  };
  return sockets;
}

/**
 * Replaces `fetch` and `WebSocket`. `routes` maps "METHOD /path" to a JSON value, or to a function
 * of the request that returns a JSON value or a Response. Tests may reassign entries.
 */
export function installFakeServer(routeOverrides) {
  const routes = {
    'GET /me': PAIRED_ME,
    'GET /states': { states: [] },
    'GET /notifications': { notifications: [] },
    'POST /notifications/read': null,
    'POST /states/celebrated': null,
    'POST /auth/refresh': { token: 'refreshed-token' },
    'DELETE /auth/session': null,
    ...routeOverrides,
  };
  const requests = [];
  const sockets = installFakeWebSocket();

  global.fetch = async (fetchRequest) => {
    const { pathname, searchParams } = new URL(fetchRequest.url);
    const bodyText = await fetchRequest.text();
    const request = {
      route: `${fetchRequest.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      body: bodyText ? JSON.parse(bodyText) : undefined,
      authorization: fetchRequest.headers.get('Authorization'),
    };
    requests.push(request);

    const handler = routes[request.route];
    if (handler === undefined) return createErrorResponse(404, 'not_found');
    const result = typeof handler === 'function' ? await handler(request) : handler;
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  };

  return {
    routes,
    sockets,
    getRequests: (route) => requests.filter((request) => request.route === route),
    emitEvent: (event) => sockets.at(-1).listeners.message({ data: JSON.stringify(event) }),
  };
}
