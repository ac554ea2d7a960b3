import { permitEndpoints, type PermitMove } from '@pesantren/contract';
import type { Call, HandlersFor } from '../../../access/handlers';
import { checkPermitAllowance } from './allowance';
import { listDeskPermits } from './desk';
import { passNow } from './gate/passings';
import { movePermit } from './moves';
import { permitsOf } from './queries';
import { correctPermit, requestPermit } from './requests';

const moving =
  (move: PermitMove) =>
  ({ student, input, write }: Call<'approvePermit'> & { input: { note?: string } }) =>
    write((tx) => movePermit(tx, student, input.id, move, input.note));

export const permitHandlers: HandlersFor<typeof permitEndpoints> = {
  listPermits: ({ db, input }) => permitsOf(db, input.studentId, input),
  requestPermit: ({ student, input, write }) =>
    write(async (tx) => {
      await checkPermitAllowance(tx, student);
      return requestPermit(tx, student, input);
    }),
  correctPermit: ({ input, write }) => write((tx) => correctPermit(tx, input)),
  cancelPermit: moving('cancel'),
  approvePermit: moving('approve'),
  rejectPermit: moving('reject'),
  checkOut: ({ student, input, write }) => write((tx) => passNow(tx, student, input.id, 'out')),
  checkIn: ({ student, input, write }) => write((tx) => passNow(tx, student, input.id, 'in')),

  listDeskPermits,
};
