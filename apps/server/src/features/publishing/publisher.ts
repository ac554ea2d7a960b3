import type { CardOutcome } from '@pesantren/contract';
import { sql } from 'kysely';
import { setTimeout as pause } from 'node:timers/promises';
import { studentColumns } from '../../access/students';
import type { Db } from '../../platform/db/tables';
import { logFailure } from '../../platform/logging';
import { readScope, type Services } from '../../platform/services';
import { transact } from '../../platform/work';
import { isEmptyCard } from './cardContent';
import { type CardReview, publishCard, reviewCard } from './cards';

const CARDS_PER_PICK = 25;
// Long enough for the requests that arrived during one card to be answered before the next.
const PAUSE_MS = 4;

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
    .limit(CARDS_PER_PICK)
    .execute();

type WaitingCard = Awaited<ReturnType<typeof pickWaitingCards>>[number];

function reasonToSkip({ current, content, isUnchanged }: CardReview): CardOutcome | undefined {
  if (isUnchanged) return 'unchanged';
  if (current && !current.fingerprint) return 'uploaded';
  return isEmptyCard(content) ? 'empty' : undefined;
}

/** A card and its outcome commit together, so that neither a crash nor a second process publishes it twice. */
async function settleCard(services: Services, { runId, term, startedBy, ...student }: WaitingCard) {
  const review = await reviewCard(await readScope(services), student, term);
  const skipped = reasonToSkip(review);
  const pdf = skipped
    ? undefined
    : await review.draw().catch((error: unknown) => logFailure(services.log, 'drawCard', error));

  await transact(services, startedBy, async (work) => {
    if (pdf && !(await publishCard(work, review, pdf))) return;
    await work.db
      .updateTable('reportRunCards')
      .set({ outcome: skipped ?? (pdf ? 'published' : 'failed') })
      .where((eb) => eb.and({ runId, studentId: student.id, outcome: 'waiting' }))
      .execute();
  });
}

const passes = new WeakMap<Services, Promise<void>>();
const stopped = new WeakSet<Services>();

async function settleWaitingCards(services: Services): Promise<void> {
  let picked: WaitingCard[] = [];
  while (!stopped.has(services)) {
    if (!picked.length) picked = await pickWaitingCards(services.db);
    const card = picked.shift();
    if (!card) return;
    await settleCard(services, card);
    await pause(PAUSE_MS);
  }
}

/** Works through every waiting card, one at a time in this process. Never rejects: the next call tries again. */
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

/** Finishes the card in hand. The rest stay waiting in the database. */
export async function stopPublishing(services: Services): Promise<void> {
  stopped.add(services);
  await passes.get(services);
}
