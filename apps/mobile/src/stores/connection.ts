import { create } from 'zustand';

interface Connection {
  /** Whether the server answered the latest attempt to reach it. */
  isOnline: boolean;
  /** Entries that are on the phone only. The send queue keeps this current. */
  unsent?: { count: number; send: () => void };
}

export const useConnection = create<Connection>(() => ({ isOnline: true }));

export const useIsOnline = () => useConnection((connection) => connection.isOnline);
