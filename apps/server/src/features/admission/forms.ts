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
import type { Transaction } from '../../platform/transaction';
import { checkBirthDate } from '../students/records/guards';
import { lockUser } from '../users/accounts';
import { deleteDocuments } from './documents';
import { currentPeriod } from './periods';
import { lockOwnApplication, updateApplication } from './queries';

const datesOf = (period?: AdmissionPeriod) => ({ opensAt: period?.opensAt, closesAt: period?.closesAt });

/** The acting user's application, if its form may still be changed. */
export async function lockOpenForm(tx: Transaction, id: string): Promise<Application> {
  const application = await lockOwnApplication(tx, id);
  const lock = formLockOf(application, tx.today);
  if (lock) throw new Refusal(lock, datesOf(application.period));
  return application;
}

/** Checks a form against the same user's other ones in the period. */
async function checkForm(tx: Transaction, form: Applicant & Pick<Application, 'id' | 'userId' | 'periodId'>) {
  const { id, userId, periodId, applicantName, birthDate } = form;
  await lockUser(tx, userId);
  const others = await tx.db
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
  tx: Transaction,
  userId: string,
  child: Applicant,
): Promise<{ id: string }> {
  const period = await currentPeriod(tx);
  if (!period || admissionPhase(period, tx.today) !== 'open')
    throw new Refusal('admission_closed', datesOf(period));
  checkBirthDate(tx, child.birthDate);
  const form = { id: newId(), userId, periodId: period.id, ...child };
  await checkForm(tx, form);
  await tx.db
    .insertInto('applications')
    .values({ ...form, status: 'draft', note: '' })
    .execute();
  return form;
}

export async function changeApplication(tx: Transaction, id: string, child: Applicant): Promise<void> {
  const stored = await lockOpenForm(tx, id);
  if (child.birthDate !== stored.birthDate) checkBirthDate(tx, child.birthDate);
  await checkForm(tx, { ...stored, ...child });
  await updateApplication(tx, id, child);
}

export async function deleteApplication(tx: Transaction, id: string): Promise<void> {
  await deleteDocuments(tx, id);
  await tx.db.deleteFrom('applications').where('id', '=', id).execute();
}

/** Their payments stay, as does a student who was enrolled from one. */
export async function eraseApplications(tx: Transaction, { id: userId }: Row<'users'>): Promise<void> {
  const own = await tx.db.selectFrom('applications').select('id').where('userId', '=', userId).execute();
  for (const { id } of own) await deleteApplication(tx, id);
}
