import type { Wording } from './wording';

const pending = ['Menunggu', 'Pending'] as const;
const pendingAdvice = [
  'Menunggu transfer dan konfirmasi bagian keuangan. Halaman ini berubah sendiri.',
  'Waiting for the transfer, and for the finance desk to confirm it. This screen updates by itself.',
] as const;
const lateMoney = [
  'Jika uangnya sudah dikirim, bagian keuangan masih dapat mengonfirmasinya dengan kode pembayaran ini.',
  'If the money was sent, the finance desk can still confirm it by this reference.',
] as const;

export const money = {
  amountExample: ['Tulis seperti 50000 atau 50.000.', 'Write it like 50000 or 50.000.'],
  bills: ['Tagihan', 'Bills'],
  unpaidTotal: ['Belum lunas', 'Unpaid'],
  owed: ['Perlu dibayar', 'To be paid'],
  earlierBills: ['Tagihan sebelumnya', 'Earlier bills'],
  allSettled: ['Semua tagihan lunas', 'All bills settled'],
  allSettledText: ['Tagihan baru akan muncul di sini.', 'New bills will appear here.'],
  chooseAll: ['Pilih semua', 'Select all'],
  chosenTotal: ['Total {{count}} tagihan', 'Total of {{count}} bill', 'Total of {{count}} bills'],
  dueOn: ['Jatuh tempo {{date}}', 'Due {{date}}'],
  overdue: ['Terlambat', 'Overdue'],
  tuitionFor: ['SPP {{months}}', 'Tuition for {{months}}'],
  billStatus: {
    unpaid: ['Belum bayar', 'Unpaid'],
    pending,
    paid: ['Lunas', 'Paid'],
    void: ['Dibatalkan', 'Void'],
  },

  pay: ['Bayar', 'Pay'],
  payAmount: ['Bayar {{amount}}', 'Pay {{amount}}'],
  payHint: [
    'Setelah PIN dimasukkan, halaman pembayaran terbuka dengan nomor tujuannya. Waktu Anda 24 jam.',
    'After your PIN, the checkout page opens and shows where to send the money. You have 24 hours.',
  ],
  method: ['Cara bayar', 'Payment method'],
  methods: {
    bank_transfer: ['Transfer bank', 'Bank transfer'],
    e_wallet: ['Dompet digital', 'E-wallet'],
    cash: ['Tunai', 'Cash'],
  },
  unfinished: ['Pembayaran yang belum selesai', 'Unfinished payments'],
  unanswered: [
    'Jawaban server tidak sampai. Masukkan PIN lagi untuk mengulang: transaksi ini tidak akan tercatat dua kali.',
    'The server’s answer did not arrive. Enter your PIN to try again: this will not be counted twice.',
  ],
  offline: ['Transaksi tidak dapat dilakukan selama luring.', 'Money can’t be paid or moved while offline.'],
  unverified: {
    none: [
      'Verifikasi identitas Anda dahulu untuk membayar atau memindahkan uang.',
      'Verify your identity before you pay or move money.',
    ],
    pending: [
      'Identitas Anda sedang diperiksa. Transaksi terbuka setelah disetujui.',
      'Your identity is being checked. Money actions unlock once it is approved.',
    ],
    rejected: [
      'Verifikasi identitas Anda ditolak. Kirim ulang untuk dapat bertransaksi.',
      'Your identity check was rejected. Send it again to pay or move money.',
    ],
  },

  payment: ['Pembayaran', 'Payment'],
  history: ['Riwayat pembayaran', 'Payment history'],
  noPayments: ['Belum ada pembayaran', 'No payments yet'],
  noPaymentsText: [
    'Setiap pembayaran Anda akan tercatat di sini.',
    'Each payment that you make will be listed here.',
  ],
  purpose: {
    topup: ['Setoran', 'Deposit'],
    donation: ['Donasi', 'Donation'],
    admission: ['Pendaftaran', 'Admission'],
  },
  variant: {
    pocket: ['Setoran uang saku', 'Pocket money deposit'],
    savings: ['Setoran tabungan', 'Savings deposit'],
    registration: ['Biaya pendaftaran', 'Registration fee'],
    re_registration: ['Biaya daftar ulang', 'Re-registration fee'],
  },
  paymentStatus: {
    created: pending,
    pending,
    paid: ['Diterima', 'Paid'],
    failed: ['Gagal', 'Failed'],
    expired: ['Kedaluwarsa', 'Expired'],
    cancelled: ['Dibatalkan', 'Cancelled'],
    reversed: ['Dikoreksi', 'Reversed'],
  },
  paymentAdvice: {
    created: pendingAdvice,
    pending: pendingAdvice,
    paid: ['Pesantren sudah menerima pembayaran ini.', 'The school has received this payment.'],
    failed: lateMoney,
    expired: lateMoney,
    cancelled: lateMoney,
    reversed: [
      'Pembayaran ini tercatat keliru dan tidak lagi dihitung.',
      'This payment was recorded by mistake, and no longer counts.',
    ],
  },
  reference: ['Kode pembayaran', 'Payment reference'],
  payBefore: ['Bayar sebelum', 'Pay before'],
  reason: ['Alasan', 'Reason'],
  applicant: ['Calon santri', 'Applicant'],
  payer: ['Pembayar', 'Payer'],
  createdAt: ['Dibuat', 'Started'],
  paidAt: ['Dikonfirmasi', 'Confirmed'],
  openCheckout: ['Buka halaman bayar', 'Open the checkout'],
  noBrowser: ['Peramban tidak dapat dibuka di HP ini.', 'No browser could be opened on this phone.'],
  cancelPayment: ['Batalkan pembayaran', 'Cancel the payment'],
  cancelPaymentEffect: [
    'Jangan batalkan jika uangnya sudah dikirim.',
    'Don’t cancel if the money has already been sent.',
  ],
  yesCancel: ['Ya, batalkan', 'Yes, cancel'],
  refundOf: ['Kelebihan {{amount}}', 'Refund {{amount}}'],
  refundDue: [
    'Bagian ini tidak terpakai saat uangnya tiba. Bagian keuangan akan mengembalikannya.',
    'This part could no longer be used when the money arrived. The finance desk will give it back.',
  ],
  refundedAt: ['Sudah dikembalikan {{when}}.', 'Given back {{when}}.'],

  wallet: ['Dompet', 'Wallet'],
  account: { pocket: ['Uang saku', 'Pocket money'], savings: ['Tabungan', 'Savings'] },
  hold: {
    frozen: ['{{account}} dibekukan', '{{account}}: frozen'],
    closed: ['{{account}} sudah ditutup', '{{account}}: closed'],
  },
  balance: ['Saldo', 'Balance'],
  balanceIs: ['Saldo {{amount}}', 'Balance {{amount}}'],
  limitIs: ['Batas tarik {{amount}} per hari', 'Withdrawal limit {{amount}} a day'],
  amount: ['Jumlah', 'Amount'],
  deposit: ['Setor', 'Deposit'],
  depositText: [
    'Saldo sekarang {{amount}}. Setoran masuk setelah pembayarannya dikonfirmasi.',
    'The balance is {{amount}}. A deposit is added once its payment is confirmed.',
  ],
  transfer: ['Kirim ke santri', 'Transfer to student'],
  transferText: [
    'Dari tabungan ({{amount}}) ke uang saku {{name}}.',
    'From savings ({{amount}}) to {{name}}’s pocket money.',
  ],
  transferred: ['Uang saku sudah bertambah', 'Moved to pocket money'],
  withdraw: ['Tarik tunai', 'Withdraw'],
  withdrawText: [
    'Saldo {{amount}}. Setelah disetujui, uangnya diambil di bagian keuangan.',
    'The balance is {{amount}}. Once approved, the cash is collected at the finance desk.',
  ],
  requestSent: ['Permintaan penarikan terkirim', 'The withdrawal request was sent'],
  requests: ['Permintaan penarikan', 'Withdrawal requests'],
  noRequests: ['Belum ada permintaan penarikan', 'No withdrawal requests yet'],
  notCollected: ['{{amount}} belum diambil', '{{amount}} not collected yet'],
  collectAtDesk: ['Ambil di bagian keuangan', 'Collect it at the finance desk'],
  cancelRequest: ['Batalkan permintaan', 'Cancel the request'],
  requestStatus: {
    requested: ['Diajukan', 'Requested'],
    approved: ['Disetujui', 'Approved'],
    rejected: ['Ditolak', 'Rejected'],
    paid: ['Sudah diambil', 'Paid out'],
    cancelled: ['Dibatalkan', 'Cancelled'],
    reversed: ['Dikoreksi', 'Reversed'],
  },
  entries: ['Riwayat transaksi', 'Transactions'],
  noEntries: ['Belum ada transaksi', 'No transactions yet'],
  noEntriesText: [
    'Setoran dan pengeluaran akan tercatat di sini.',
    'Deposits and spending will be listed here.',
  ],
  wasReversed: ['dikoreksi', 'reversed'],
  entry: {
    deposit: ['Setoran', 'Deposit'],
    transfer_in: ['Dari tabungan', 'From savings'],
    transfer_out: ['Ke uang saku', 'To pocket money'],
    withdraw: ['Penarikan tunai', 'Cash withdrawal'],
    spend: ['Belanja', 'Spending'],
    reversal_in: ['Koreksi masuk', 'Reversing credit'],
    reversal_out: ['Koreksi keluar', 'Reversing debit'],
  },
} satisfies Wording;

