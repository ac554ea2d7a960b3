import type { FamilyMember, peopleEndpoints } from '@pesantren/contract';
import type { HandlersFor } from '../../../access/handlers';
import { audit } from '../../../platform/audit';
import type { Db } from '../../../platform/db/tables';
import { Refusal } from '../../../platform/errors';
import { guardiansOf } from '../../links/guardians';
import { readContacts } from '../../students/contacts';
import { peopleAround } from './leads';

/** Guardians first, whose numbers took a sign-in code, and each number once. */
async function familyOf(db: Db, studentId: string): Promise<FamilyMember[]> {
  const guardians = (await guardiansOf(db, studentId)).map((guardian) => ({ ...guardian, isLinked: true }));
  const contacts = (await readContacts(db, [studentId]))(studentId);
  const byPhone = new Map<string, FamilyMember>();
  for (const { phone, ...member } of [...guardians, ...contacts])
    if (phone && !byPhone.has(phone)) byPhone.set(phone, { isLinked: false, phone, ...member });
  return [...byPhone.values()];
}

export const peopleHandlers: HandlersFor<typeof peopleEndpoints> = {
  getWelcome: async ({ school, isDemo }) => ({
    schoolName: school.name,
    officePhone: school.officePhone,
    isDemo,
  }),

  async lookUpFamily(call) {
    const studentId = call.student.id;
    if (!(await peopleAround(call, call.student)).canCallFamily) throw new Refusal('forbidden');
    return call.write(async (tx) => {
      const items = await familyOf(tx.db, studentId);
      await audit(tx, { action: 'contacts.looked_up', studentId, detail: { count: items.length } });
      return { items };
    });
  },
};
