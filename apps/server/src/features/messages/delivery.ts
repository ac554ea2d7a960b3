import {
  DAY_MS,
  later,
  MINUTE_MS,
  schoolTime,
  type TextCause,
  type TextKind,
  type TextStatus,
} from '@pesantren/contract';
import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import { announce } from '../../access/announce';
import type { Row } from '../../platform/db/tables';
import { found } from '../../platform/errors';
import type { Job } from '../../platform/jobs';
import { logFailure } from '../../platform/logging';
import { readContext, type RequestContext, type Services } from '../../platform/services';
import { transact, type Transaction } from '../../platform/transaction';
import { chargeText, pauseInvitations, refundText } from './allowance';
import { SendFailure, type SendText } from './gateway';
import { lockQueue, openText, type TextCheck } from './queue';

type Message = Row<'textMessages'>;

/**
 * A try without an answer may have gone out. An urgent text gets one more, since hearing twice is better than
 * not at all; the office can send an invitation again.
 */
export const textPolicies = {
  urgent: { tries: 12, unansweredTries: 2, lifetimeMs: DAY_MS },
  invitation: { tries: 4, unansweredTries: 1, lifetimeMs: 7 * DAY_MS },
} satisfies Record<TextKind, object>;

export const LONGEST_PAUSE_MS = 30 * MINUTE_MS;
/** How long a try keeps other processes off its message. Far longer than the gateway is waited for. */
const CLAIM_MS = 2 * MINUTE_MS;
/** Invitations that the daily cap held back must not wake anyone at midnight. */
const RESUME_AT = '07:00';

// A literal, or the partial index would not be used.
const isWaiting = sql<boolean>`status = 'waiting'`;
const isNotHeld = sql<boolean>`cause is distinct from 'daily_cap'`;

const update = ({ db }: Transaction, { id }: Message, changes: Partial<Message>) =>
  db.updateTable('textMessages').set(changes).where('id', '=', id).execute();

const settled = ({ now }: Transaction, status: TextStatus, cause: TextCause | null = null) => ({
  status,
  cause,
  sealedText: null,
  settledAt: now,
});

function nextDue({ db, now, school }: RequestContext, kind: TextKind): Promise<Message | undefined> {
  return db
    .selectFrom('textMessages')
    .selectAll()
    .where(isWaiting)
    .where('kind', '=', kind)
    .where('dueAt', '<=', now)
    .$if(schoolTime(now, school.timeZone) < RESUME_AT, (query) => query.where(isNotHeld))
    .orderBy('dueAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
}

async function holdForTomorrow({ db }: Transaction): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('textMessages')
    .set({ cause: 'daily_cap' })
    .where(isWaiting)
    .where('kind', '=', 'invitation')
    .where(isNotHeld)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

interface Claim {
  message: Message;
  text: string;
  day: string;
}

/** Takes the next message for this process. `changed` means that there was nothing to send, but may be next time. */
async function claimNext(
  tx: Transaction,
  services: Services,
  kind: TextKind,
  isStillDue: TextCheck,
): Promise<Claim | 'changed' | undefined> {
  await lockQueue(tx);
  const message = await nextDue(tx, kind);
  if (!message) return undefined;
  const giveUp = (status: TextStatus, cause?: TextCause) =>
    update(tx, message, settled(tx, status, cause)).then(() => 'changed' as const);

  const { unansweredTries, lifetimeMs } = textPolicies[kind];
  // The process that last tried it was killed.
  if (message.unanswered >= unansweredTries) return giveUp('failed', 'no_answer');
  if (later(message.createdAt, lifetimeMs) < tx.now) return giveUp('failed', message.cause ?? 'too_late');
  const text = openText(services.secrets, found(message.sealedText));
  const students = await tx.db
    .selectFrom('textMessageStudents')
    .select('studentId')
    .where('messageId', '=', message.id)
    .execute();
  const studentIds = students.map(({ studentId }) => studentId);
  if (!studentIds.length || !(await isStillDue(tx, { ...message, text, studentIds }, services)))
    return giveUp('cancelled');

  const limit = await chargeText(tx, message);
  if (limit === 'day' && kind === 'urgent') return giveUp('failed', 'daily_cap');
  if (limit) return limit === 'day' && (await holdForTomorrow(tx)) ? 'changed' : undefined;
  // Counted as unanswered until the answer is stored.
  const counts = { attempts: message.attempts + 1, unanswered: message.unanswered + 1 };
  await update(tx, message, { ...counts, dueAt: later(tx.now, CLAIM_MS) });
  return { message: { ...message, ...counts }, text, day: tx.today };
}

async function recordOutcome(
  tx: Transaction,
  { message, day }: Claim,
  failure?: SendFailure,
): Promise<unknown> {
  await lockQueue(tx);
  if (!failure) return update(tx, message, { ...settled(tx, 'sent'), httpStatus: null });

  const { cause, httpStatus } = failure;
  if (cause !== 'no_answer') await refundText(tx, message, day);
  if (message.kind === 'invitation' && (cause === 'unreachable' || cause === 'no_answer'))
    await pauseInvitations(tx);
  const unanswered = message.unanswered - (cause === 'no_answer' ? 0 : 1);
  const { tries, unansweredTries } = textPolicies[message.kind];
  const isLast = cause === 'no_gateway' || message.attempts >= tries || unanswered >= unansweredTries;
  const pauseMs = Math.min(2 ** (message.attempts - 1) * MINUTE_MS, LONGEST_PAUSE_MS);
  const next = isLast ? settled(tx, 'failed', cause) : { cause, dueAt: later(tx.now, pauseMs) };
  return update(tx, message, { ...next, httpStatus, unanswered });
}

/** The job that sends the due texts of one kind, one at a time and outside any transaction. */
export function deliverTexts(kind: TextKind, send: SendText, isStillDue: TextCheck): Job {
  return async function sendTexts(services, stopping) {
    // Most rounds find nothing, and need no write lock to see that.
    if (!(await nextDue(await readContext(services), kind))) return;
    let hasChanged = false;
    while (!stopping?.aborted) {
      const claim = await transact(services, null, (tx) => claimNext(tx, services, kind, isStillDue));
      if (!claim) break;
      hasChanged = true;
      // SQLite answers without leaving the current task, so requests would get no turn.
      await setImmediate();
      if (claim === 'changed') continue;
      const failure = await send({ phone: claim.message.phone, message: claim.text }).then(
        () => undefined,
        (error: unknown) => {
          if (!(error instanceof SendFailure)) throw error;
          logFailure(services.log, 'SMS gateway', error);
          return error;
        },
      );
      await transact(services, null, (tx) => recordOutcome(tx, claim, failure));
    }
    if (hasChanged) await transact(services, null, (tx) => announce(tx, 'texts'));
  };
}
