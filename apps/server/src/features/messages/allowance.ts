import { DAY_MS, later, MINUTE_MS, textSettingsOf } from '@pesantren/contract';
import { lockCounter, saveCounter } from '../../platform/counters';
import type { Row } from '../../platform/db/tables';
import type { Transaction } from '../../platform/transaction';

type Counted = Pick<Row<'textMessages'>, 'kind' | 'topic'>;

/** Hundreds can be late after a holiday, and must leave room for a child who is taken to hospital. */
const SHARE_BESIDE_CLINIC = 0.9;

const PACE_KEY = 'texts:invitation:minute';

const dayCounter = (tx: Transaction, { kind }: Counted, day: string) =>
  lockCounter(tx, `texts:${kind}:${day}`, DAY_MS);

function dailyCapOf({ school }: Transaction, { kind, topic }: Counted): number {
  const { urgentTextsPerDay, invitationsPerDay } = textSettingsOf(school);
  if (kind === 'invitation') return invitationsPerDay;
  const isClinic = topic === 'referred' || topic === 'home';
  return isClinic ? urgentTextsPerDay : Math.ceil(urgentTextsPerDay * SHARE_BESIDE_CLINIC);
}

/** Counts one try against the limits of its kind, or names the limit that refuses it. */
export async function chargeText(tx: Transaction, message: Counted): Promise<'day' | 'minute' | undefined> {
  const day = await dayCounter(tx, message, tx.today);
  if (day.count >= dailyCapOf(tx, message)) return 'day';
  if (message.kind === 'invitation') {
    const minute = await lockCounter(tx, PACE_KEY, MINUTE_MS);
    if (minute.count >= textSettingsOf(tx.school).invitationsPerMinute) return 'minute';
    await saveCounter(tx, { ...minute, count: minute.count + 1 });
  }
  await saveCounter(tx, { ...day, count: day.count + 1 });
  return undefined;
}

/** A text that surely did not go out costs nothing. */
export async function refundText(tx: Transaction, message: Counted, day: string): Promise<void> {
  const counter = await dayCounter(tx, message, day);
  if (counter.count) await saveCounter(tx, { ...counter, count: counter.count - 1 });
}

/** For a minute. A gateway that is away would otherwise fail a whole school's invitations, one by one. */
export const pauseInvitations = (tx: Transaction): Promise<void> =>
  saveCounter(tx, {
    key: PACE_KEY,
    count: textSettingsOf(tx.school).invitationsPerMinute,
    expiresAt: later(tx.now, MINUTE_MS),
  });
