import {
  type ContactState,
  type InvitationStage,
  invitationStages,
  type InvitedStudent,
  type Slip,
  STUDENTS_PER_LINK,
} from '@pesantren/contract';
import { sql } from 'kysely';
import { studentColumns } from '../../../access/students';
import { inBatches } from '../../../platform/db/batches';
import type { Db } from '../../../platform/db/tables';
import { hashToken } from '../../../platform/ids';
import type { RequestContext } from '../../../platform/services';
import { readContacts } from '../../students/contacts';
import { guardianCount, selectedStudents } from '../../students/selection';
import { validCode } from '../codes';

export interface Family extends InvitedStudent {
  /** The student's valid code. */
  code?: string;
  /** Each with the key of its latest text, if that still holds the student's code. */
  contacts: (InvitedStudent['contacts'][number] & { key?: string })[];
}

/** Stands in a message's key for what it says of one student, so that a new code or number outdates it. */
export const markOf = ({ studentNo, code }: Slip): string => hashToken(`${studentNo} ${code}`).slice(0, 12);

const isMarked = (key: string, { studentNo, code }: Pick<Family, 'studentNo' | 'code'>): boolean =>
  code !== undefined && key.split(' ').includes(markOf({ studentNo, code }));

const pairOf = ({ studentId, phone }: { studentId: string; phone: string }) => `${studentId} ${phone}`;

const readOverused = (db: Db, phones: string[]) =>
  selectedStudents(db, {})
    .innerJoin('contacts', 'contacts.studentId', 'students.id')
    .select('phone')
    .where('phone', 'in', phones)
    .groupBy('phone')
    .having((eb) => eb.fn.count('students.id').distinct(), '>', STUDENTS_PER_LINK)
    .execute();

/** Unlinking replaces the code so that this person does not know it, though the roster may still hold her number. */
const readUnlinked = (db: Db, ids: string[]) =>
  db
    .selectFrom('contacts')
    .innerJoin('users', 'users.phone', 'contacts.phone')
    .select(['contacts.studentId', 'contacts.phone'])
    .where('contacts.studentId', 'in', ids)
    // By user, whose entries are few, where a student's run into thousands. The `||` keeps the planner off that index.
    .where(
      sql<boolean>`exists (select 1 from audit a where a."userId" = users.id
      and a.action = 'link.removed' and a."studentId" || '' = contacts."studentId")`,
    )
    .execute();

const readTexts = (db: Db, ids: string[]) =>
  db
    .selectFrom('textMessageStudents')
    .innerJoin('textMessages', 'id', 'messageId')
    .select(['studentId', 'phone', 'key', 'status', 'cause', 'httpStatus', 'createdAt', 'settledAt'])
    .where('studentId', 'in', ids)
    .where('kind', '=', 'invitation')
    .where('status', '<>', 'cancelled')
    .$narrowType<{ status: 'waiting' | 'sent' | 'failed' }>()
    .orderBy('id')
    .execute();

const stageOfState: Record<ContactState, InvitationStage> = {
  sent: 'sent',
  waiting: 'waiting',
  failed: 'failed',
  unsent: 'unsent',
  outdated: 'unsent',
  unlinked: 'noNumber',
  overused: 'noNumber',
};

export const mayBeTexted = ({ state }: { state: ContactState }): boolean =>
  stageOfState[state] !== 'noNumber';

/** The school's students, or these among them, by name, each with what became of the texts to the roster's numbers. */
export async function readFamilies(
  context: RequestContext,
  studentIds?: readonly string[],
): Promise<Family[]> {
  const { db } = context;
  let query = selectedStudents(db, {})
    .select([...studentColumns, 'linkCode', 'linkCodeExpiresAt', guardianCount.as('guardians')])
    .orderBy('name')
    .orderBy('id');
  if (studentIds) query = query.where('id', 'in', studentIds);
  const students = await query.execute();
  const ids = students.map(({ id }) => id);

  const contactsOf = await readContacts(db, ids);
  const numbersOf = (studentId: string) => contactsOf(studentId).filter(({ phone }) => phone);
  const phones = [...new Set(ids.flatMap(numbersOf).map(({ phone }) => phone))];
  const overused = new Set(
    (await inBatches(phones, (some) => readOverused(db, some))).map(({ phone }) => phone),
  );
  const lastTexts = new Map(
    (await inBatches(ids, (some) => readTexts(db, some))).map((text) => [pairOf(text), text]),
  );
  const withoutGuardian = students.flatMap(({ id, guardians }) => (guardians ? [] : id));
  const unlinked = new Set((await inBatches(withoutGuardian, (some) => readUnlinked(db, some))).map(pairOf));

  return students.map(({ linkCode, linkCodeExpiresAt, ...student }) => {
    const code = validCode(context, { linkCode, linkCodeExpiresAt })?.linkCode;
    const contacts = numbersOf(student.id).map(({ relation, phone }) => {
      const pair = pairOf({ studentId: student.id, phone });
      const text = lastTexts.get(pair);
      let state: ContactState = text?.status === 'sent' ? 'outdated' : 'unsent';
      if (text && isMarked(text.key, { ...student, code })) state = text.status;
      if (overused.has(phone)) state = 'overused';
      if (unlinked.has(pair)) state = 'unlinked';
      const shown = state === text?.status ? text : undefined;
      return {
        relation,
        phone,
        state,
        key: shown?.key,
        cause: shown?.cause ?? null,
        httpStatus: shown?.httpStatus ?? null,
        at: shown?.settledAt ?? shown?.createdAt ?? null,
      };
    });
    const reached = student.guardians ? ['linked'] : contacts.map(({ state }) => stageOfState[state]);
    const stage = invitationStages.find((each) => reached.includes(each)) ?? 'noNumber';
    return { ...student, code, contacts, stage };
  });
}
