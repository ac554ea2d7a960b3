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
import { refuseFutureInstant } from '../../students/records/guards';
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

async function refusePermitEntry({ db }: Transaction, id: string): Promise<void> {
  const entry = await db
    .selectFrom('securityLogs')
    .select('permitId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (entry?.permitId) throw new Refusal('written_by_permit');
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
      return gateLog.add(tx, { id: newId(), ...passing, permitId: null, recordedBy: caller.id });
    }),

  correctGateEntry: ({ caller, input: { id, ...input }, write }) =>
    write(async (tx) => {
      await refusePermitEntry(tx, id);
      await gateLog.correct(tx, caller, { id }, await checkedPassing(tx, caller, input));
    }),

  removeGateEntry: ({ caller, input, write }) =>
    write(async (tx) => {
      await refusePermitEntry(tx, input.id);
      await gateLog.remove(tx, caller, input);
    }),
};
