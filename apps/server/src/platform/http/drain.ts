import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 100;
const PATIENCE_MS = 60_000;

/** Closing waits for the requests in flight, but not for their keep-alive connections or a stalled upload. */
export function drainOnClose(app: FastifyInstance): void {
  const { server } = app;
  app.addHook('preClose', async () => {
    if (!server.listening) return;
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), PATIENCE_MS);
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}
