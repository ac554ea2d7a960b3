import { DAY_MS, limits } from '@pesantren/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { familySchool, refusal } from '../../../../test';
import { claimIdentity, ID_NUMBER, photo, storedFiles } from '../../../../test/admission';
import { decideIdentity } from './claims';

const firstClaim = async (admin) => ({ id: (await admin.listIdentityClaims()).items[0].id });

test('an identity goes from pending to verified, and only the sealed number is kept', async () => {
  const { school, guardian, admin } = await familySchool();
  expect((await guardian.getIdentity()).status).toBe('none');
  await claimIdentity(guardian, ' 9901 0145.0885-0002 ');
  expect(await guardian.getIdentity()).toMatchObject({ status: 'pending', maskedNumber: '••••••••••••0002' });
  expect((await refusal(guardian.uploadIdentityPhoto({}, photo))).code).toBe('wrong_status');

  const claim = await firstClaim(admin);
  expect(await admin.getIdentityClaim(claim)).toMatchObject({
    name: 'Siti Rahmah',
    idNumber: ID_NUMBER,
    isNumberInUse: false,
  });
  expect((await sharp(await admin.getIdentityPhoto(claim)).metadata()).width).toBe(64);
  await admin.approveIdentity(claim);

  expect((await guardian.getMe()).identityStatus).toBe('verified');
  expect((await guardian.listNotices()).items).toMatchObject([
    { kind: 'identity_decided', path: 'identity' },
  ]);
  expect((await admin.listIdentityClaims()).items).toEqual([]);
  expect((await refusal(admin.getIdentityClaim(claim))).httpStatus).toBe(404);
  expect(await storedFiles(school)).toEqual([]);
  const stored = await school.db.selectFrom('identityClaims').selectAll().executeTakeFirst();
  expect(Object.values(stored).join()).not.toContain(ID_NUMBER.slice(0, 12));
});

test('a rejection gives its reason, keeps neither photo nor number, and allows another try', async () => {
  const { school, guardian, admin } = await familySchool();
  await claimIdentity(guardian);
  const first = await firstClaim(admin);
  await admin.rejectIdentity({ ...first, reason: 'Foto buram' });
  expect(await guardian.getIdentity()).toMatchObject({
    status: 'rejected',
    reason: 'Foto buram',
    maskedNumber: null,
  });
  expect(await storedFiles(school)).toEqual([]);

  await claimIdentity(guardian);
  expect((await refusal(admin.approveIdentity(first))).httpStatus).toBe(404);
  expect(await guardian.getIdentity()).toMatchObject({ status: 'pending', reason: '' });
});

test('a wrong number, a missing photo, a false image and an oversized one are each refused by name', async () => {
  const { guardian } = await familySchool();
  const submit = (idNumber) => refusal(guardian.submitIdentity({ card: 'ktp', idNumber }));
  const upload = (file) => refusal(guardian.uploadIdentityPhoto({}, { file }));
  for (const typed of ['990101450885000', '99010145088500021', '990101450885000O'])
    expect((await submit(typed)).message).toBe('idNumber must be 16 digits.');
  expect((await upload(Buffer.from('MZ ktp.jpg'))).message).toBe(
    'The file is not a JPEG, PNG or WebP image.',
  );
  expect(await upload(Buffer.alloc(limits.imageBytes + 1))).toMatchObject({
    httpStatus: 413,
    message: 'The limit is 10 MB.',
  });
  expect((await submit(ID_NUMBER)).code).toBe('identity_photo_needed');
});

test('an admin cannot approve their own identity; the command line can', async () => {
  const { school, admin } = await familySchool();
  await claimIdentity(admin);
  expect((await refusal(admin.approveIdentity(await firstClaim(admin)))).code).toBe('own_identity');
  await school.write((tx) => decideIdentity(tx, admin.id, 'verified'));
  expect((await admin.listIdentityClaims()).items).toEqual([]);
  expect(await storedFiles(school)).toEqual([]);
});

