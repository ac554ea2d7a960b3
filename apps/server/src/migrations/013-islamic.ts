import { giveawayFinder } from '../features/islamic/anonymity';
import type { Ddl } from '../platform/db/ddl';
import type { Db } from '../platform/db/tables';
import { newId } from '../platform/ids';

/**
 * 0.1.0 offered the asker's own words for publishing, checked nothing and did not tell her. What went out
 * unchanged or gives her away becomes private again, and she is told either way.
 */
async function reviewPublishedQuestions(db: Db): Promise<void> {
  const published = await db
    .selectFrom('questions')
    .select(['id', 'userId', 'text', 'publicText', 'answer'])
    .where('publicText', 'is not', null)
    .$narrowType<{ publicText: string; answer: string }>()
    .execute();
  for (const { id, userId, text, publicText, answer } of published) {
    const giveawayIn = await giveawayFinder(db, { userId, text });
    const isUnsafe = publicText === text || [publicText, answer].some(giveawayIn);
    if (isUnsafe) await db.updateTable('questions').set({ publicText: null }).where('id', '=', id).execute();
    await db
      .insertInto('notices')
      .values({
        id: newId(),
        userId,
        kind: isUnsafe ? 'question_withdrawn' : 'question_published',
        path: 'islamic/questions/mine',
        subject: '',
        createdAt: new Date().toISOString(),
      })
      .execute();
  }
}

export async function upgradeIslamic({ db, table }: Ddl): Promise<void> {
  await table('schoolTown', { id: 'integer primary key check (id = 1)', name: 'text', province: 'text' });
  await reviewPublishedQuestions(db);
}
