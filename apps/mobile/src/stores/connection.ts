import { create } from 'zustand';

interface Connection {
  /** Whether the server answered the latest attempt to reach it. */
  isOnline: boolean;
  /** The server no longer serves this version of the app. */
  isOutdated?: boolean;
  /** The web version's server has a newer release than the one that is running. */
  hasNewRelease?: boolean;
  /** A waiting entry is in memory only, since the phone failed to store it. */
  hasUnstored?: boolean;
  /** Entries that are on the phone only. The send queue keeps this current. */
  unsent?: { count: number; send: () => void };
}

export const useConnection = create<Connection>(() => ({ isOnline: true }));

export const useIsOnline = () => useConnection((connection) => connection.isOnline);
