import { type InputOf, writingEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { audit } from '../../platform/audit';
import { readPage } from '../../platform/db/paging';
import { contains } from '../../platform/db/search';
import type { Db, NewRow } from '../../platform/db/tables';
import { found, invalidField } from '../../platform/errors';
import { readStoredFile, storeFile } from '../../platform/files';
import { newId } from '../../platform/ids';
import { cleanPdf } from '../../platform/pdfs';
import type { Transaction } from '../../platform/transaction';

export async function addWriting(tx: Transaction, fields: Omit<NewRow<'writings'>, 'id' | 'publishedAt'>) {
  const id = newId();
  await tx.db
    .insertInto('writings')
    .values({ ...fields, id, publishedAt: tx.now })
    .execute();
  await audit(tx, { action: 'writing.added', recordId: id });
  return { id };
}

export const addPdfWriting = async (tx: Transaction, fields: InputOf<'uploadWriting'>, pdf: Buffer) =>
  addWriting(tx, {
    ...fields,
    fileId: await storeFile(tx, pdf, 'application/pdf'),
    pdfBytes: pdf.length,
  });

const readWriting = async (db: Db, id: string) =>
  found(await db.selectFrom('writings').selectAll().where('id', '=', id).executeTakeFirst());

export const writingHandlers: HandlersFor<typeof writingEndpoints> = {
  listWritings({ db, input: { kind, search, ...request } }) {
    let query = db
      .selectFrom('writings')
      .select(['id', 'kind', 'title', 'source', 'publishedAt', 'pdfBytes'])
      .where('kind', '=', kind);
    if (search) query = query.where((eb) => eb.or([contains('title', search), contains('source', search)]));
    return readPage(query, ['publishedAt', 'id'], request);
  },

  getWriting: ({ db, input }) => readWriting(db, input.id),

  async getWritingFile({ db, input }) {
    const { fileId, title } = await readWriting(db, input.id);
    return readStoredFile(db, found(fileId), `${title}.pdf`);
  },

  publishWriting: ({ input, write }) => write((tx) => addWriting(tx, input)),

  async uploadWriting({ input, file, write }) {
    const pdf = await cleanPdf(file);
    return write((tx) => addPdfWriting(tx, input, pdf));
  },

  correctWriting: ({ input: { id, ...changes }, write }) =>
    write(async (tx) => {
      if ((await readWriting(tx.db, id)).fileId && changes.body) throw invalidField('body', 'unknown_field');
      await tx.db.updateTable('writings').set(changes).where('id', '=', id).execute();
      await audit(tx, { action: 'writing.corrected', recordId: id });
    }),

  removeWriting: ({ input: { id }, write }) =>
    write(async (tx) => {
      const { fileId } = found(
        await tx.db.deleteFrom('writings').where('id', '=', id).returning('fileId').executeTakeFirst(),
      );
      if (fileId) await tx.db.deleteFrom('files').where('id', '=', fileId).execute();
      await audit(tx, { action: 'writing.removed', recordId: id });
    }),

  listDevotions: ({ db, input }) =>
    readPage(db.selectFrom('devotions').selectAll().where('kind', '=', input.kind), ['id'], input, 'asc'),

  addDevotion: ({ input, write }) =>
    write(async (tx) => {
      const id = newId();
      await tx.db
        .insertInto('devotions')
        .values({ ...input, id })
        .execute();
      await audit(tx, { action: 'devotion.added', recordId: id });
      return { id };
    }),

  correctDevotion: ({ input: { id, ...changes }, write }) =>
    write(async (tx) => {
      found(
        await tx.db
          .updateTable('devotions')
          .set(changes)
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirst(),
      );
      await audit(tx, { action: 'devotion.corrected', recordId: id });
    }),

  removeDevotion: ({ input: { id }, write }) =>
    write(async (tx) => {
      found(await tx.db.deleteFrom('devotions').where('id', '=', id).returning('id').executeTakeFirst());
      await audit(tx, { action: 'devotion.removed', recordId: id });
    }),
};
