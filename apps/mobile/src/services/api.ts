import { createClient } from '@pesantren/contract';
import { refreshAnswers } from './answers';
import { sendSigned } from './credentials';
import { sendOnce } from './resends';

/** One typed function per endpoint. After a write, every screen refreshes by itself. */
export const api = createClient(async (call) => {
  const { data } = await (call.endpoint.once || call.endpoint.money ? sendOnce : sendSigned)(call);
  if (call.endpoint.method !== 'GET' && !call.url.startsWith('/auth/')) refreshAnswers();
  return data;
});
