import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { sendThrough } from '../src/features/messages/gateway';
import { gatewayFrom } from '../src/features/messages/gatewaySettings';
import { textLanes } from '../src/features/textLanes';

/** `{ BODY }` as `{ SMS_GATEWAY_BODY }`. */
export const gatewayEnv = (settings) =>
  Object.fromEntries(Object.entries(settings).map(([name, value]) => [`SMS_GATEWAY_${name}`, value]));

/** A stand-in SMS gateway for the current test. `answer` gives `[status, body, headers]`, or nothing to hang. */
export async function testGateway(answer = () => [200]) {
  const gateway = { answer, requests: [] };
  const server = createServer(async (request, response) => {
    const received = { headers: request.headers, body: await text(request) };
    gateway.requests.push(received);
    const [status, body, headers] = (await gateway.answer(received, response)) ?? [];
    if (status) response.writeHead(status, headers).end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/sms`;
  function close() {
    server.closeAllConnections();
    server.close();
  }
  onTestFinished(close);
  return Object.assign(gateway, {
    url,
    close,
    sender: (settings, timeouts) => sendThrough(gatewayFrom(gatewayEnv({ URL: url, ...settings })), timeouts),
  });
}

/** One round of what the server does with its texts. */
export async function sendDueTexts({ services }, send, kinds = ['urgent', 'invitation']) {
  for (const kind of kinds) for (const job of textLanes(send)[kind].jobs) await job(services);
}
