/**
 * @typedef {object} PushService
 * @property {(token: string) => void} register Gives the device token to the server.
 * @property {(userId: string, type: string, payload: object) => void} send Presents a
 *   notification that arrived for the signed-in user.
 * @property {(listener: (entry: {type: string, payload: object}) => void) => () => void} onReceive
 *   Subscribes to presented notifications and returns the unsubscribe function.
 */

/**
 * The production PushService. It is a stub: it reaches only the running app, not APNs or FCM.
 *
 * @returns {PushService}
 */
export function createPushStub({ saveToken }) {
  const listeners = new Set();
  return {
    register: saveToken,
    send(_userId, type, payload) {
      listeners.forEach((listener) => listener({ type, payload }));
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
