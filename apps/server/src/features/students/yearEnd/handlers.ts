import type { yearEndEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { wholeList } from '../../../platform/db/paging';
import { found } from '../../../platform/errors';
import { readPlan } from './plan';
import { decisionsFor, previewOf, studentsOf, withNames } from './preview';
import { applyYearEnd, planClasses, planStudent, undoYearEnd } from './steps';

export const yearEndHandlers: HandlersFor<typeof yearEndEndpoints> = {
  getYearEnd: async (call) => previewOf(call, await readPlan(call)),

  async listYearEndStudents(call) {
    const { db, input } = call;
    const plan = await readPlan(call);
    const { groupId } = found(plan.classes.get(input.groupId));
    const decisions = await decisionsFor(db, plan, await studentsOf(db, plan, [groupId]));
    const inClass = decisions.filter((decision) => decision.groupId === groupId);
    return wholeList(await withNames(db, inClass));
  },

  planClasses: ({ input, write }) => write((tx) => planClasses(tx, input)),

  planStudent: ({ input, write }) => write((tx) => planStudent(tx, input)),

  applyYearEnd: ({ input, write }) => write((tx) => applyYearEnd(tx, input)),

  undoYearEnd: ({ input, write }) => write((tx) => undoYearEnd(tx, input.year)),
};
