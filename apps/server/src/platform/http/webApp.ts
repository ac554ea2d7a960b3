import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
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

/** Serves the app's web version under /app/, from the folder that `expo export` wrote. */
export function serveWebApp(app: FastifyInstance, root: string): void {
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  void app.register(
    async (web) => {
      await web.register(helmet, { contentSecurityPolicy, strictTransportSecurity: false });
      await web.register(serveStatic, { root, serve: false, preCompressed: true });
      web.get('/', (_request, reply) => reply.sendFile('index.html'));
      web.get<{ Params: { '*': string } }>('/*', (request, reply) => {
        const path = request.params['*'];
        // Bundles and assets carry a hash in their names. Any other path is a screen's deep link.
        if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { immutable: true, maxAge: '1y' });
        return reply.sendFile(extname(path) ? path : 'index.html');
      });
    },
    { prefix: '/app' },
  );
}
