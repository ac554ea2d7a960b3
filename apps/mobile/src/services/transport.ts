import {
  type ErrorBody,
  type HttpCall,
  idempotencyHeaders,
  MINUTE_MS,
  VERSION,
  VERSION_HEADER,
} from '@pesantren/contract';
import axios, { type AxiosResponse } from 'axios';
import { serverUrl } from '../config/server';
import { useConnection } from '../stores/connection';
import { CallError } from './callError';
import { syncClock } from './clock';

const CALL_TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 5 * MINUTE_MS;

function refusalIn({ data, headers }: AxiosResponse<unknown>): ErrorBody | undefined {
  if (!String(headers['content-type']).includes('json')) return undefined;
  return (data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data) as ErrorBody;
}

export type AbortableCall = HttpCall & { signal?: AbortSignal };

/** One HTTP exchange. It rejects with a CallError, and notes whether the server was reached and serves this app. */
export async function exchange(
  { endpoint, url, headers, body, signal }: AbortableCall,
  accessToken?: string,
) {
  const isDownload = endpoint.output === 'file';
  const response = await axios
    .request<unknown>({
      baseURL: serverUrl,
      url,
      method: endpoint.method,
      data: body,
      headers: {
        ...headers,
        [VERSION_HEADER]: VERSION,
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      responseType: isDownload ? 'arraybuffer' : 'json',
      timeout: isDownload || endpoint.upload ? FILE_TIMEOUT_MS : CALL_TIMEOUT_MS,
      validateStatus: null,
      signal,
    })
    .catch(() => undefined);
  // That says nothing about the connection.
  if (signal?.aborted) throw new CallError('unreachable');

  const isRefused = response && response.status >= 400;
  const refusal = isRefused ? refusalIn(response) : undefined;
  // A web page, or a failure without our code, comes from a proxy or a Wi-Fi portal.
  const isOurs = isRefused ? refusal?.code : !String(response?.headers['content-type']).includes('text/html');
  useConnection.setState({ isOnline: Boolean(response && isOurs) });
  if (!response || !isOurs) throw new CallError('unreachable');
  useConnection.setState({ isOutdated: refusal?.code === 'app_outdated' });
  if (refusal) throw new CallError(refusal.code, response.status, refusal);

  if (response.headers['x-now']) syncClock(String(response.headers['x-now']));
  return {
    data: isDownload ? new Uint8Array(response.data as ArrayBuffer) : response.data,
    etag: response.headers.etag as string | undefined,
    isUnchanged: response.status === 304,
    isReplayed: Boolean(response.headers[idempotencyHeaders.replayed]),
  };
}
