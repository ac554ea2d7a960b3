import {
  type AdmissionPeriod,
  admissionPhase,
  type Applicant,
  type Application,
  formLockOf,
  limits,
} from '@pesantren/contract';
import type { Row } from '../../platform/db/tables';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Work } from '../../platform/work';
import { lockUser } from '../auth/users';
import { refuseFutureDate } from '../records/guards';
import { deleteDocuments } from './documents';
import { currentPeriod } from './periods';
import { lockOwnApplication, updateApplication } from './queries';

const datesOf = (period?: AdmissionPeriod) => ({ opensAt: period?.opensAt, closesAt: period?.closesAt });

/** The acting user's application, if its form may still be changed. */
export async function lockOpenForm(work: Work, id: string): Promise<Application> {
  const application = await lockOwnApplication(work, id);
  const lock = formLockOf(application, work.today);
  if (lock) throw new Refusal(lock, datesOf(application.period));
  return application;
}

/** Checks a form against the same user's other ones in the period. */
async function checkForm(work: Work, form: Applicant & Pick<Application, 'id' | 'userId' | 'periodId'>) {
  const { id, userId, periodId, applicantName, birthDate } = form;
  refuseFutureDate(work, 'birthDate', birthDate);
  await lockUser(work, userId);
  const others = await work.db
    .selectFrom('applications')
    .select(['applicantName', 'birthDate'])
    .where((eb) => eb.and({ userId, periodId }))
    .where('id', '<>', id)
    .execute();
  const name = applicantName.toLowerCase();
  if (others.some((other) => other.birthDate === birthDate && other.applicantName.toLowerCase() === name))
    throw new Refusal('already_applied');
  if (others.length >= limits.applicationsPerPeriod) throw new Refusal('too_many_applications');
}

export async function startApplication(
  work: Work,
  userId: string,
  child: Applicant,
): Promise<{ id: string }> {
  const period = await currentPeriod(work);
  if (!period || admissionPhase(period, work.today) !== 'open')
    throw new Refusal('admission_closed', datesOf(period));
  const form = { id: newId(), userId, periodId: period.id, ...child };
  await checkForm(work, form);
  await work.db
    .insertInto('applications')
    .values({ ...form, status: 'draft', note: '' })
    .execute();
  return form;
}

export async function changeApplication(work: Work, id: string, child: Applicant): Promise<void> {
  await checkForm(work, { ...(await lockOpenForm(work, id)), ...child });
  await updateApplication(work, id, child);
}

export async function deleteApplication(work: Work, id: string): Promise<void> {
  await deleteDocuments(work, id);
  await work.db.deleteFrom('applications').where('id', '=', id).execute();
}

/** Their payments stay, as does a student who was enrolled from one. */
export async function eraseApplications(work: Work, { id: userId }: Row<'users'>): Promise<void> {
  const own = await work.db.selectFrom('applications').select('id').where('userId', '=', userId).execute();
  for (const { id } of own) await deleteApplication(work, id);
}
