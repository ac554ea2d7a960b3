import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** A connected socket that lasts for the current test. It rejects with the server's reason if refused. */
export async function connectSocket(address, token, version) {
  const socket = io(address, {
    auth: { token, version },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return { socket, events, next: (name) => new Promise((resolve) => socket.once(name, resolve)) };
}

/** Connects a user's socket. The result lists the payloads of one event that have been sent to it so far. */
export async function eventsFor({ app, services }, user) {
  if (!app.server.listening) await app.listen({ host: '127.0.0.1', port: 0 });
  const { events, next } = await connectSocket(app.listeningOrigin, user.accessToken);
  return async (wanted) => {
    // Events arrive in order, so this one follows all that were sent before it.
    const caughtUp = next('caught-up');
    services.realtime.emit([user.id], 'caught-up', {});
    await caughtUp;
    return events.filter(({ name }) => name === wanted).map(({ payload }) => payload);
  };
}
