import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { extname } from 'node:path';

const contentSecurityPolicy = {
  directives: {
    'img-src': ["'self'", 'data:', 'blob:'],
    'connect-src': ["'self'", 'data:', 'blob:'],
    'frame-src': ["'self'", 'blob:'],
    'worker-src': ["'self'", 'blob:'],
    // The demo and a school's first trial run on plain HTTP.
    'upgrade-insecure-requests': null,
  },
};

/** For the files that name a release. A validator made of size and date could match the last release's. */
const sendFresh = (reply: FastifyReply, file: string) =>
  reply
    .header('cache-control', 'no-cache')
    .sendFile(file, { cacheControl: false, etag: false, lastModified: false });

/** Serves the app's web version under /app/, from the folder that `expo export` wrote. */
export function serveWebApp(app: FastifyInstance, root: string): void {
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  void app.register(
    async (web) => {
      await web.register(helmet, { contentSecurityPolicy, strictTransportSecurity: false });
      await web.register(serveStatic, { root, serve: false, preCompressed: true });
      web.get('/', (_request, reply) => sendFresh(reply, 'index.html'));
      web.get('/service-worker.js', (_request, reply) =>
        sendFresh(reply.header('service-worker-allowed', '/'), 'service-worker.js'),
      );
      web.get<{ Params: { '*': string } }>('/*', (request, reply) => {
        const path = request.params['*'];
        // Bundles and assets carry a hash in their names. Any other path is a screen's deep link.
        if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { immutable: true, maxAge: '1y' });
        return extname(path) ? reply.sendFile(path) : sendFresh(reply, 'index.html');
      });
    },
    { prefix: '/app' },
  );
}
