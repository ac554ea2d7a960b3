import type { ServerEvents } from '@pesantren/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Server as HttpServer } from 'node:http';
import type pg from 'pg';
import { Server } from 'socket.io';
import type { DatabaseLocation } from './db/open';
import { postgresPool } from './db/postgres';
import { Refusal } from './errors';

export type Audience = readonly string[] | 'everyone';

type Authenticate = (
  accessToken: string,
  appVersion: unknown,
) => Promise<{ userId: string; signInId: string }>;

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

/** Socket.IO with a room per user. Until it is attached to a server, as on the command line, it reaches nobody. */
export class Realtime {
  private readonly io = new Server({ serveClient: false, maxHttpBufferSize: 10_000 });
  private pool?: pg.Pool;

  attach(server: HttpServer, authenticate: Authenticate, location: DatabaseLocation): void {
    if ('postgresUrl' in location) {
      this.pool = eventPool(location.postgresUrl);
      this.io.adapter(createAdapter(this.pool, { tableName: SOCKET_ATTACHMENTS_TABLE }));
    }
    this.io.use((socket, next) => {
      const token: unknown = socket.handshake.auth.token;
      authenticate(typeof token === 'string' ? token : '', socket.handshake.auth.version).then(
        ({ userId, signInId }) => {
          void socket.join([userId, signInId]);
          next();
        },
        (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'unavailable')),
      );
    });
    this.io.attach(server);
  }

  emit<E extends keyof ServerEvents>(audience: Audience, event: E, payload: ServerEvents[E]): void {
    if (audience === 'everyone') this.io.emit<string>(event, payload);
    // An empty list of rooms would mean everyone.
    else if (audience.length) this.io.to([...audience]).emit<string>(event, payload);
  }

  /** Takes the ids of users or of single sign-ins. */
  disconnect(ids: readonly string[]): void {
    if (ids.length) this.io.in([...ids]).disconnectSockets(true);
  }

  async close(): Promise<void> {
    // Closing the transports, unlike a disconnect, lets the apps reconnect by themselves.
    this.io.engine?.close();
    await this.io.of('/').adapter.close();
    // Not awaited: if the adapter was still connecting, it keeps that connection.
    void this.pool?.end();
  }
}
