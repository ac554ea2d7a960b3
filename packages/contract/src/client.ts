import { type Endpoint, hasJsonBody, pathFields } from './core/endpoint';
import { type EndpointName, endpoints, type InputOf, type OutputOf } from './registry';

export interface CallOptions {
  headers?: Record<string, string>;
  /** The bytes for an endpoint that takes an upload. */
  file?: Uint8Array;
}

export interface HttpCall {
  name: EndpointName;
  input: object;
  endpoint: Endpoint;
  /** Path and query. */
  url: string;
  headers: Record<string, string>;
  body?: object;
}

export function describeCall(name: EndpointName, input: object = {}, options: CallOptions = {}): HttpCall {
  const endpoint: Endpoint = endpoints[name];
  const fields: Record<string, unknown> = { ...input };
  let path = endpoint.path;
  for (const field of pathFields(endpoint)) {
    path = path.replace(`:${field}`, encodeURIComponent(String(fields[field])));
    delete fields[field];
  }
  const headers = { ...options.headers };
  if (hasJsonBody(endpoint)) return { name, input, endpoint, url: path, headers, body: fields };

  if (endpoint.upload) headers['content-type'] = 'application/octet-stream';
  const query = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { name, input, endpoint, url: query ? `${path}?${query}` : path, headers, body: options.file };
}

export type Client = {
  [N in EndpointName]: object extends InputOf<N>
    ? (input?: InputOf<N>, options?: CallOptions) => Promise<OutputOf<N>>
    : (input: InputOf<N>, options?: CallOptions) => Promise<OutputOf<N>>;
};

/** One typed function per endpoint, over any HTTP library. */
export const createClient = (send: (call: HttpCall) => Promise<unknown>): Client =>
  Object.fromEntries(
    (Object.keys(endpoints) as EndpointName[]).map((name) => [
      name,
      (input?: object, options?: CallOptions) => send(describeCall(name, input, options)),
    ]),
  ) as Client;
