import type { ServerEvents } from '@pesantren/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Server as HttpServer } from 'node:http';
import type pg from 'pg';
import { type DefaultEventsMap, Server } from 'socket.io';
import type { DatabaseLocation } from './db/open';
import { postgresPool } from './db/postgres';
import { Refusal } from './errors';
import { giveWay } from './pace';

export type Audience = readonly string[] | 'everyone';

export interface SocketAccess {
  authenticate(accessToken: string, appVersion: unknown): Promise<{ userId: string; signInId: string }>;
  /** The sign-ins that exist now. */
  findSignIns(by: 'id' | 'userId', values: readonly string[]): Promise<{ id: string; userId: string }[]>;
  onFailure(error: unknown): void;
}

/** What a write needs of the sockets. */
export type Events = Pick<Realtime, 'emit' | 'disconnect'>;

interface Outgoing {
  audience: Audience;
  event: keyof ServerEvents;
  payload: object;
}

const SWEEP_MS = 5_000;

export const SOCKET_ATTACHMENTS_TABLE = 'socket_io_attachments';

/** One connection listens and one sends, so that events keep their order and a burst never starves requests. */
function eventPool(postgresUrl: string): pg.Pool {
  const pool = postgresPool(postgresUrl, 2);
  // The adapter never returns a listening connection that was dropped, which would leave no room for the next.
  const lent = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) => client.on('end', () => lent.has(client) && client.release(true)));
  return pool;
}

/**
 * Socket.IO with a room per user and per sign-in. Another process, such as the command line, can end a sign-in
 * without a word, so each event goes to those that the database holds. Until it is attached it reaches nobody.
 */
export class Realtime {
  private readonly io = new Server<
    DefaultEventsMap,
    DefaultEventsMap,
    DefaultEventsMap,
    { signInId: string }
  >({
    serveClient: false,
    maxHttpBufferSize: 10_000,
  });
  private readonly waiting: Outgoing[] = [];
  private deliveries = Promise.resolve();
  private access?: SocketAccess;
  private sweep?: NodeJS.Timeout;
  private pool?: pg.Pool;

  attach(server: HttpServer, access: SocketAccess, location: DatabaseLocation): void {
    this.access = access;
    if ('postgresUrl' in location) {
      this.pool = eventPool(location.postgresUrl);
      this.io.adapter(createAdapter(this.pool, { tableName: SOCKET_ATTACHMENTS_TABLE }));
    }
    this.io.use((socket, next) => {
      const token: unknown = socket.handshake.auth.token;
      access.authenticate(typeof token === 'string' ? token : '', socket.handshake.auth.version).then(
        ({ userId, signInId }) => {
          socket.data.signInId = signInId;
          void socket.join([userId, signInId]);
          next();
        },
        (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'unavailable')),
      );
    });
    this.io.attach(server);
    this.sweepLater(access);
  }

  /** Being disconnected is what makes an idle app notice that its sign-in has ended, and erase what it keeps. */
  private sweepLater(access: SocketAccess): void {
    this.sweep = setTimeout(async () => {
      await this.disconnectEnded(access).catch(access.onFailure);
      if (this.access) this.sweepLater(access);
    }, SWEEP_MS).unref();
  }

  emit<E extends keyof ServerEvents>(audience: Audience, event: E, payload: ServerEvents[E]): void {
    const { access } = this;
    if (!access || !audience.length || !(this.pool || this.io.sockets.sockets.size)) return;
    // One delivery at a time keeps the order, and a burst shares one look-up.
    if (this.waiting.push({ audience, event, payload }) === 1)
      this.deliveries = this.deliveries.then(() => this.deliver(access)).catch(access.onFailure);
  }

  private async deliver(access: SocketAccess): Promise<void> {
    const batch = this.waiting.splice(0);
    if (batch.some(({ audience }) => audience === 'everyone')) await this.disconnectEnded(access);
    const userIds = new Set(batch.flatMap(({ audience }) => (audience === 'everyone' ? [] : audience)));
    const roomsOf = new Map<string, string[]>();
    for (const { id, userId } of await access.findSignIns('userId', [...userIds]))
      roomsOf.set(userId, [...(roomsOf.get(userId) ?? []), id]);

    for (const { audience, event, payload } of batch) {
      await giveWay();
      if (audience === 'everyone') {
        this.io.emit(event, payload);
        continue;
      }
      const rooms = audience.flatMap((userId) => roomsOf.get(userId) ?? []);
      // An empty list of rooms would mean everyone.
      if (rooms.length) this.io.to(rooms).emit(event, payload);
    }
  }

  private async disconnectEnded(access: SocketAccess): Promise<void> {
    const sockets = [...this.io.sockets.sockets.values()];
    const signIns = await access.findSignIns(
      'id',
      sockets.map(({ data }) => data.signInId),
    );
    const living = new Set(signIns.map(({ id }) => id));
    for (const socket of sockets) if (!living.has(socket.data.signInId)) socket.disconnect(true);
  }

  /** Takes the ids of users or of single sign-ins. */
  disconnect(ids: readonly string[]): void {
    if (ids.length) this.io.in([...ids]).disconnectSockets(true);
  }

  async close(): Promise<void> {
    this.access = undefined;
    clearTimeout(this.sweep);
    await this.deliveries;
    // Closing the transports, unlike a disconnect, lets the apps reconnect by themselves.
    this.io.engine?.close();
    await this.io.of('/').adapter.close();
    // Not awaited: if the adapter was still connecting, it keeps that connection.
    void this.pool?.end();
  }
}
