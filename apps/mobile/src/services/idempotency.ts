import { DAY_MS, type HttpCall, idempotencyHeaders, MINUTE_MS } from '@pesantren/contract';
import { getRandomBytes } from 'expo-crypto';
import { t } from '../locales/translate';
import { askToConfirm, showToast } from '../stores/overlays';
import { personalStore } from '../stores/personal';
import { CallError, codeOf } from './callError';
import { sendAuthenticated } from './credentials';

/** Within this, the same entry is a retry. Later it may be meant as a new one. */
const RETRY_WINDOW_MS = 30 * MINUTE_MS;
const KEPT_MS = DAY_MS;

interface Attempt {
  /** JSON that starts with the call's URL. */
  order: string;
  key: string;
  sentAtMs: number;
}

const unconfirmed = personalStore<{ attempts: Attempt[] }>('unconfirmed', { attempts: [] });

const pathOf = (order: string) => (JSON.parse(order) as [string])[0].split('?')[0];
const recentAttempts = () =>
  unconfirmed.getState().attempts.filter(({ sentAtMs }) => Date.now() - sentAtMs < KEPT_MS);

async function replaceAttempt(order: string, successors: Attempt[]): Promise<void> {
  const others = recentAttempts().filter((attempt) => pathOf(attempt.order) !== pathOf(order));
  // A phone that can't store them still has them in memory.
  await Promise.allSettled([unconfirmed.setState({ attempts: [...others, ...successors] })]);
}

async function askToSendAnother(call: HttpCall): Promise<Awaited<ReturnType<typeof sendAuthenticated>>> {
  const isMeant = await askToConfirm({
    title: t('common.recordedEarlier'),
    text: t('common.recordedEarlierQuestion'),
    confirmLabel: t('common.recordAnother'),
  });
  if (!isMeant) throw new CallError('recorded_earlier', 409);
  return sendIdempotently(call);
}

/**
 * Until a write is confirmed, the next one to the same address repeats its Idempotency-Key, also if it was
 * edited or retyped, and after a restart. So the server stores at most one of them, and says if it had the first.
 */
export async function sendIdempotently(call: HttpCall) {
  const order = JSON.stringify([call.url]);
  const earlier = recentAttempts().find((attempt) => pathOf(attempt.order) === pathOf(order));
  // Browsers offer no randomUUID on plain HTTP.
  const key = earlier?.key ?? getRandomBytes(16).join('-');
  const isRetry = !earlier || Date.now() - earlier.sentAtMs < RETRY_WINDOW_MS;
  await replaceAttempt(order, [{ order, key, sentAtMs: Date.now() }]);
  const answer = await sendAuthenticated({
    ...call,
    headers: { ...call.headers, [idempotencyHeaders.key]: key },
  }).catch((error: unknown) => {
    if (codeOf(error) !== 'idempotency_key_reused') throw error;
  });
  await replaceAttempt(order, []);
  if (!answer || (answer.isReplayed && !isRetry)) return askToSendAnother(call);
  // Whoever did mean a second one must learn that it is still to be made.
  if (answer.isReplayed) showToast(t('common.savedBefore'), { isSticky: true });
  return answer;
}
