import { schoolDate, schoolTime, zoneLabel } from '@pesantren/contract';
import { sql } from 'kysely';
import type { Handlers } from '../../../access/handlers';
import type { FileReply } from '../../../platform/files';
import { type SheetCell, writeSpreadsheet } from '../../../tools/spreadsheets/write';
import { selectPayments } from '../payments/queries';
import { confirmedIn, overdueBills } from './lists';

// Sheets are in Indonesian, the language of the school's books.
const words: Record<string, string> = {
  bill: 'SPP',
  topup: 'Setoran',
  donation: 'Donasi',
  admission: 'Pendaftaran',
  bank_transfer: 'Transfer bank',
  e_wallet: 'Dompet digital',
  cash: 'Tunai',
  pocket: 'Uang saku',
  savings: 'Tabungan',
  registration: 'Biaya pendaftaran',
  re_registration: 'Biaya daftar ulang',
  paid: 'Lunas',
  reversed: 'Dikoreksi',
  unpaid: 'Belum dibayar',
  pending: 'Menunggu konfirmasi',
};
const worded = (code: string) => words[code] ?? '';

/** A column that holds rupiah, which the sheet's last row adds up. */
interface AmountColumn<T> {
  sums: (row: T) => number;
}

function sheetOf<T>(
  name: string,
  rows: T[],
  columns: Record<string, ((row: T) => SheetCell) | AmountColumn<T>>,
): Promise<FileReply> {
  const cells = Object.values(columns);
  const [, ...totals] = cells.map((cell) =>
    'sums' in cell ? rows.reduce((total, row) => total + cell.sums(row), 0) : null,
  );
  return writeSpreadsheet(name, Object.keys(columns), [
    ...rows.map((row) => cells.map((cell) => ('sums' in cell ? cell.sums(row) : cell(row)))),
    ['Total', ...totals],
  ]);
}

export const deskExportHandlers = {
  async exportPayments(call) {
    const { timeZone } = call.school;
    const { month } = call.input;
    const payments = await selectPayments(call.db)
      .select(['studentNo', 'class'])
      .select(
        sql<
          string | null
        >`(select string_agg(b.period, ', ' order by b.period) from "paymentBills" l join bills b on b.id = l."billId" where l."paymentId" = payments.id)`.as(
          'periods',
        ),
      )
      .where(confirmedIn(call, month))
      .orderBy('paidAt')
      .orderBy('payments.id')
      .$narrowType<{ paidAt: string }>()
      .execute();
    return sheetOf(`pembayaran-${month}`, payments, {
      Tanggal: (row) => schoolDate(row.paidAt, timeZone),
      [`Jam (${zoneLabel(timeZone)})`]: (row) => schoolTime(row.paidAt, timeZone),
      Kode: (row) => row.reference,
      NIS: (row) => row.studentNo,
      Santri: (row) => row.studentName,
      Kelas: (row) => row.class,
      Pembayar: (row) => row.payerName,
      Keperluan: (row) => worded(row.purpose),
      Rincian: (row) => row.periods ?? (row.subject || worded(row.variant)),
      Cara: (row) => worded(row.method),
      Status: (row) => worded(row.status),
      // A reversed payment's money never came, so it stays out of the column that the bank statement must match.
      Diterima: { sums: (row) => row.appliedAmount + row.refundAmount },
      'Belum dikembalikan': { sums: (row) => (row.refundedAt ? 0 : row.refundAmount) },
      'Sudah dikembalikan': { sums: (row) => (row.refundedAt ? row.refundAmount : 0) },
      Dikoreksi: { sums: (row) => (row.status === 'reversed' ? row.amount : 0) },
      Catatan: (row) => row.note,
    });
  },

  async exportArrears(call) {
    const bills = await overdueBills(call)
      .select(['studentNo', 'name', 'class', 'period', 'dueDate', 'bills.status', 'amount'])
      .orderBy('class')
      .orderBy('name')
      .orderBy('studentNo')
      .orderBy('period')
      .execute();
    return sheetOf(`tunggakan-${call.today}`, bills, {
      NIS: (row) => row.studentNo,
      Santri: (row) => row.name,
      Kelas: (row) => row.class,
      Bulan: (row) => row.period,
      'Jatuh tempo': (row) => row.dueDate,
      Status: (row) => worded(row.status),
      Jumlah: { sums: (row) => row.amount },
    });
  },
} satisfies Partial<Handlers>;
