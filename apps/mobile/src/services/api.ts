import { createClient } from '@pesantren/contract';
import { sendAuthenticated } from './credentials';
import { sendIdempotently } from './idempotency';
import { invalidateQueries } from './queryCache';

/** One typed function per endpoint. After a write, every screen refreshes by itself. */
export const api = createClient(async (call) => {
  const { data } = await (
    call.endpoint.idempotent || call.endpoint.money ? sendIdempotently : sendAuthenticated
  )(call);
  if (call.endpoint.method !== 'GET' && !call.url.startsWith('/auth/')) invalidateQueries();
  return data;
});
