import { type ServerEvents, VERSION } from '@pesantren/contract';
import { io } from 'socket.io-client';
import { serverUrl } from '../config/server';
import { useConnection } from '../stores/connection';
import { credentials } from './credentials';

export const socket = io(serverUrl, {
  autoConnect: false,
  // Long polling would need sticky sessions between server processes.
  transports: ['websocket'],
  reconnectionDelayMax: 30_000,
  auth: (send) => send({ token: credentials.getState().current?.accessToken, version: VERSION }),
});

socket.on('connect_error', ({ message }) => {
  if (message === 'app_outdated') useConnection.setState({ isOutdated: true });
});

/** Returns the function that stops listening. */
export function onServerEvent<Event extends keyof ServerEvents>(
  event: Event,
  handler: (payload: ServerEvents[Event]) => void,
) {
  socket.on<string>(event, handler);
  return () => void socket.off<string>(event, handler);
}
