import sharp from 'sharp';
import { moneySchool } from './money';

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
  const { school, admin, finance, addPayer, pay } = await moneySchool();
  const { id: periodId } = await admin.addAdmissionPeriod({ ...january, ...period });
  const parent = await addPayer({ name: 'Lilis Suryani' });
  const startFee = (targetId, amount, payer = parent) =>
    pay({ purpose: 'admission', targetId, amount }, payer);
  const confirm = ({ id }) => finance.confirmPayment({ id }).then(() => finance.getPayment({ id }));
  const payFee = async (...fee) => confirm(await startFee(...fee));

  async function acceptForm(fields) {
    const id = await submitForm(parent, fields);
    await payFee(id, january.fee);
    for (const status of ['in_selection', 'accepted']) await admin.decideApplication({ id, status });
    return id;
  }
  return { school, admin, finance, periodId, parent, addPayer, startFee, confirm, payFee, acceptForm };
}

export const program = { title: 'Wakaf asrama', target: 1_000_000, endsAt: '2027-01-31', active: true };

export const storedFiles = ({ db }) => db.selectFrom('files').select('id').execute();
