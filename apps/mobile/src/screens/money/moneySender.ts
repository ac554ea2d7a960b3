import {
  type CallOptions,
  type EndpointName,
  type Endpoints,
  type InputOf,
  MINUTE_MS,
  moneyHeaders,
  type OutputOf,
} from '@pesantren/contract';
import { getRandomBytes } from 'expo-crypto';
import { api } from '../../services/api';
import { codeOf } from '../../services/callError';

export type MoneyCallName = {
  [Name in EndpointName]: Endpoints[Name] extends { money: true } ? Name : never;
}[EndpointName];

/** After this, the same order is meant as a new one. */
const RETRY_WINDOW_MS = 30 * MINUTE_MS;

const leavesDoubt = (error: unknown) =>
  ['unreachable', 'unavailable', 'server_error'].includes(codeOf(error) ?? '');

/** Sends a money call. While its outcome is unknown, sending the same order again repeats its Idempotency-Key. */
export function moneySender<Name extends MoneyCallName>(name: Name) {
  const call = api[name] as (input: InputOf<Name>, options: CallOptions) => Promise<OutputOf<Name>>;
  let unanswered: { order: string; key: string; sentAtMs: number } | undefined;

  return {
    isInDoubt: () => unanswered !== undefined,

    async send(input: InputOf<Name>, pinToken: string): Promise<OutputOf<Name>> {
      const order = JSON.stringify(input);
      if (unanswered?.order !== order || Date.now() - unanswered.sentAtMs > RETRY_WINDOW_MS) {
        // Browsers offer no randomUUID on plain HTTP.
        unanswered = { order, key: getRandomBytes(16).join('-'), sentAtMs: Date.now() };
      }
      const headers = { [moneyHeaders.pinToken]: pinToken, [moneyHeaders.idempotencyKey]: unanswered.key };
      try {
        const result = await call(input, { headers });
        unanswered = undefined;
        return result;
      } catch (error) {
        if (!leavesDoubt(error)) unanswered = undefined;
        throw error;
      }
    },
  };
}
