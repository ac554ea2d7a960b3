import { gateEndpoints, type InputOf, isPermitted } from '@pesantren/contract';
import type { Caller } from '../../access/caller';
import type { HandlersFor } from '../../access/handlers';
import { requireStudent } from '../../access/students';
import { readPage } from '../../platform/db/paging';
import { contains } from '../../platform/db/search';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Work } from '../../platform/work';
import { permitOutOn } from '../permits/queries';
import { refuseFutureInstant } from '../records/guards';
import { matchesStudent } from '../students/queries';
import { logbook } from './logbook';

const gateLog = logbook('securityLogs', 'recordedBy', 'gate');

async function checkedPassing(work: Work, caller: Caller, input: InputOf<'addGateEntry'>) {
  const { studentId = null, visitorName = null, direction, at, note = '' } = input;
  refuseFutureInstant(work, 'at', at);
  if (studentId) await requireStudent({ ...work, caller }, studentId, 'logGate');
  return { studentId, visitorName, direction, at, note };
}

/** A return that is only logged would leave the permit open, and the family would be told that the child is overdue. */
async function refuseBypassedCheckIn(
  work: Work,
  caller: Caller,
  { studentId, direction }: InputOf<'addGateEntry'>,
) {
  if (!studentId || direction !== 'in' || !isPermitted('passGate', caller.roles, work.flags)) return;
  if (await permitOutOn(work.db, studentId)) throw new Refusal('out_on_permit');
}

async function refusePermitEntry({ db }: Work, id: string): Promise<void> {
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
    write(async (work) => {
      const passing = await checkedPassing(work, caller, input);
      await refuseBypassedCheckIn(work, caller, input);
      return gateLog.add(work, { id: newId(), ...passing, permitId: null, recordedBy: caller.id });
    }),

  correctGateEntry: ({ caller, input: { id, ...input }, write }) =>
    write(async (work) => {
      await refusePermitEntry(work, id);
      await gateLog.correct(work, caller, { id }, await checkedPassing(work, caller, input));
    }),

  removeGateEntry: ({ caller, input, write }) =>
    write(async (work) => {
      await refusePermitEntry(work, input.id);
      await gateLog.remove(work, caller, input);
    }),
};
