import sharp from 'sharp';
import { testSchool } from '.';

export const blankImage = (width = 64, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'steelblue' } });

export const photo = { file: await blankImage().jpeg().toBuffer() };

export const ID_NUMBER = '9901014508850002';

export async function claimIdentity(user, idNumber = ID_NUMBER) {
  await user.uploadIdentityPhoto({}, photo);
  await user.submitIdentity({ card: 'ktp', idNumber });
}

export const january = {
  year: 2027,
  opensAt: '2027-01-10',
  closesAt: '2027-01-31',
  fee: 250_000,
  reRegisterFee: 3_500_000,
};

export const child = {
  applicantName: 'Hafiz Ramadhan',
  birthDate: '2014-08-17',
  gender: 'male',
  relation: 'mother',
  priorSchool: 'MI Miftahul Huda',
  address: 'Jl. Melati 4, Kediri',
};

export async function submitForm(parent, fields) {
  const { id } = await parent.startApplication({ ...child, ...fields });
  for (const kind of ['birth_certificate', 'family_card']) await parent.attachDocument({ id, kind }, photo);
  await parent.submitApplication({ id });
  return id;
}

/** A school whose admission is open, with a verified parent who has no child there yet. */
export async function admissionSchool(period) {
  const school = await testSchool();
  const admin = await school.addUser({ roles: ['admin'] });
  const { id: periodId } = await admin.addAdmissionPeriod({ ...january, ...period });
  return {
    school,
    admin,
    periodId,
    parent: await school.addUser({ name: 'Lilis Suryani', identityStatus: 'verified' }),
  };
}

export const storedFiles = ({ db }) => db.selectFrom('files').select('id').execute();
