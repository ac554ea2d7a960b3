import type { TextKind, UrgentTopic } from '@pesantren/contract';
import { sql } from 'kysely';
import { announce } from '../../access/announce';
import { inBatches, insertMany } from '../../platform/db/batches';
import { lock } from '../../platform/db/lock';
import type { Db, Row } from '../../platform/db/tables';
import { newId } from '../../platform/ids';
import { seal, unseal } from '../../platform/sealing';
import type { Secrets } from '../../platform/secrets';
import type { Services } from '../../platform/services';
import type { Transaction } from '../../platform/transaction';

const KEY_PURPOSE = 'text messages';

export interface TextDraft {
  kind: TextKind;
  /** A draft is dropped if a message with its key is waiting or sent. It is stored in clear. */
  key: string;
  /** Normalised. */
  phone: string;
  text: string;
  studentIds: readonly string[];
  userId?: string;
  topic?: UrgentTopic;
}

/** Asked just before each try. A message that is no longer true or wanted is cancelled. */
export type TextCheck = (
  tx: Transaction,
  message: Pick<Row<'textMessages'>, 'key' | 'phone' | 'userId' | 'createdAt'> & {
    text: string;
    studentIds: string[];
  },
  services: Services,
) => Promise<boolean>;

/** Holds off every other change to the queue until the commit. */
export const lockQueue = (tx: Transaction): Promise<void> => lock(tx, 'text messages');

export const openText = (secrets: Secrets, sealed: Buffer): string =>
  unseal(secrets.key(KEY_PURPOSE), sealed);

/** Stores the texts, to be sent once the transaction has committed. Returns how many were new. */
export async function queueTexts(
  tx: Transaction,
  secrets: Secrets,
  drafts: readonly TextDraft[],
): Promise<number> {
  await lockQueue(tx);
  const byKey = new Map(drafts.map((draft) => [draft.key, { ...draft, id: newId() }]));
  const taken = await inBatches([...byKey.keys()], (keys) =>
    tx.db
      .selectFrom('textMessages')
      .select('key')
      .where('key', 'in', keys)
      // Literals, or the partial index would not be used.
      .where(sql<boolean>`status in ('waiting', 'sent')`)
      .execute(),
  );
  for (const { key } of taken) byKey.delete(key);
  const fresh = [...byKey.values()];
  if (!fresh.length) return 0;

  const sealingKey = secrets.key(KEY_PURPOSE);
  await insertMany(
    tx.db,
    'textMessages',
    fresh.map(({ id, kind, key, phone, text, userId = null, topic = null }) => ({
      id,
      kind,
      topic,
      key,
      phone,
      userId,
      sealedText: seal(sealingKey, text),
      status: 'waiting' as const,
      attempts: 0,
      unanswered: 0,
      createdAt: tx.now,
      dueAt: tx.now,
    })),
  );
  await insertMany(
    tx.db,
    'textMessageStudents',
    fresh.flatMap(({ id, studentIds }) =>
      [...new Set(studentIds)].map((studentId) => ({ messageId: id, studentId })),
    ),
  );
  await announce(tx, 'texts');
  return fresh.length;
}

/** What became of the texts of one kind about these students: a row for each student of each, oldest first. */
export const textsAbout = (db: Db, kind: TextKind, studentIds: readonly string[]) =>
  inBatches(studentIds, (ids) =>
    db
      .selectFrom('textMessageStudents')
      .innerJoin('textMessages', 'id', 'messageId')
      .select(['id', 'studentId', 'phone', 'status', 'cause', 'createdAt', 'settledAt'])
      .where('studentId', 'in', ids)
      .where('kind', '=', kind)
      .orderBy('id')
      .execute(),
  );
