import { type Application, feeDueOn, selectionEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { audit } from '../../platform/audit';
import { readPage } from '../../platform/db/paging';
import { contains } from '../../platform/db/search';
import { found, Refusal } from '../../platform/errors';
import type { Transaction } from '../../platform/transaction';
import { addGuardian } from '../links/guardians';
import { sendNotice } from '../notices/send';
import { addStudent } from '../students/roster';
import { cancelNeedlessCheckouts } from './fees';
import { moveApplication } from './moves';
import { readPeriod } from './periods';
import { lockApplication, selectApplications, updateApplication, withDetails } from './queries';
import { removeApplications } from './removal';

const tellFamily = (tx: Transaction, { id, userId }: Application) =>
  sendNotice(tx, [userId], { kind: 'application_decided', path: `applications/${id}`, recordId: id });

export const selectionHandlers: HandlersFor<typeof selectionEndpoints> = {
  async listApplicants({ db, input: { periodId, status, search, ...request } }) {
    await readPeriod(db, periodId);
    let query = selectApplications(db)
      .where((eb) => eb.and({ periodId, status }))
      .$if(!status, (all) => all.where('status', '<>', 'draft'));
    if (search) query = query.where(contains('applicantName', search));
    return withDetails(db, await readPage(query, ['applicantName', 'applications.id'], request, 'asc'));
  },

  decideApplication: ({ input: { id, status, note = '' }, write }) =>
    write(async (tx) => {
      const application = found(await lockApplication(tx, id));
      if (status === 'in_selection' && feeDueOn(application)?.kind === 'registration')
        throw new Refusal('fee_unpaid');
      await moveApplication(tx, application, status, { note });
      await cancelNeedlessCheckouts(tx, id);
      await tellFamily(tx, application);
    }),

  removeApplication: ({ input, write }) => write((tx) => removeApplications(tx, input)),

  enrolApplicant: ({ input: { id, firstDay, ...placement }, write }) =>
    write(async (tx) => {
      const application = found(await lockApplication(tx, id));
      const { status, userId, applicantName, gender, birthDate, relation, guardianName, guardianPhone } =
        application;
      if (application.studentId) throw new Refusal('already_enrolled');
      if (status !== 're_registered') throw new Refusal('wrong_status', { status });

      const student = await addStudent(tx, {
        ...placement,
        name: applicantName,
        gender,
        birthDate,
        firstDay: firstDay ?? tx.today,
        contacts: [{ relation, name: guardianName, phone: guardianPhone ?? '' }],
      });
      const studentId = student.id;
      await addGuardian(tx, student, userId, relation);
      await updateApplication(tx, id, { studentId });
      await audit(tx, { action: 'application.enrolled', userId, studentId, recordId: id });
      await tellFamily(tx, application);
      return { studentId };
    }),
};
