import Excel from 'exceljs';
import { expect, test } from 'vitest';
import { admissionSchool, january } from '../../../../test/admission';
import { billOrder, moneySchool } from '../../../../test/money';

async function rowsOf(bytes) {
  const workbook = await new Excel.Workbook().xlsx.load(bytes);
  const [, header, ...rows] = workbook.worksheets[0].getSheetValues();
  return rows.map((row) => Object.fromEntries(header.flatMap((title, column) => [[title, row[column]]])));
}

test('arrears are the bills past their due date, also while a checkout holds them', async () => {
  const { school, mother, finance, bills, pocket, pay, deposit } = await moneySchool();
  await pay(billOrder(bills));
  await deposit(pocket, 30_000);
  await mother.requestWithdrawal({ accountId: pocket.id, amount: 1_000 });
  expect(await finance.getFinanceSummary()).toEqual({
    waitingPayments: 1,
    openRefunds: 0,
    openWithdrawals: 1,
    arrearsTotal: 450_000,
    balancesTotal: 30_000,
  });

  school.clock.set('2027-01-25T23:59:00+07:00');
  expect(await rowsOf(await finance.exportArrears())).toMatchObject([
    { NIS: '0024017', Bulan: '2026-12', Jumlah: 450_000 },
    { NIS: 'Total', Jumlah: 450_000 },
  ]);
  school.clock.set('2027-01-26T00:00:00+07:00');
  expect((await finance.listArrears({ search: '0024' })).items).toMatchObject([
    { name: 'Ahmad Fauzan', billCount: 2, total: 950_000 },
  ]);
});

test('a month’s export holds what was confirmed in it at the school, with names as text', async () => {
  const { school, mother, finance, bills, pocket, pay, deposit } = await moneySchool();
  await school.db.updateTable('users').set({ name: '=1+1' }).where('id', '=', mother.id).execute();
  const { id } = await pay(billOrder(bills));
  await deposit(pocket, 1_000);
  school.clock.set('2027-02-01T00:30:00+07:00');
  await finance.confirmPayment({ id });
  await finance.reversePayment({ id: (await deposit(pocket, 2_000)).id, reason: 'Keliru' });

  expect(await rowsOf(await finance.exportPayments({ month: '2027-02' }))).toMatchObject([
    {
      Tanggal: '2027-02-01',
      NIS: '0024017',
      Pembayar: '=1+1',
      Rincian: '2026-12, 2027-01',
      Diterima: 950_000,
    },
    { Cara: 'Tunai', Rincian: 'Uang saku', Diterima: 0, Dikoreksi: 2_000, Catatan: 'Keliru' },
    { Tanggal: 'Total', Diterima: 950_000, Dikoreksi: 2_000 },
  ]);
  expect(await finance.getPaymentsReceived({ month: '2027-02' })).toEqual({ count: 1, total: 950_000 });
  expect(await finance.getPaymentsReceived({ month: '2027-01' })).toEqual({ count: 1, total: 1_000 });
  expect(await finance.getPaymentsReceived({ month: '2026-12' })).toEqual({ count: 0, total: 0 });
});

test('an admission payment names its child and its fee, until the family’s data is deleted', async () => {
  const { admin, finance, parent, payFee, acceptForm } = await admissionSchool();
  const { id, studentName } = await payFee(await acceptForm(), january.reRegisterFee);
  expect(studentName).toBe('Hafiz Ramadhan');
  expect((await finance.listDeskPayments({ view: 'all', search: 'hafiz' })).items).toHaveLength(2);
  expect(await rowsOf(await finance.exportPayments({ month: '2027-01' }))).toMatchObject([
    { Santri: 'Hafiz Ramadhan', Rincian: 'Biaya pendaftaran' },
    { Santri: 'Hafiz Ramadhan', Rincian: 'Biaya daftar ulang' },
    { Diterima: 3_750_000 },
  ]);

  await parent.requestDeletion();
  await admin.completeDeletion({ id: parent.id });
  expect((await finance.getPayment({ id })).studentName).toBeNull();
});
