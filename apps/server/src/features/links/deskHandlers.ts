import { formatLinkCode, linkDeskEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../access/handlers';
import { studentColumns } from '../../access/students';
import { readPage, wholeList } from '../../platform/db/paging';
import { Refusal } from '../../platform/errors';
import { blockOf, countBlocks, readBlockedAccounts, readBlockedStudents } from './blockLists';
import { forgiveAccount, forgiveStudent, freeBlockedStudents } from './blocks';
import { byClass, guardianCount, selectedStudents } from '../students/selection';
import { ensureCodes, reissueCode } from './codes';
import { guardiansOf } from './guardians';
import { drawSlips } from './slips';

export const linkDeskHandlers: HandlersFor<typeof linkDeskEndpoints> = {
  listLinkProgress: ({ db }) =>
    selectedStudents(db, {})
      .select((eb) => [
        'class',
        eb.fn.countAll<number>().as('students'),
        eb.fn.countAll<number>().filterWhere(guardianCount, '>', 0).as('linked'),
      ])
      .groupBy('class')
      .execute()
      .then((classes) => wholeList(classes.sort(byClass))),

  listLinkDeskStudents: ({ db, input }) =>
    readPage(
      selectedStudents(db, input).select([...studentColumns, guardianCount.as('guardians')]),
      ['name', 'id'],
      input,
      'asc',
    ),

  async printLinkSlips(call) {
    const codes = await call.write((tx) => ensureCodes(tx, call.input));
    return {
      bytes: await drawSlips(call, codes, call.services.webAddress),
      contentType: 'application/pdf',
      fileName: `${['Kode penghubung', call.input.class].join(' ').trim()}.pdf`,
    };
  },

  async getStudentLinks(call) {
    const { db, now, student } = call;
    const issued = await db
      .selectFrom('students')
      .select(['linkCode', 'linkCodeExpiresAt as expiresAt'])
      .where('id', '=', student.id)
      .where('linkCodeExpiresAt', '>', now)
      .$narrowType<{ linkCode: string; expiresAt: string }>()
      .executeTakeFirst();
    return {
      student,
      guardians: await guardiansOf(db, student.id),
      code: issued ? { text: formatLinkCode(issued.linkCode), expiresAt: issued.expiresAt } : null,
      ...(await blockOf(call, student)),
    };
  },

  async reissueLinkCode({ student, write }) {
    const { linkCode, linkCodeExpiresAt } = await write((tx) => reissueCode(tx, student.id));
    return { code: formatLinkCode(linkCode), expiresAt: linkCodeExpiresAt };
  },

  countLinkBlocks: countBlocks,
  listBlockedStudents: (call) => readBlockedStudents(call, call.input),
  listBlockedAccounts: (call) => readBlockedAccounts(call, call.input),
  liftStudentBlock: ({ student, write }) => write((tx) => forgiveStudent(tx, student)),
  liftAllStudentBlocks: ({ write }) => write(freeBlockedStudents),

  async liftAccountBlock({ db, input, write }) {
    const user = await db
      .selectFrom('users')
      .select('id')
      .where('phone', '=', input.phone)
      .executeTakeFirst();
    if (!user) throw new Refusal('unknown_phone');
    await write((tx) => forgiveAccount(tx, user.id));
  },
};
