import type { Notice } from '@pesantren/contract';
import { onServerEvent, socket } from './socket';

/** How notices reach the user. A push vendor's version would register the device with that vendor. */
export interface Notifier {
  register(): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(handler: (notice: Notice) => void): () => void;
}

/** Takes notices from the live connection, so only while the app is open. */
export const notifier: Notifier = {
  async register() {
    socket.connect();
  },
  onMessage: (handler) => onServerEvent('notice:new', handler),
};
