import type { ServerEvents } from '@pesantren/contract';
import { io } from 'socket.io-client';
import { serverUrl } from '../config/server';
import { credentials } from './credentials';

export const socket = io(serverUrl, {
  autoConnect: false,
  // Long polling would need sticky sessions between server processes.
  transports: ['websocket'],
  reconnectionDelayMax: 30_000,
  auth: (send) => send({ token: credentials.getState().current?.accessToken }),
});

/** Returns the function that stops listening. */
export function onServerEvent<Event extends keyof ServerEvents>(
  event: Event,
  handler: (payload: ServerEvents[Event]) => void,
) {
  socket.on<string>(event, handler);
  return () => void socket.off<string>(event, handler);
}
