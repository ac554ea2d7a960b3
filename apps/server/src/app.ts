import compress from '@fastify/compress';
import { MINUTE_MS } from '@pesantren/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import { maxHeaderSize } from 'node:http';
import { constants } from 'node:zlib';
import { mountEndpoints } from './access/mount';
import { socketAccess } from './access/sockets';
import { handlers } from './features';
import { withLongCallsOnThread } from './features/longWork';
import { stopPublishing } from './features/profile/reports/publisher';
import { servePrivacyPages } from './features/users/privacy/routes';
import { type PhoneApp, serveAppLinks } from './platform/http/appLinks';
import { refuseOutdatedApps } from './platform/http/appVersion';
import { drainOnClose } from './platform/http/drain';
import { replyToErrors, replyWithRefusal } from './platform/http/errorReplies';
import { openApiDocument } from './platform/http/openApi';
import { serveWebApp } from './platform/http/webApp';
import type { Services } from './platform/services';

export interface AppOptions {
  /** The exported web version. Without it, only the API is served. */
  webRoot?: string;
  /** The proxies whose X-Forwarded-For is believed, in Fastify's `trustProxy` form. */
  trustProxy?: string;
  phoneApp?: PhoneApp;
}

/** Builds the server without listening or starting jobs. */
export async function buildApp(
  services: Services,
  { webRoot, phoneApp, trustProxy = 'loopback' }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    trustProxy,
    requestTimeout: 5 * MINUTE_MS,
    // Longer than Caddy's two minutes: if this side hung up first, a request sent at that moment would get 502.
    keepAliveTimeout: 3 * MINUTE_MS,
    return503OnClosing: false,
    // So that a long part of a path is refused by its schema, which names the field and the limit.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: replyWithRefusal(services),
  });
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    // Level 4 takes over twice as long, to save a twelfth of a profile's bytes.
    zlibOptions: { level: 1 },
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    // Setting up a stream costs several times as much as compressing a whole profile.
    syncThreshold: 64 * 1024,
  });
  replyToErrors(app, services);
  refuseOutdatedApps(app);
  mountEndpoints(app, services, withLongCallsOnThread(handlers));
  services.paymentGateway.mount(app, services);
  servePrivacyPages(app, services);

  let openApi: object | undefined;
  app.get('/openapi.json', async () => (openApi ??= openApiDocument()));
  if (phoneApp) serveAppLinks(app, phoneApp);
  if (webRoot) serveWebApp(app, webRoot);

  services.realtime.attach(app.server, socketAccess(services), services.location);
  app.addHook('preClose', () => services.realtime.close());
  drainOnClose(app);
  app.addHook('onClose', () => stopPublishing(services));
  return app;
}
