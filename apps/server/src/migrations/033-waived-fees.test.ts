import { feeDueOn } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { admissionSchool, submitForm } from '../../test/admission';
import { ddlFor } from '../platform/db/ddl';
import { keepWaivedFees } from './033-waived-fees';

test('a fee that was 0 at the selection stops being due, unlike an unpaid or a reversed one', async () => {
  const { school, finance, parent, acceptForm } = await admissionSchool();
  const reversed = await acceptForm();
  await finance.reversePayment({ id: (await parent.listPayments()).items[0].id, reason: 'Keliru' });
  const unpaid = await submitForm(parent, { applicantName: 'Salma' });
  const waived = await submitForm(parent, { applicantName: 'Umar' });
  await school.db
    .updateTable('applications')
    .set({ status: 'in_selection', selectionAt: school.clock.now() })
    .where('id', '=', waived)
    .execute();

  await keepWaivedFees(ddlFor(school.db, school.services.engine));
  const dueOn = async (id) => feeDueOn(await parent.getApplication({ id }))?.kind;
  expect([await dueOn(reversed), await dueOn(unpaid), await dueOn(waived)]).toEqual([
    'registration',
    'registration',
    undefined,
  ]);
});
