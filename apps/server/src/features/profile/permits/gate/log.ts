import type { InputOf } from '@pesantren/contract';
import type { Caller } from '../../../../access/caller';
import type { Handlers } from '../../../../access/handlers';
import { requireStudent } from '../../../../access/students';
import { audit } from '../../../../platform/audit';
import { lock } from '../../../../platform/db/lock';
import { readPage } from '../../../../platform/db/paging';
import { contains } from '../../../../platform/db/search';
import { found } from '../../../../platform/errors';
import { newId } from '../../../../platform/ids';
import type { Transaction } from '../../../../platform/transaction';
import { matchesStudent } from '../../../students/queries';
import { lockStudents } from '../../../students/records/changes';
import { refuseFutureInstant } from '../../../students/records/guards';
import {
  atLatestNow,
  auditOf,
  correctEntry,
  newEntry,
  refuseCrossing,
  requireMayChange,
  undoEntry,
} from './entries';
import { settlePassings } from './settle';

export const listGateEntries: Handlers['listGateEntries'] = ({ db, input }) => {
  const { search } = input;
  let query = db
    .selectFrom('securityLogs')
    .leftJoin('students', 'students.id', 'securityLogs.studentId')
    .selectAll('securityLogs')
    .select('students.name as studentName');
  if (search) query = query.where((eb) => eb.or([matchesStudent(search), contains('visitorName', search)]));
  return readPage(query, ['at', 'securityLogs.id'], input);
};

async function checkedFields(tx: Transaction, caller: Caller, input: InputOf<'addGateEntry'>) {
  const { studentId = null, visitorName = null, direction, at, note = '' } = input;
  refuseFutureInstant(tx, 'at', at);
  if (studentId) await requireStudent({ ...tx, caller }, studentId, 'logGate');
  return { studentId, visitorName, direction, at: studentId ? atLatestNow(tx, at) : at, note };
}

/** Locks an entry, its student and the one that it is to name, and reads it as it then stands. */
async function lockEntry(tx: Transaction, id: string, newStudentId: string | null = null) {
  const query = tx.db.selectFrom('securityLogs').selectAll().where('id', '=', id);
  await lock(tx, `gate entry ${id}`);
  const studentIds = [(await query.executeTakeFirst())?.studentId, newStudentId].flatMap((one) => one ?? []);
  await lockStudents(tx, studentIds);
  return { stored: await query.executeTakeFirst(), studentIds };
}

export async function addGateEntry(tx: Transaction, caller: Caller, input: InputOf<'addGateEntry'>) {
  const { id = newId() } = input;
  const entry = newEntry(tx, { id, ...(await checkedFields(tx, caller, input)) });
  const { stored, studentIds } = await lockEntry(tx, id, entry.studentId);
  const undone = await tx.db.selectFrom('undonePassings').select('id').where('id', '=', id).execute();
  if (stored || undone.length) return { id };
  await tx.db.insertInto('securityLogs').values(entry).execute();
  await audit(tx, auditOf('added', entry));
  await settlePassings(tx, studentIds);
  return { id };
}

export async function correctGateEntry(tx: Transaction, caller: Caller, input: InputOf<'correctGateEntry'>) {
  const fields = await checkedFields(tx, caller, input);
  const { stored, studentIds } = await lockEntry(tx, input.id, fields.studentId);
  const before = found(stored);
  requireMayChange(caller, before);
  const isAnother = fields.studentId !== before.studentId || fields.direction !== before.direction;
  await correctEntry(tx, before, {
    ...fields,
    revisedAt: tx.now,
    ...(isAnother && { permitId: null, namedPermitId: null, toldAs: null, standsAlone: 0 }),
  });
  await refuseCrossing(tx, before);
  await settlePassings(tx, studentIds, isAnother && before.studentId ? [before] : []);
}

export async function removeGateEntry(tx: Transaction, caller: Caller, id: string) {
  const { stored, studentIds } = await lockEntry(tx, id);
  const entry = found(stored);
  requireMayChange(caller, entry);
  await undoEntry(tx, entry);
  await settlePassings(tx, studentIds, entry.studentId ? [entry] : []);
}
