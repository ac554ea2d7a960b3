import { createClient } from '@pesantren/contract';
import { DEMO_CODE, DEMO_PIN, demoPhone } from '../src/demo/people';

/** The contract's client over `send`. A refusal rejects with its body and `httpStatus`. */
function clientOver(send, accessToken) {
  return createClient(async ({ endpoint, url, headers, body }) => {
    const { status, bytes } = await send({
      method: endpoint.method,
      url,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
      body: body instanceof Uint8Array ? Buffer.from(body) : JSON.stringify(body),
    });
    if (status === 200 && endpoint.output === 'file') return bytes;
    const reply = JSON.parse(bytes.toString());
    if (status !== 200) throw Object.assign(new Error(reply.message), reply, { httpStatus: status });
    return reply;
  });
}

export const inProcessClient = (app, accessToken) =>
  clientOver(async (request) => {
    const response = await app.inject(request);
    return { status: response.statusCode, bytes: response.rawPayload };
  }, accessToken);

export const httpClient = (address, accessToken) =>
  clientOver(async ({ url, ...request }) => {
    const response = await fetch(address + url, request);
    return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) };
  }, accessToken);

/** The refusal that a call ends in. A call that succeeds fails the test. */
export const refusal = (call) =>
  call.then(
    (result) => Promise.reject(new Error(`Expected a refusal, got ${JSON.stringify(result)}`)),
    (error) => error,
  );

/** Makes the call `count` times at once, and counts the outcomes: `{ ok: 1, wrong_code: 3 }`. */
export async function outcomesOf(count, call) {
  const outcomes = {};
  for (const { reason } of await Promise.allSettled(
    Array.from({ length: count }, (_, index) => call(index)),
  )) {
    const outcome = reason ? (reason.code ?? reason.message) : 'ok';
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
  }
  return outcomes;
}

/** Signs one of the demo's accounts in to a running server. */
export async function demoSignIn(address, account) {
  const phone = demoPhone(account);
  await httpClient(address).requestCode({ phone });
  const { accessToken } = await httpClient(address).verifyCode({ phone, code: DEMO_CODE });
  const client = httpClient(address, accessToken);
  await client.checkPin({ pin: DEMO_PIN });
  return { ...client, accessToken };
}
