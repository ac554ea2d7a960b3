import { formatLinkCode, linkDeskEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { studentColumns } from '../../access/students';
import { audit, type AuditEntry } from '../../platform/audit';
import { readPage, wholeList } from '../../platform/db/paging';
import { Refusal } from '../../platform/errors';
import type { Work } from '../../platform/work';
import { accountCounterKey, FAILURES_PER_STUDENT, studentCounterKey } from '../links/attempts';
import { ensureCodes, reissueCode } from '../links/codes';
import { guardianCount, selectedStudents } from '../students/selection';
import { drawSlips } from './slips';

async function liftBlock(work: Work, counterKey: string, subject: Pick<AuditEntry, 'studentId' | 'userId'>) {
  await work.db.deleteFrom('counters').where('key', '=', counterKey).execute();
  await audit(work, { action: 'link.block_lifted', ...subject });
}

export const linkDeskHandlers: HandlersFor<typeof linkDeskEndpoints> = {
  listLinkProgress: ({ db }) =>
    selectedStudents(db, {})
      .select((eb) => [
        'class',
        eb.fn.countAll<number>().as('students'),
        eb.fn.countAll<number>().filterWhere(guardianCount, '>', 0).as('linked'),
      ])
      .groupBy('class')
      .orderBy('class')
      .execute()
      .then(wholeList),

  listLinkDeskStudents: ({ db, input }) =>
    readPage(
      selectedStudents(db, input).select([...studentColumns, guardianCount.as('guardians')]),
      ['name', 'id'],
      input,
      'asc',
    ),

  async printLinkSlips(call) {
    const codes = await call.write((work) => ensureCodes(work, call.input));
    return {
      bytes: await drawSlips(call, codes, call.services.webAddress),
      contentType: 'application/pdf',
      fileName: `${['Kode penghubung', call.input.class].join(' ').trim()}.pdf`,
    };
  },

  async getStudentLinks({ db, now, student }) {
    const issued = await db
      .selectFrom('students')
      .select(['linkCode', 'linkCodeExpiresAt as expiresAt'])
      .where('id', '=', student.id)
      .where('linkCodeExpiresAt', '>', now)
      .$narrowType<{ linkCode: string; expiresAt: string }>()
      .executeTakeFirst();
    const block = await db
      .selectFrom('counters')
      .select('expiresAt')
      .where('key', '=', studentCounterKey(student.studentNo))
      .where('count', '>=', FAILURES_PER_STUDENT)
      .where('expiresAt', '>', now)
      .executeTakeFirst();
    const guardians = await db
      .selectFrom('guardianLinks')
      .innerJoin('users', 'users.id', 'userId')
      .select(['userId', 'name', 'phone', 'relation', 'guardianLinks.createdAt as linkedAt'])
      .where('guardianLinks.studentId', '=', student.id)
      .orderBy('guardianLinks.id')
      .execute();
    return {
      student,
      guardians,
      code: issued ? { text: formatLinkCode(issued.linkCode), expiresAt: issued.expiresAt } : null,
      blockedUntil: block?.expiresAt ?? null,
    };
  },

  async reissueLinkCode({ student, write }) {
    const { linkCode, linkCodeExpiresAt } = await write((work) => reissueCode(work, student.id));
    return { code: formatLinkCode(linkCode), expiresAt: linkCodeExpiresAt };
  },

  liftStudentBlock: ({ student, write }) =>
    write((work) => liftBlock(work, studentCounterKey(student.studentNo), { studentId: student.id })),

  async liftAccountBlock({ db, input, write }) {
    const user = await db
      .selectFrom('users')
      .select('id')
      .where('phone', '=', input.phone)
      .executeTakeFirst();
    if (!user) throw new Refusal('unknown_phone');
    await write((work) => liftBlock(work, accountCounterKey(user.id), { userId: user.id }));
  },
};
