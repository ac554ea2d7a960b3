import { expect, test } from 'vitest';
import {
  admissionSchool,
  child,
  claimIdentity,
  january,
  photo,
  program,
  storedFiles,
} from '../../../test/admission';
import { dumpOf } from '../../../test/dump';

test('a deletion removes ID numbers, photos and applications, while financial records and the student stay', async () => {
  const { school, admin, parent, addPayer, startFee, confirm, payFee, acceptForm } = await admissionSchool();
  const enrolled = await acceptForm();
  await payFee(enrolled, january.reRegisterFee);
  const { studentId } = await admin.enrolApplicant({ id: enrolled, studentNo: '0027001' });
  const onTheWay = await startFee(
    await acceptForm({ applicantName: 'Salma Azzahra', birthDate: '2015-03-09' }),
    january.reRegisterFee,
  );

  const [donor, waiting, undecided] = await Promise.all(
    [1, 2, 3].map(() => addPayer({ identityStatus: 'none' })),
  );
  await claimIdentity(donor);
  await admin.approveIdentity({ id: (await admin.listIdentityClaims()).items[0].id });
  await claimIdentity(waiting);
  await undecided.uploadIdentityPhoto({}, photo);
  const { id: targetId } = await admin.addDonationProgram(program);
  const gift = await donor.createPayment({
    purpose: 'donation',
    targetId,
    amount: 50_000,
    method: 'e_wallet',
  });
  await confirm(gift);

  const before = await dumpOf(school.db);
  expect(before.identityClaims).toHaveLength(2);
  expect(await storedFiles(school)).toHaveLength(6);
  for (const user of [parent, donor, waiting, undecided]) {
    await user.requestDeletion();
    await admin.completeDeletion({ id: user.id });
  }

  const after = await dumpOf(school.db);
  expect(after).toMatchObject({
    identityClaims: [],
    identityPhotos: [],
    applications: [],
    applicationDocuments: [],
    files: [],
    payments: before.payments,
    donationPrograms: before.donationPrograms,
  });
  for (const personal of ['Lilis', parent.phone, 'Salma', '2015-03-09', child.address, child.priorSchool])
    expect(JSON.stringify(after)).not.toContain(personal);
  expect(await admin.getStudent({ studentId })).toMatchObject({
    name: child.applicantName,
    birthDate: child.birthDate,
    contacts: [],
  });
  expect((await confirm(onTheWay)).refundAmount).toBe(january.reRegisterFee);
});
