import { type HttpCall, idempotencyHeaders, MINUTE_MS } from '@pesantren/contract';
import { getRandomBytes } from 'expo-crypto';
import { t } from '../locales/translate';
import { showToast } from '../stores/overlays';
import { personalStore } from '../stores/personal';
import { codeOf } from './callError';
import { sendAuthenticated } from './credentials';

/** After this, the same order is meant as a new one. */
const RESEND_WINDOW_MS = 30 * MINUTE_MS;

interface Attempt {
  order: string;
  key: string;
  sentAtMs: number;
}

const unconfirmed = personalStore<{ attempts: Attempt[] }>('unconfirmed', { attempts: [] });

const recentAttempts = () =>
  unconfirmed.getState().attempts.filter(({ sentAtMs }) => Date.now() - sentAtMs < RESEND_WINDOW_MS);

async function replaceAttempt(order: string, successors: Attempt[]): Promise<void> {
  const attempts = [...recentAttempts().filter((attempt) => attempt.order !== order), ...successors];
  // A phone that can't store them still has them in memory.
  await Promise.allSettled([unconfirmed.setState({ attempts })]);
}

/** Until an order is confirmed, sending it again repeats its Idempotency-Key, after a restart too. */
export async function sendIdempotently(call: HttpCall) {
  const order = JSON.stringify([call.url, call.body instanceof Uint8Array ? call.body.length : call.body]);
  // Browsers offer no randomUUID on plain HTTP.
  const key =
    recentAttempts().find((attempt) => attempt.order === order)?.key ?? getRandomBytes(16).join('-');
  await replaceAttempt(order, [{ order, key, sentAtMs: Date.now() }]);
  try {
    const answer = await sendAuthenticated({
      ...call,
      headers: { ...call.headers, [idempotencyHeaders.key]: key },
    });
    await replaceAttempt(order, []);
    // Whoever did mean a second one must learn that it is still to be made.
    if (answer.isReplayed) showToast(t('common.savedBefore'), { isSticky: true });
    return answer;
  } catch (error) {
    if (codeOf(error) === 'idempotency_key_reused') await replaceAttempt(order, []);
    throw error;
  }
}
