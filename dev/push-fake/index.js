import { createPushStub } from '../../services/pushStub';

/** A PushService that records its sends and lets a test fire a received notification. */
export function createPushFake() {
  const sends = [];
  let stub;

  return {
    sends,
    emitReceived: (type, payload) => stub.send(null, type, payload),
    createPushService(dependencies) {
      stub = createPushStub(dependencies);
      return {
        ...stub,
        send(userId, type, payload) {
          sends.push({ userId, type, payload });
          stub.send(userId, type, payload);
        },
      };
    },
  };
}
