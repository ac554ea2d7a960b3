import { gateEndpoints, type InputOf, isPermitted } from '@pesantren/contract';
import type { Caller } from '../../../access/caller';
import type { HandlersFor } from '../../../access/handlers';
import { requireStudent } from '../../../access/students';
import { readPage } from '../../../platform/db/paging';
import { contains } from '../../../platform/db/search';
import { Refusal } from '../../../platform/errors';
import { newId } from '../../../platform/ids';
import type { Transaction } from '../../../platform/transaction';
import { logbook } from '../../logbooks/logbook';
import { matchesStudent } from '../../students/queries';
import { lockStudents } from '../../students/records/changes';
import { refuseFutureInstant } from '../../students/records/guards';
import { refreshSpells } from '../attendance/spells/refresh';
import { permitOutOn } from './queries';

const gateLog = logbook('securityLogs', 'recordedBy', 'gate');

async function checkedPassing(tx: Transaction, caller: Caller, input: InputOf<'addGateEntry'>) {
  const { studentId = null, visitorName = null, direction, at, note = '' } = input;
  refuseFutureInstant(tx, 'at', at);
  if (studentId) await requireStudent({ ...tx, caller }, studentId, 'logGate');
  return { studentId, visitorName, direction, at, note };
}

/** A return that is only logged would leave the permit open, and the family would be told that the child is overdue. */
async function refuseBypassedCheckIn(
  tx: Transaction,
  caller: Caller,
  { studentId, direction }: InputOf<'addGateEntry'>,
) {
  if (!studentId || direction !== 'in' || !isPermitted('passGate', caller.roles, tx.flags)) return;
  if (await permitOutOn(tx.db, studentId)) throw new Refusal('out_on_permit');
}

/** Returns whose entry it is. */
async function refusePermitEntry({ db }: Transaction, id: string): Promise<string | null> {
  const entry = await db
    .selectFrom('securityLogs')
    .select(['permitId', 'studentId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (entry?.permitId) throw new Refusal('written_by_permit');
  return entry?.studentId ?? null;
}

async function forStudents<T>(
  tx: Transaction,
  studentIds: (string | null)[],
  change: () => Promise<T>,
): Promise<T> {
  const ids = studentIds.filter((id) => id !== null);
  await lockStudents(tx, ids);
  const result = await change();
  await refreshSpells(tx, ids);
  return result;
}

export const gateHandlers: HandlersFor<typeof gateEndpoints> = {
  listGateEntries({ db, input }) {
    const { search } = input;
    let query = db
      .selectFrom('securityLogs')
      .leftJoin('students', 'students.id', 'securityLogs.studentId')
      .selectAll('securityLogs')
      .select('students.name as studentName');
    if (search) query = query.where((eb) => eb.or([matchesStudent(search), contains('visitorName', search)]));
    return readPage(query, ['at', 'securityLogs.id'], input);
  },

  addGateEntry: ({ caller, input, write }) =>
    write(async (tx) => {
      const passing = await checkedPassing(tx, caller, input);
      await refuseBypassedCheckIn(tx, caller, input);
      const entry = { id: newId(), ...passing, permitId: null, recordedBy: caller.id };
      return forStudents(tx, [passing.studentId], () => gateLog.add(tx, entry));
    }),

  correctGateEntry: ({ caller, input: { id, ...input }, write }) =>
    write(async (tx) => {
      const studentId = await refusePermitEntry(tx, id);
      const passing = await checkedPassing(tx, caller, input);
      await forStudents(tx, [studentId, passing.studentId], () =>
        gateLog.correct(tx, caller, { id }, passing),
      );
    }),

  removeGateEntry: ({ caller, input, write }) =>
    write(async (tx) => {
      await forStudents(tx, [await refusePermitEntry(tx, input.id)], () => gateLog.remove(tx, caller, input));
    }),
};