test('of two decisions at once, one stands', async () => {
  const { guardian, admin } = await familySchool();
  await claimIdentity(guardian);
  const claim = await firstClaim(admin);
  const [approval, rejection] = await Promise.allSettled([
    admin.approveIdentity(claim),
    admin.rejectIdentity({ ...claim, reason: 'Buram' }),
  ]);
  expect(approval.status).not.toBe(rejection.status);
  expect((await guardian.getIdentity()).status).toBe(
    approval.status === 'fulfilled' ? 'verified' : 'rejected',
  );
});

test('the admin is warned of a number that another account was verified with', async () => {
  const { guardian, teacher, admin } = await familySchool();
  await claimIdentity(guardian);
  await admin.approveIdentity(await firstClaim(admin));
  await claimIdentity(teacher);
  expect((await admin.getIdentityClaim(await firstClaim(admin))).isNumberInUse).toBe(true);
});

test('a photo that is never submitted goes after a day, while one under review stays', async () => {
  const { school, guardian, teacher, admin } = await familySchool();
  await claimIdentity(guardian);
  await teacher.uploadIdentityPhoto({}, photo);
  await teacher.uploadIdentityPhoto({}, photo);
  await school.runJobs();
  expect(await storedFiles(school)).toHaveLength(2);
  school.clock.advance(DAY_MS);
  await school.runJobs();
  expect(await storedFiles(school)).toHaveLength(1);
  expect(await admin.getIdentityPhoto(await firstClaim(admin))).not.toHaveLength(0);
});

test('a verified name is changed only by an admin, even after a PIN reset', async () => {
  const { school, guardian, admin } = await familySchool();
  await claimIdentity(guardian);
  await admin.approveIdentity(await firstClaim(admin));
  expect((await refusal(guardian.updateMe({ name: 'Orang Lain' }))).code).toBe('name_verified');

  const { resetCode } = await admin.resetUserPin({ id: guardian.id });
  const returning = await school.verifyPhone(guardian.phone);
  await returning.setFirstPin({ name: 'Orang Lain', pin: '246810', resetCode });
  expect((await returning.getMe()).name).toBe('Siti Rahmah');

  await admin.updateUser({ id: guardian.id, name: 'Siti Rahmah Lubis' });
  expect((await returning.getMe()).name).toBe('Siti Rahmah Lubis');
});

test('nobody changes a name while its check is open, and a rejection frees it', async () => {
  const { school, guardian, admin } = await familySchool();
  const { id, phone } = guardian;
  const name = 'Orang Lain';
  await claimIdentity(guardian);
  for (const rename of [() => guardian.updateMe({ name }), () => admin.updateUser({ id, name })])
    expect((await refusal(rename())).code).toBe('name_in_review');
  await admin.updateUser({ id, name: 'Siti Rahmah', roles: ['library'] });
  await admin.addUser({ phone, name, roles: [], holderId: id });
  const { resetCode } = await admin.resetUserPin({ id });
  const returning = await school.verifyPhone(phone);
  await returning.setFirstPin({ name, pin: '246810', resetCode });
  expect((await returning.getMe()).name).toBe('Siti Rahmah');

  await admin.rejectIdentity({ ...(await firstClaim(admin)), reason: 'Nama berbeda' });
  await returning.updateMe({ name });
  expect((await returning.getMe()).name).toBe(name);
});

test('a change of name that was under way when the identity was approved is refused', async () => {
  const { school, guardian, admin } = await familySchool();
  school.app.addHook('preHandler', async ({ url, method }) => {
    if (url !== '/me' || method !== 'PATCH') return;
    await claimIdentity(guardian);
    await admin.approveIdentity(await firstClaim(admin));
  });
  expect((await refusal(guardian.updateMe({ name: 'Orang Lain' }))).code).toBe('name_verified');
});
