import ReconnectingWebSocket from 'reconnecting-websocket';
import { API_TAGS, api } from './api';
import { deliverNotifications } from './notifications';
import { selectToken } from './session';

const POLL_INTERVAL_MS = 15_000;
// The server sends a heartbeat every 25 seconds.
const IDLE_TIMEOUT_MS = 60_000;
const INVALID_SESSION_CLOSE_CODE = 4401;
const MAX_RECONNECTION_DELAY_MS = 30_000;

/**
 * Keeps the store current until the returned function is called: over the WebSocket while it is
 * ready, and by polling while it is not.
 */
export function startRealtimeUpdates() {
  return (dispatch, getState, { services }) => {
    const invalidateTags = (tags) => dispatch(api.util.invalidateTags(tags));
    const socket = new ReconnectingWebSocket(
      `${services.apiUrl.replace(/^http/, 'ws')}/events`,
      [],
      {
        // The jitter spreads the reconnections that follow a server restart.
        minReconnectionDelay: 500 + Math.random() * 1500,
        reconnectionDelayGrowFactor: 2,
        maxReconnectionDelay: MAX_RECONNECTION_DELAY_MS,
      },
    );
    let isReady = false;
    let lastMessageTime = Date.now();

    socket.onopen = () => {
      socket.send(JSON.stringify({ type: 'authenticate', token: selectToken(getState()) }));
    };

    socket.onmessage = ({ data }) => {
      const event = JSON.parse(data);
      lastMessageTime = Date.now();
      if (event.type === 'invalidate') invalidateTags(event.resources);
      if (event.type === 'notification') dispatch(deliverNotifications([event.notification]));
      if (event.type === 'ready') {
        isReady = true;
        invalidateTags(API_TAGS);
      }
    };

    socket.onclose = ({ code }) => {
      isReady = false;
      // The refetch gets the 401 that ends the session.
      if (code === INVALID_SESSION_CLOSE_CODE) invalidateTags(['me']);
    };

    const intervalId = setInterval(() => {
      if (isReady && Date.now() - lastMessageTime > IDLE_TIMEOUT_MS) socket.reconnect();
      if (!isReady) invalidateTags(API_TAGS);
    }, POLL_INTERVAL_MS);

    return () => {
      clearInterval(intervalId);
      // Android ignores `close` on a socket that is still connecting. Left without a token, that
      // socket is closed by the server.
      socket.onopen = null;
      socket.onmessage = null;
      socket.close();
    };
  };
}
