import { expect, test } from 'vitest';
import { refusal } from '../../../test';
import { program } from '../../../test/admission';
import { moneySchool } from '../../../test/money';
import { ledgerFaults } from '../money/verify';

async function donationSchool() {
  const parts = await moneySchool();
  const { id } = await parts.admin.addDonationProgram(program);
  return {
    ...parts,
    id,
    give: (amount, donor) => parts.pay({ purpose: 'donation', targetId: id, amount }, donor),
  };
}

test('a donation is at least 10,000, counts once confirmed, and leaves the total when reversed', async () => {
  const { id, mother, admin, finance, addPayer, give, gatewaySays } = await donationSchool();
  expect((await refusal(give(9_999))).message).toBe('amount must be at least 10000.');
  const gifts = [
    await give(10_000),
    await give('Rp 50.000'),
    await give(25_000, await addPayer({ name: 'Agus' })),
  ];
  expect(gifts[0].subject).toBe('Wakaf asrama');
  expect((await mother.getDonationProgram({ id })).collected).toBe(0);

  await Promise.all([...gifts, ...gifts].map((gift) => gatewaySays('paid', gift)));
  expect(await mother.getDonationProgram({ id })).toMatchObject({ collected: 85_000, ownTotal: 60_000 });

  await finance.reversePayment({ id: gifts[1].id, reason: 'Salah rekening' });
  await admin.changeDonationProgram({ id, ...program, target: 2_000_000 });
  expect((await mother.listDonations()).items).toMatchObject([{ collected: 35_000, target: 2_000_000 }]);
  expect((await admin.listDonors({ id })).items).toMatchObject([
    { name: 'Agus', amount: 25_000 },
    { name: 'Siti Rahmah', amount: 10_000 },
  ]);
});

test('a program is hidden after its last day, but a donation that was started in time still counts', async () => {
  const { school, id, mother, admin, give, gatewaySays } = await donationSchool();
  school.clock.set('2027-01-31T23:59:00+07:00');
  expect((await mother.listDonations()).items).toHaveLength(1);
  const gift = await give(20_000);

  school.clock.set('2027-02-01T00:00:00+07:00');
  expect((await mother.listDonations()).items).toEqual([]);
  expect((await refusal(mother.getDonationProgram({ id }))).httpStatus).toBe(404);
  expect((await refusal(give(20_000))).code).toBe('donation_ended');
  expect((await refusal(admin.addDonationProgram(program))).fields).toEqual({ endsAt: { code: 'in_past' } });
  await gatewaySays('paid', gift);
  expect((await admin.listDonationPrograms()).items).toMatchObject([{ collected: 20_000 }]);
});

test('a paused program, or the feature turned off, takes nothing', async () => {
  const { id, mother, admin, give } = await donationSchool();
  await admin.changeDonationProgram({ id, ...program, active: false });
  expect((await mother.listDonations()).items).toEqual([]);
  expect((await refusal(give(20_000))).code).toBe('donation_ended');

  await admin.setFlag({ key: 'donations', enabled: false });
  expect((await refusal(mother.listDonations())).httpStatus).toBe(403);
  expect((await refusal(give(20_000))).code).toBe('feature_off');
});

test('verify finds a total that its donations do not bear out', async () => {
  const { school, id } = await donationSchool();
  const setCollected = (collected) => school.db.updateTable('donationPrograms').set({ collected }).execute();
  await setCollected(1);
  expect(await ledgerFaults(school.db)).toEqual([expect.stringContaining(id)]);
  await setCollected(0);
});
