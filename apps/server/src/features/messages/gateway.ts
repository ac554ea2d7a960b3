import type { TextCause } from '@pesantren/contract';
import { bodyOf, type Outgoing } from './gatewayBody';
import type { Gateway } from './gatewaySettings';

/** Rejects with a `SendFailure`. */
export type SendText = (outgoing: Outgoing) => Promise<void>;

/** Its message goes into the log, so it never quotes the answer, which can echo a code. */
export class SendFailure extends Error {
  constructor(
    override readonly cause: TextCause,
    message: string,
    readonly httpStatus: number | null = null,
  ) {
    super(message);
  }
}

/**
 * Someone is waiting for a code. Other texts outwait `fetch`'s own ten seconds for a connection, so that a
 * gateway which is switched off is told apart from one that may have sent the text.
 */
const TIMEOUTS = { codeMs: 10_000, textMs: 20_000 };
const ANSWER_BYTES = 64 * 1024;
/** After these, the request may have been read. */
const CUT_OFF = /^(ECONNRESET|EPIPE|UND_ERR_SOCKET|HPE_)/;

function connectionFailure({ name, cause }: Error): never {
  if (name === 'TimeoutError') throw new SendFailure('no_answer', 'The SMS gateway did not answer in time.');
  const { code, message } = (cause ?? {}) as Partial<NodeJS.ErrnoException>;
  throw CUT_OFF.test(code ?? '')
    ? new SendFailure('no_answer', `The SMS gateway broke off its answer (${code}).`)
    : new SendFailure('unreachable', `The SMS gateway could not be reached (${code ?? message}).`);
}

export const callGateway = (gateway: Gateway, outgoing: Outgoing, timeouts = TIMEOUTS): Promise<Response> =>
  fetch(gateway.url, {
    method: 'POST',
    headers: gateway.headers,
    body: bodyOf(gateway, outgoing),
    redirect: 'manual',
    signal: AbortSignal.timeout(outgoing.code ? timeouts.codeMs : timeouts.textMs),
  }).catch(connectionFailure);

/** Its first 64 kB or so. */
export async function readAnswer({ body }: Response): Promise<string> {
  let bytes = Buffer.alloc(0);
  try {
    for await (const chunk of body ?? [])
      if ((bytes = Buffer.concat([bytes, chunk])).length > ANSWER_BYTES) break;
  } catch (error) {
    connectionFailure(error as Error);
  }
  return new TextDecoder().decode(bytes).trim();
}

export function failureOf(
  { isSuccess }: Gateway,
  { ok, status }: Response,
  answer: string,
): SendFailure | undefined {
  if (!ok) return new SendFailure('refused', `The SMS gateway answered ${status}.`, status);
  if (!isSuccess || isSuccess(answer)) return undefined;
  const message = `The SMS gateway answered ${status}, but not as SMS_GATEWAY_SUCCESS describes.`;
  return new SendFailure('error_answer', message, status);
}

export const sendThrough =
  (gateway: Gateway, timeouts = TIMEOUTS): SendText =>
  async (outgoing) => {
    const response = await callGateway(gateway, outgoing, timeouts);
    let answer = '';
    if (response.ok && gateway.isSuccess) answer = await readAnswer(response);
    // The status has said it all, even if the rest broke off.
    else await response.body?.cancel().catch(() => {});
    const failure = failureOf(gateway, response, answer);
    if (failure) throw failure;
  };

/** Printing a text would put its link code in the log, and tell the office that a family was reached. */
export const withoutGateway: SendText = () =>
  Promise.reject(new SendFailure('no_gateway', 'With --log-codes, no text message is sent.'));
