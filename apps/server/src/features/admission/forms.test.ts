import sharp from 'sharp';
import { expect, test } from 'vitest';
import { refusal, testSchool } from '../../../test';
import { admissionSchool, child, january, photo, storedFiles, submitForm } from '../../../test/admission';

const codeOf = async (call) => (await refusal(call)).code;

test("the form is open from the first to the last minute of its dates, by the school's clock", async () => {
  const { school, parent } = await admissionSchool();
  school.clock.set('2027-01-09T23:59:00+07:00');
  expect(await refusal(parent.startApplication(child))).toMatchObject({
    code: 'admission_closed',
    opensAt: '2027-01-10',
    closesAt: '2027-01-31',
  });
  school.clock.set('2027-01-10T00:00:00+07:00');
  const { id } = await parent.startApplication(child);
  school.clock.set('2027-01-31T23:59:00+07:00');
  await parent.changeApplication({ id, ...child, priorSchool: 'SD Negeri 1' });

  school.clock.set('2027-02-01T00:00:00+07:00');
  for (const change of [
    () => parent.startApplication({ ...child, applicantName: 'Salma' }),
    () => parent.changeApplication({ id, ...child }),
    () => parent.attachDocument({ id, kind: 'portrait' }, photo),
    () => parent.detachDocument({ id, kind: 'portrait' }),
    () => parent.submitApplication({ id }),
  ])
    expect(await codeOf(change())).toBe('admission_closed');
  expect(await parent.getApplication({ id })).toMatchObject({ status: 'draft', priorSchool: 'SD Negeri 1' });
});

test('a school without a period takes no applications', async () => {
  const parent = await (await testSchool()).addUser();
  expect(await parent.getAdmission()).toEqual({ period: null });
  expect(await codeOf(parent.startApplication(child))).toBe('admission_closed');
});

test('families see the open period, else the next, else the last; periods never overlap', async () => {
  const { school, admin, parent, periodId } = await admissionSchool();
  const march = { ...january, opensAt: '2027-03-01', closesAt: '2027-03-31', fee: 'Rp 300.000' };
  expect(await codeOf(admin.addAdmissionPeriod({ ...march, opensAt: '2027-01-31' }))).toBe('period_overlaps');
  expect((await refusal(admin.addAdmissionPeriod({ ...march, closesAt: '2027-02-28' }))).fields).toEqual({
    closesAt: { code: 'before_start' },
  });
  await Promise.allSettled([admin.addAdmissionPeriod(march), admin.addAdmissionPeriod(march)]);
  await admin.changeAdmissionPeriod({ id: periodId, ...january, information: 'Gelombang 1' });
  await submitForm(parent);
  const { items: periods } = await admin.listAdmissionPeriods();
  expect(periods).toMatchObject([{ fee: 300_000, applicants: 0 }, { applicants: 1 }]);

  expect((await parent.getAdmission()).period.information).toBe('Gelombang 1');
  for (const day of ['2027-02-10', '2027-06-01']) {
    school.clock.set(day);
    expect((await parent.getAdmission()).period.opensAt).toBe('2027-03-01');
  }
  expect(await codeOf(admin.removeAdmissionPeriod({ id: periodId }))).toBe('period_in_use');
  await admin.removeAdmissionPeriod({ id: periods[0].id });
  expect((await parent.getAdmission()).period.id).toBe(periodId);
});

test('a draft is submitted only with its required documents, which then can only be replaced', async () => {
  const { school, parent, admin, periodId } = await admissionSchool();
  const { id } = await parent.startApplication(child);
  await parent.attachDocument({ id, kind: 'family_card' }, photo);
  expect(await refusal(parent.submitApplication({ id }))).toMatchObject({
    code: 'documents_missing',
    missing: ['birth_certificate'],
  });
  expect(
    await codeOf(parent.attachDocument({ id, kind: 'family_card' }, { file: Buffer.from('<html>') })),
  ).toBe('not_an_image');
  expect((await admin.listApplicants({ periodId })).items).toEqual([]);

  for (const kind of ['birth_certificate', 'portrait']) await parent.attachDocument({ id, kind }, photo);
  await Promise.all([parent.submitApplication({ id }), parent.submitApplication({ id })]);
  expect(await codeOf(parent.detachDocument({ id, kind: 'family_card' }))).toBe('documents_missing');
  expect(await codeOf(parent.discardApplication({ id }))).toBe('wrong_status');
  await parent.attachDocument({ id, kind: 'family_card' }, photo);
  await parent.detachDocument({ id, kind: 'portrait' });
  expect(await storedFiles(school)).toHaveLength(2);

  const [listed] = (await admin.listApplicants({ periodId, search: 'hafiz', status: 'submitted' })).items;
  expect(listed).toMatchObject({ ...child, guardianName: 'Lilis Suryani' });
  const file = await admin.getApplicationFile({ id, fileId: listed.documents[0].fileId });
  expect((await sharp(file).metadata()).format).toBe('jpeg');
});

test('a discarded draft takes its documents with it', async () => {
  const { school, parent } = await admissionSchool();
  const { id } = await parent.startApplication(child);
  await parent.attachDocument({ id, kind: 'family_card' }, photo);
  await parent.discardApplication({ id });
  expect((await parent.listOwnApplications()).items).toEqual([]);
  expect(await storedFiles(school)).toEqual([]);
});

test('a child is entered once, twins are welcome, and an account has a limit', async () => {
  const { parent } = await admissionSchool();
  await Promise.allSettled([parent.startApplication(child), parent.startApplication(child)]);
  expect((await parent.listOwnApplications()).items).toHaveLength(1);
  expect(await codeOf(parent.startApplication({ ...child, applicantName: 'HAFIZ RAMADHAN' }))).toBe(
    'already_applied',
  );
  expect((await refusal(parent.startApplication({ ...child, birthDate: '2027-01-21' }))).fields).toEqual({
    birthDate: { code: 'in_future' },
  });
  for (let twin = 2; twin <= 10; twin++)
    await parent.startApplication({ ...child, applicantName: `Anak ${twin}` });
  expect(await codeOf(parent.startApplication({ ...child, applicantName: 'Anak 11' }))).toBe(
    'too_many_applications',
  );
});

test("another family's application and its photos answer like ones that do not exist", async () => {
  const { school, parent } = await admissionSchool();
  const id = await submitForm(parent);
  const [{ fileId }] = (await parent.getApplication({ id })).documents;
  const stranger = await school.addUser();
  const own = await stranger.startApplication(child);
  for (const call of [
    () => stranger.getApplication({ id }),
    () => stranger.getApplicationFile({ id, fileId }),
    () => stranger.getApplicationFile({ id: own.id, fileId }),
    () => stranger.changeApplication({ id, ...child }),
    () => stranger.attachDocument({ id, kind: 'other' }, photo),
    () => stranger.detachDocument({ id, kind: 'other' }),
    () => stranger.submitApplication({ id }),
    () => stranger.discardApplication({ id }),
    () => stranger.reRegisterForFree({ id }),
  ])
    expect(await codeOf(call())).toBe('not_found');
  expect((await stranger.listOwnApplications()).items).toMatchObject([own]);
});
