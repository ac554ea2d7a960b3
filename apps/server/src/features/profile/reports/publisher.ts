import type { CardOutcome } from '@pesantren/contract';
import { sql } from 'kysely';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { studentColumns } from '../../../access/students';
import type { Db } from '../../../platform/db/tables';
import { logFailure } from '../../../platform/logging';
import { readContext, type Services } from '../../../platform/services';
import { transact } from '../../../platform/transaction';
import { lockStudents } from '../../students/records/changes';
import { isEmptyCard } from './cardContent';
import { type CardReview, publishCard, reviewCard } from './cards';
import { cardThread } from './cardThread';

// Readers wait while SQLite commits: few enough for a short transaction, enough for few syncs to disk.
const CARDS_PER_COMMIT = 10;

/** Picked at random within the oldest run, so that two processes share the work and rarely draw the same card. */
const pickWaitingCards = (db: Db) =>
  db
    .selectFrom('reportRunCards')
    .innerJoin('reportRuns', 'reportRuns.id', 'runId')
    .innerJoin('students', 'students.id', 'studentId')
    .select([...studentColumns, 'runId', 'term', 'startedBy'])
    .where('outcome', '=', 'waiting')
    .orderBy('runId')
    .orderBy(sql`random()`)
    .limit(CARDS_PER_COMMIT)
    .execute();

type WaitingCard = Awaited<ReturnType<typeof pickWaitingCards>>[number];

function reasonToSkip({ current, content, isUnchanged }: CardReview): CardOutcome | undefined {
  if (isUnchanged) return 'unchanged';
  if (current && !current.fingerprint) return 'uploaded';
  return isEmptyCard(content) ? 'empty' : undefined;
}

async function prepareCard(services: Services, { runId, term, startedBy, ...student }: WaitingCard) {
  const review = await reviewCard(await readContext(services), student, term);
  const skipped = reasonToSkip(review);
  const pdf = skipped
    ? await yieldToEventLoop()
    : await cardThread
        .draw(review.order)
        .catch((error: unknown) => logFailure(services.log, 'drawCard', error));
  return { runId, startedBy, review, pdf, outcome: skipped ?? (pdf ? 'published' : 'failed') };
}

/** A card and its outcome commit together, so that neither a crash nor a second process publishes it twice. */
async function settleCards(services: Services, waiting: readonly WaitingCard[]): Promise<void> {
  const cards: Awaited<ReturnType<typeof prepareCard>>[] = [];
  for (const card of waiting) cards.push(await prepareCard(services, card));

  await transact(services, null, async (tx) => {
    await lockStudents(
      tx,
      waiting.map(({ id }) => id),
    );
    for (const { runId, startedBy, review, pdf, outcome } of cards) {
      const card = { runId, studentId: review.student.id, outcome: 'waiting' } as const;
      const isWaiting = await tx.db
        .selectFrom('reportRunCards')
        .select('runId')
        .where((eb) => eb.and(card))
        .executeTakeFirst();
      // It may have been withdrawn while it was drawn.
      if (!isWaiting) continue;
      if (pdf && !(await publishCard({ ...tx, actorId: startedBy }, review, pdf))) continue;
      await tx.db
        .updateTable('reportRunCards')
        .set({ outcome })
        .where((eb) => eb.and(card))
        .execute();
    }
  });
}

const passes = new WeakMap<Services, Promise<void>>();
const stopped = new WeakSet<Services>();

async function settleWaitingCards(services: Services): Promise<void> {
  while (!stopped.has(services)) {
    const waiting = await pickWaitingCards(services.db);
    if (!waiting.length) return;
    await settleCards(services, waiting);
  }
}

/** Works through every waiting card, one pass at a time in this process. Never rejects: the next call tries again. */
export function publishWaitingCards(services: Services): Promise<void> {
  const pass = Promise.resolve(passes.get(services))
    .then(() => settleWaitingCards(services))
    .catch((error: unknown) => logFailure(services.log, 'publishWaitingCards', error));
  passes.set(services, pass);
  return pass;
}

/** Picks up after a restart. It does not wait, since a long run would hold up the other jobs. */
export async function resumePublishing(services: Services): Promise<void> {
  void publishWaitingCards(services);
}

/** Finishes the cards in hand. The rest stay waiting in the database. */
export async function stopPublishing(services: Services): Promise<void> {
  stopped.add(services);
  await passes.get(services);
}