export const moneyErrorTexts = {
  identity_not_verified: money.unverified.none,
  own_money: [
    'Uang Anda sendiri dan anak Anda harus ditangani petugas lain.',
    'A colleague must handle your own money and your children’s.',
  ],
  bill_not_payable: [
    'Ada tagihan yang sedang dibayar, sudah lunas, atau dibatalkan. Periksa daftar tagihan.',
    'One of the bills is being paid, is paid, or was voided. Check the list of bills.',
  ],
  payment_in_progress: [
    'Biaya ini masih punya pembayaran yang belum selesai. Lanjutkan atau batalkan dahulu.',
    'This charge has an unfinished payment. Resume or cancel it first.',
  ],
  account_frozen: ['Rekening dibekukan: {{reason}}', 'The account is frozen: {{reason}}'],
  account_closed: ['Rekening sudah ditutup.', 'The account is closed.'],
  already_refunded: [
    'Sebagian sudah dikembalikan, jadi pembayaran ini tidak dapat dikoreksi.',
    'Part of this payment was refunded, so it can’t be reversed.',
  ],
  student_still_enrolled: [
    'Rekening hanya dapat ditutup setelah santri lulus atau keluar.',
    'An account is closed only once the student has left.',
  ],
  amount_mismatch: [
    'Jumlahnya berubah menjadi {{due}}. Kembali, lalu ulangi.',
    'The amount has changed to {{due}}. Go back and start again.',
  ],
  bills_of_two_students: [
    'Satu pembayaran hanya untuk tagihan satu santri.',
    'One payment covers the bills of one student.',
  ],
  pocket_money_only: ['Ini hanya berlaku untuk uang saku.', 'This is possible only with pocket money.'],
  exceeds_balance: [
    'Jumlah melebihi saldo. Tersedia {{available}}.',
    'The amount exceeds balance. Available: {{available}}.',
  ],
  exceeds_daily_limit: [
    'Jumlah melebihi batas harian. Sisa hari ini {{available}}.',
    'The amount exceeds the daily limit. Left today: {{available}}.',
  ],
  checkout_not_opened: [
    'Penyedia pembayaran tidak menjawab. Tidak ada uang yang terpotong.',
    'The payment provider did not answer. Nothing was charged.',
  ],
} satisfies Wording;
