import { type Application, feeDueOn, selectionEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { audit } from '../../platform/audit';
import { readPage } from '../../platform/db/paging';
import { contains } from '../../platform/db/search';
import { found, Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { addGuardian } from '../links/guardians';
import { sendNotice } from '../notices/send';
import { addStudent } from '../admin/roster';
import { moveApplication } from './moves';
import { lockApplication, selectApplications, updateApplication, withDetails } from './queries';

const tellFamily = (work: Work, { id, userId }: Application) =>
  sendNotice(work, [userId], { kind: 'application_decided', path: `applications/${id}` });

export const selectionHandlers: HandlersFor<typeof selectionEndpoints> = {
  async listApplicants({ db, input: { periodId, status, search, ...request } }) {
    let query = selectApplications(db)
      .where((eb) => eb.and({ periodId, status }))
      .where('status', '<>', 'draft');
    if (search) query = query.where(contains('applicantName', search));
    return withDetails(db, await readPage(query, ['applicantName', 'applications.id'], request, 'asc'));
  },

  decideApplication: ({ input: { id, status, note = '' }, write }) =>
    write(async (work) => {
      const application = found(await lockApplication(work, id));
      if (status === 'in_selection' && feeDueOn(application)?.kind === 'registration')
        throw new Refusal('fee_unpaid');
      await moveApplication(work, application, status, { note });
      await tellFamily(work, application);
    }),

  enrolApplicant: ({ input: { id, ...placement }, write }) =>
    write(async (work) => {
      const application = found(await lockApplication(work, id));
      const { status, userId, applicantName, relation } = application;
      if (application.studentId) throw new Refusal('already_enrolled');
      if (status !== 're_registered') throw new Refusal('wrong_status', { status });

      const student = await addStudent(work, { ...placement, name: applicantName });
      const studentId = student.id;
      await addGuardian(work, student, userId, relation);
      await updateApplication(work, id, { studentId });
      await audit(work, { action: 'application.enrolled', userId, studentId, recordId: id });
      await tellFamily(work, application);
      return { studentId };
    }),
};
