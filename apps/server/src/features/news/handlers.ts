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
import type { Work } from '../../platform/work';
import { sendNotice } from '../notices/send';

const toAnnouncement = (row: Row<'announcements'>): Announcement => ({ ...row, push: row.push === 1 });

const pathOf = (id: string) => `news/${id}`;

// The literal lets both engines use the partial index on these notices.
const isNoticeOf = (id: string) => sql<boolean>`kind = 'announcement' and path = ${pathOf(id)}`;

async function newsReaders({ db, flags }: Work): Promise<string[]> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'roles', 'studentId', hasChildren.as('isGuardian')])
    .where('phone', 'is not', null)
    .execute();
  return users
    .filter((user) => isFeatureOn(flags, 'news', allRolesOf(user, user.isGuardian)))
    .map(({ id }) => id);
}

const audienceOf = async (work: Work): Promise<Audience> =>
  work.flags.news?.roles.length ? newsReaders(work) : 'everyone';

export async function publishAnnouncement(
  work: Work,
  { push, eventDate = null, ...wording }: InputOf<'publishAnnouncement'>,
) {
  const id = newId();
  await work.db
    .insertInto('announcements')
    .values({ id, ...wording, eventDate, push: push ? 1 : 0, publishedAt: work.now })
    .execute();
  await audit(work, { action: 'news.published', recordId: id });

  work.emit(await audienceOf(work), 'announcement:new', { id });
  if (push) {
    const others = (await newsReaders(work)).filter((reader) => reader !== work.actorId);
    await sendNotice(work, others, { kind: 'announcement', path: pathOf(id), subject: wording.title });
  }
  return { id };
}

async function recordRevision(work: Work, id: string, action: string): Promise<void> {
  await audit(work, { action, recordId: id });
  work.emit(await audienceOf(work), 'announcement:changed', { id });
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

  publishAnnouncement: ({ input, write }) => write((work) => publishAnnouncement(work, input)),

  editAnnouncement: ({ input: { id, eventDate = null, ...wording }, write }) =>
    write(async (work) => {
      const edit = { ...wording, eventDate, editedAt: work.now };
      found(
        await work.db
          .updateTable('announcements')
          .set(edit)
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirst(),
      );
      await work.db
        .updateTable('notices')
        .set({ subject: edit.title })
        .where(isNoticeOf(id))
        .where('subject', '<>', edit.title)
        .execute();
      await recordRevision(work, id, 'news.corrected');
    }),

  withdrawAnnouncement: ({ input: { id }, write }) =>
    write(async (work) => {
      found(
        await work.db.deleteFrom('announcements').where('id', '=', id).returning('id').executeTakeFirst(),
      );
      await work.db.deleteFrom('notices').where(isNoticeOf(id)).execute();
      await recordRevision(work, id, 'news.withdrawn');
    }),
};
