import { type Announcement, type InputOf, isFeatureOn, newsEndpoints } from '@pesantren/contract';
import { sql } from 'kysely';
import { allRolesOf, hasChildren } from '../../access/caller';
import type { HandlersFor } from '../../access/handlers';
import { audit } from '../../platform/audit';
import { mapPage, readPage } from '../../platform/db/paging';
import type { Row } from '../../platform/db/tables';
import { found } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Audience } from '../../platform/realtime';
import type { Transaction } from '../../platform/transaction';
import { sendNotice } from '../notices/send';

const toAnnouncement = (row: Row<'announcements'>): Announcement => ({ ...row, push: row.push === 1 });

const pathOf = (id: string) => `news/${id}`;

// The literal lets both engines use the partial index on these notices.
const isNoticeOf = (id: string) => sql<boolean>`kind = 'announcement' and path = ${pathOf(id)}`;

async function newsReaders({ db, flags }: Transaction): Promise<string[]> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'roles', 'studentId', hasChildren.as('isGuardian')])
    .where('phone', 'is not', null)
    .execute();
  return users
    .filter((user) => isFeatureOn(flags, 'news', allRolesOf(user, user.isGuardian)))
    .map(({ id }) => id);
}

const audienceOf = async (tx: Transaction): Promise<Audience> =>
  tx.flags.news?.roles.length ? newsReaders(tx) : 'everyone';

export async function publishAnnouncement(
  tx: Transaction,
  { push, eventDate = null, ...wording }: InputOf<'publishAnnouncement'>,
) {
  const id = newId();
  await tx.db
    .insertInto('announcements')
    .values({ id, ...wording, eventDate, push: push ? 1 : 0, publishedAt: tx.now })
    .execute();
  await audit(tx, { action: 'news.published', recordId: id });

  tx.emit(await audienceOf(tx), 'announcement:new', { id });
  if (push) {
    const others = (await newsReaders(tx)).filter((reader) => reader !== tx.actorId);
    await sendNotice(tx, others, { kind: 'announcement', path: pathOf(id), subject: wording.title });
  }
  return { id };
}

export const newsHandlers: HandlersFor<typeof newsEndpoints> = {
  async listNews({ db, input }) {
    let query = db.selectFrom('announcements').selectAll();
    if (input.type) query = query.where('type', '=', input.type);
    return mapPage(await readPage(query, ['publishedAt', 'id'], input), toAnnouncement);
  },

  getAnnouncement: async ({ db, input }) =>
    toAnnouncement(
      found(await db.selectFrom('announcements').selectAll().where('id', '=', input.id).executeTakeFirst()),
    ),

  publishAnnouncement: ({ input, write }) => write((tx) => publishAnnouncement(tx, input)),

  editAnnouncement: ({ input: { id, eventDate = null, ...wording }, write }) =>
    write(async (tx) => {
      const edit = { ...wording, eventDate, editedAt: tx.now };
      found(
        await tx.db
          .updateTable('announcements')
          .set(edit)
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirst(),
      );
      await tx.db
        .updateTable('notices')
        .set({ subject: edit.title })
        .where(isNoticeOf(id))
        .where('subject', '<>', edit.title)
        .execute();
      await audit(tx, { action: 'news.corrected', recordId: id });
    }),

  withdrawAnnouncement: ({ input: { id }, write }) =>
    write(async (tx) => {
      found(await tx.db.deleteFrom('announcements').where('id', '=', id).returning('id').executeTakeFirst());
      await tx.db.deleteFrom('notices').where(isNoticeOf(id)).execute();
      await audit(tx, { action: 'news.withdrawn', recordId: id });
    }),
};
