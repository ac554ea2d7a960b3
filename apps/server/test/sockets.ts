import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** A connected socket that lasts for the current test. It rejects with the server's reason if refused. */
export async function connectSocket(address, token) {
  const socket = io(address, {
    auth: { token },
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
