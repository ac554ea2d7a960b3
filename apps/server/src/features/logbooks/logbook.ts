import type { Caller } from '../../access/caller';
import { audit } from '../../platform/audit';
import type { Row, Tables } from '../../platform/db/tables';
import type { Transaction } from '../../platform/transaction';
import { type RecordKey, requireOwnRecord } from '../students/records/guards';

type Book = 'journals' | 'mentoringNotes' | 'libraryLoans';

/** Audited writes to a book that staff keep for themselves, which no profile shows. */
export function logbook<T extends Book>(table: T, authorColumn: keyof Row<T> & string, auditSubject: string) {
  const book: Book = table;
  const log = (tx: Transaction, verb: string, { id, studentId }: { id: string; studentId?: string | null }) =>
    audit(tx, { action: `${auditSubject}.${verb}`, recordId: id, studentId: studentId ?? undefined });

  return {
    log,

    async add(tx: Transaction, entry: Tables[T]): Promise<{ id: string }> {
      await tx.db.insertInto(book).values(entry).execute();
      await log(tx, 'added', entry);
      return entry;
    },

    async correct(
      tx: Transaction,
      caller: Caller,
      key: RecordKey,
      fields: Partial<Tables[T]>,
    ): Promise<void> {
      await requireOwnRecord(tx, caller, book, authorColumn, key);
      await tx.db.updateTable(book).set(fields).where('id', '=', key.id).execute();
      await log(tx, 'corrected', key);
    },

    async remove(tx: Transaction, caller: Caller, key: RecordKey): Promise<void> {
      await requireOwnRecord(tx, caller, book, authorColumn, key);
      await tx.db.deleteFrom(book).where('id', '=', key.id).execute();
      await log(tx, 'removed', key);
    },
  };
}
