import { clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

// It stores the app's own files and nothing else: the API and the server's pages match no route here.

/** Filled in by the build. Every name holds a hash of its content, so two releases can't mix. */
declare const RELEASE: { page: string; scripts: string[] };
declare const self: Window & { skipWaiting: () => Promise<void> };

precacheAndRoute([RELEASE.page, ...RELEASE.scripts].map((url) => ({ url, revision: null })));

registerRoute(
  new NavigationRoute(async () => Response.redirect('/app/'), { allowlist: [/^\/(app)?(\?|$)/] }),
);

// As on the server, a path under /app/ without an extension is a screen's deep link.
registerRoute(
  new NavigationRoute(createHandlerBoundToURL(RELEASE.page), { allowlist: [/^\/app\/[^.?]*(\?|$)/] }),
);

// The Quran, its font and the PDF viewer are large, so they are kept only once they have been used.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /^\/app\/(_expo|assets)\//.test(url.pathname),
  new CacheFirst({
    cacheName: 'used-files',
    plugins: [new ExpirationPlugin({ maxEntries: 300, purgeOnQuotaError: true })],
  }),
);

clientsClaim();

// A new release waits until it is asked for, since an open page may still need the old one's files.
self.addEventListener('message', ({ data }) => {
  if (data?.type === 'SKIP_WAITING') void self.skipWaiting();
});
