import type { Caller } from '../../access/caller';
import { audit } from '../../platform/audit';
import type { Row, Tables } from '../../platform/db/tables';
import type { Work } from '../../platform/work';
import { type RecordKey, requireOwnRecord } from '../records/guards';

type Book = 'journals' | 'mentoringNotes' | 'securityLogs' | 'libraryLoans';

/** Audited writes to a book that staff keep for themselves, which no profile shows. */
export function logbook<T extends Book>(table: T, authorColumn: keyof Row<T> & string, auditSubject: string) {
  const book: Book = table;
  const log = (work: Work, verb: string, { id, studentId }: { id: string; studentId?: string | null }) =>
    audit(work, { action: `${auditSubject}.${verb}`, recordId: id, studentId: studentId ?? undefined });

  return {
    log,

    async add(work: Work, entry: Tables[T]): Promise<{ id: string }> {
      await work.db.insertInto(book).values(entry).execute();
      await log(work, 'added', entry);
      return entry;
    },

    async correct(work: Work, caller: Caller, key: RecordKey, fields: Partial<Tables[T]>): Promise<void> {
      await requireOwnRecord(work, caller, book, authorColumn, key);
      await work.db.updateTable(book).set(fields).where('id', '=', key.id).execute();
      await log(work, 'corrected', key);
    },

    async remove(work: Work, caller: Caller, key: RecordKey): Promise<void> {
      await requireOwnRecord(work, caller, book, authorColumn, key);
      await work.db.deleteFrom(book).where('id', '=', key.id).execute();
      await log(work, 'removed', key);
    },
  };
}
