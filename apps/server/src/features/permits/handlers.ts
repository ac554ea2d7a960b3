import { type PermitMove, permitEndpoints } from '@pesantren/contract';
import type { Call, HandlersFor } from '../../access/handlers';
import { movePermit } from './moves';
import { permitsOf } from './queries';
import { correctPermit, requestPermit } from './requests';

const moving =
  (move: PermitMove) =>
  ({ student, input, write }: Call<'approvePermit'> & { input: { note?: string } }) =>
    write((work) => movePermit(work, student, input.id, move, input.note));

export const permitHandlers: HandlersFor<typeof permitEndpoints> = {
  listPermits: ({ db, input }) => permitsOf(db, input.studentId, input),
  requestPermit: ({ student, input, write }) => write((work) => requestPermit(work, student, input)),
  correctPermit: ({ input, write }) => write((work) => correctPermit(work, input)),
  cancelPermit: moving('cancel'),
  approvePermit: moving('approve'),
  rejectPermit: moving('reject'),
  checkOut: moving('checkOut'),
  checkIn: moving('checkIn'),
};
