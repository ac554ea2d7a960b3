import { limits } from '@pesantren/contract';
import { expect, test } from 'vitest';
import { refusal } from '../../../test';
import { admissionSchool, child, january, photo, storedFiles, submitForm } from '../../../test/admission';

const attach = (user, id, kind) => user.attachDocument({ id, kind }, photo);

async function draft(user, applicantName = child.applicantName) {
  const { id } = await user.startApplication({ ...child, applicantName });
  await attach(user, id, 'other');
  return id;
}

/** Stands in for the uploads that would take this much. */
const swellFiles = ({ db }, sizeBytes) => db.updateTable('files').set({ sizeBytes }).execute();

test('one account’s documents have 25 MB, not counting those in selection', async () => {
  const { school, parent, addPayer, acceptForm } = await admissionSchool();
  await acceptForm({ applicantName: 'Kakak' });
  const [first, second] = [await draft(parent), await draft(parent, 'Salma')];
  await swellFiles(school, limits.documentBytesPerAccount / 2);

  expect(await refusal(attach(parent, first, 'portrait'))).toMatchObject({
    code: 'documents_too_large',
    limitBytes: limits.documentBytesPerAccount,
  });
  expect(await storedFiles(school)).toHaveLength(4);
  await draft(await addPayer());
  await parent.discardApplication({ id: second });
  await attach(parent, first, 'portrait');
});

test('when drafts fill the school’s room, an admin finds and removes them, and paid ones are not held up', async () => {
  const { school, admin, parent, periodId, payFee } = await admissionSchool();
  const stranger = await school.addUser();
  const id = await draft(stranger, 'Sampah 1');
  await draft(stranger, 'Sampah 2');
  const paid = await submitForm(parent);
  await payFee(paid, january.fee);
  await school.db
    .updateTable('files')
    .set({ sizeBytes: limits.unpaidDocumentBytes / 2 })
    .where('id', 'in', (eb) =>
      eb.selectFrom('applicationDocuments').select('fileId').where('kind', '=', 'other'),
    )
    .execute();
  const own = await parent.startApplication({ ...child, applicantName: 'Salma' });
  expect((await refusal(attach(parent, own.id, 'portrait'))).code).toBe('no_room_for_documents');
  await attach(parent, paid, 'portrait');

  const drafts = async () => (await admin.listApplicants({ periodId, status: 'draft' })).items;
  expect(await drafts()).toHaveLength(3);
  expect((await refusal(stranger.removeApplication({ id }))).code).toBe('forbidden');
  expect(await admin.removeApplication({ id, wholeAccount: true })).toEqual({ removed: 2 });
  expect(await drafts()).toMatchObject([own]);
  expect(await storedFiles(school)).toHaveLength(3);
  expect((await stranger.listNotices()).items).toMatchObject([{ kind: 'application_removed' }]);
  expect(
    await school.db
      .selectFrom('audit')
      .select('actorId')
      .where('action', '=', 'application.removed')
      .execute(),
  ).toEqual(Array(2).fill({ actorId: admin.id }));
  await attach(parent, own.id, 'portrait');
});

test('a paid application stays, even once the fee is 0; money for a removed one is refunded', async () => {
  const { admin, parent, periodId, payFee, startFee, confirm } = await admissionSchool();
  const [paid, unpaid] = [await submitForm(parent), await submitForm(parent, { applicantName: 'Salma' })];
  await payFee(paid, january.fee);
  const checkout = await startFee(unpaid, january.fee);
  expect(await admin.removeApplication({ id: unpaid, wholeAccount: true })).toEqual({ removed: 1 });
  expect((await parent.getPayment({ id: checkout.id })).status).toBe('cancelled');
  await admin.changeAdmissionPeriod({ id: periodId, ...january, fee: 0 });
  expect((await refusal(admin.removeApplication({ id: paid }))).code).toBe('not_removable');
  expect((await confirm(checkout)).refundAmount).toBe(january.fee);
});
