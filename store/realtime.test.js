import { createMyTurnState } from '../__tests__/support/fixtures';
import { advanceTime, refetchQuery, startStore } from '../__tests__/support/startStore';
import { selectMyTurnIso2s } from './countryProgress';
import { selectBannerEntries } from './notifications';
import { startRealtimeUpdates } from './realtime';

const NOTIFICATION = { id: 'notification-1', type: 'yourTurn', payload: { iso2: 'IT' } };

async function startConnectedStore() {
  const context = await startStore();
  context.store.dispatch(startRealtimeUpdates());
  await advanceTime();
  const [socket] = context.server.sockets;
  socket.readyState = 1;
  socket.listeners.open({});
  context.server.emitEvent({ type: 'ready' });
  await advanceTime();
  return { ...context, socket };
}

test('authenticates with the session token', async () => {
  const { socket } = await startConnectedStore();
  expect(socket.send).toHaveBeenCalledWith('{"type":"authenticate","token":"token"}');
});

test('does not authenticate a socket that opens after the updates have stopped', async () => {
  const { store, server } = await startStore();
  const stopUpdates = store.dispatch(startRealtimeUpdates());
  await advanceTime();
  const [socket] = server.sockets;

  stopUpdates();
  socket.readyState = 1;
  socket.listeners.open({});

  expect(socket.send).not.toHaveBeenCalled();
});

test('refetches what an event invalidates', async () => {
  const { store, server } = await startConnectedStore();
  server.routes['GET /states'] = { states: [createMyTurnState('IT')] };

  server.emitEvent({ type: 'invalidate', resources: ['states'] });
  await advanceTime();

  expect(selectMyTurnIso2s(store.getState())).toEqual(['IT']);
});

test('reconnects after the socket closes', async () => {
  const { server, socket } = await startConnectedStore();
  socket.listeners.close({ code: 1006 });
  await advanceTime(2500);
  expect(server.sockets).toHaveLength(2);
});

test('reconnects when the heartbeats stop', async () => {
  const { server } = await startConnectedStore();
  await advanceTime(76_000);
  expect(server.sockets.length).toBeGreaterThan(1);
});

test('does not poll while the socket is ready', async () => {
  const { server } = await startConnectedStore();
  const requestCount = server.getRequests('GET /states').length;
  await advanceTime(45_000);
  expect(server.getRequests('GET /states')).toHaveLength(requestCount);
});

test('presents a notification once when it is also in the unread list', async () => {
  const { store, server } = await startConnectedStore();
  server.routes['GET /notifications'] = { notifications: [NOTIFICATION] };

  server.emitEvent({ type: 'notification', notification: NOTIFICATION });
  await refetchQuery(store, 'listNotifications');

  expect(selectBannerEntries(store.getState())).toHaveLength(1);
});

test('marks a presented notification as read', async () => {
  const { server } = await startConnectedStore();
  server.emitEvent({ type: 'notification', notification: NOTIFICATION });
  await advanceTime();
  expect(server.getRequests('POST /notifications/read')[0].body).toEqual({
    ids: [NOTIFICATION.id],
  });
});
