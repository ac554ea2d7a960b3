/** Stands between a page and the API, which it can cut off, stall or make fail. The app's own files always load. */
export async function switchableNetwork(context, state = 'online') {
  const sockets = new Set();
  let routing;
  // Only once a test needs it, since routing pauses every request and switches off the browser's cache.
  const routeRequests = () =>
    (routing ??= context.route(
      (url) => !url.pathname.startsWith('/app/'),
      (route) => {
        if (state === 'stalled') return undefined;
        if (state === 'offline') return route.abort();
        return state === 'failing'
          ? route.fulfill({ status: 500, json: { code: 'server_error' } })
          : route.fallback();
      },
    ));

  if (state !== 'online') await routeRequests();
  await context.routeWebSocket(/socket\.io/, (socket) => {
    if (state !== 'online') return socket.close();
    sockets.add(socket).add(socket.connectToServer());
  });

  return async (next) => {
    state = next;
    if (next === 'online') return;
    await routeRequests();
    await Promise.all([...sockets].map((socket) => socket.close()));
    sockets.clear();
  };
}
