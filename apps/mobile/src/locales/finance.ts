import type { Wording } from './wording';

export const finance = {
  payments: ['Konfirmasi pembayaran', 'Confirm payments'],
  findPayment: ['Cari kode atau nama', 'Search by reference or name'],
  view: {
    waiting: ['Menunggu', 'Waiting'],
    lapsed: ['Terhenti', 'Lapsed'],
    refunds: ['Pengembalian', 'Refunds'],
    all: ['Semua', 'All'],
  },
  emptyView: {
    waiting: ['Tidak ada pembayaran yang menunggu', 'No payment is waiting'],
    lapsed: ['Tidak ada yang gagal, batal atau kedaluwarsa', 'None has failed, expired or been cancelled'],
    refunds: ['Tidak ada uang yang perlu dikembalikan', 'Nothing needs a refund'],
    all: ['Belum ada pembayaran', 'No payments yet'],
  },
  queue: {
    waitingPayments: [
      '{{count}} pembayaran menunggu konfirmasi',
      '{{count}} payment to confirm',
      '{{count}} payments to confirm',
    ],
    openWithdrawals: [
      '{{count}} permintaan penarikan',
      '{{count}} withdrawal request',
      '{{count}} withdrawal requests',
    ],
    openRefunds: [
      '{{count}} pembayaran perlu dikembalikan',
      '{{count}} refund to make',
      '{{count}} refunds to make',
    ],
  },
  confirm: ['Uang sudah masuk', 'The money arrived'],
  confirmText: [
    'Pastikan {{amount}} dengan kode {{reference}} ada di mutasi rekening.',
    'Check that {{amount}} with the reference {{reference}} is on the statement.',
  ],
  fail: ['Tandai gagal', 'Mark as failed'],
  failText: [
    'Pembayaran {{amount}} ini ditutup, dan pembayarnya diberi tahu.',
    'This payment of {{amount}} is ended, and its payer is told.',
  ],
  refund: ['Sudah dikembalikan', 'Mark as refunded'],
  refundText: [
    'Catat bahwa {{amount}} sudah dikembalikan kepada pembayar.',
    'Record that {{amount}} was given back to the payer.',
  ],
  reverse: ['Koreksi', 'Reverse'],
  reversePaymentText: [
    'Pembayaran {{amount}} ini dianggap tidak pernah masuk, dan tidak dapat dikonfirmasi lagi.',
    'This payment of {{amount}} will count as never received, and can’t be confirmed again.',
  ],
  reverseEntryText: [
    '{{entry}} dibalik dengan catatan baru. Keduanya tetap terlihat.',
    '{{entry}} is undone by a new entry. Both stay visible.',
  ],

  noRequests: ['Tidak ada permintaan yang menunggu', 'No request is waiting'],
  approve: ['Setujui', 'Approve'],
  reject: ['Tolak', 'Reject'],
  payOut: ['Serahkan', 'Pay out'],
  payOutText: [
    'Serahkan {{amount}} kepada {{name}} setelah saldonya terpotong.',
    'Hand {{amount}} to {{name}} once the account is debited.',
  ],

  counter: ['Tagihan dan saldo santri', 'Bills and balances'],
  takeCash: ['Terima tunai', 'Take cash'],
  cancelsCheckout: ['Pembayaran yang menunggu akan dibatalkan', 'The pending payment will be cancelled'],
  cashDeposit: ['Setor tunai', 'Cash deposit'],
  spend: ['Catat belanja', 'Add spending'],
  spentOn: ['Untuk apa', 'What for'],
  setLimit: ['Atur batas', 'Set limit'],
  dailyLimit: ['Batas tarik per hari', 'Daily withdrawal limit'],
  freeze: ['Bekukan', 'Freeze'],
  activate: ['Aktifkan lagi', 'Reactivate'],
  close: ['Tutup rekening', 'Close account'],
  closeText: [
    'Seluruh saldo, {{amount}}, diserahkan kepada {{name}} atau walinya.',
    'The whole balance, {{amount}}, is paid out to {{name}} or a guardian.',
  ],

  arrears: ['Tunggakan', 'Arrears'],
  noArrears: ['Tidak ada tagihan yang lewat jatuh tempo', 'No bill is past its due date'],
  billCount: ['{{count}} tagihan', '{{count}} bill', '{{count}} bills'],
  exportArrears: ['Unduh tunggakan', 'Export arrears'],
  totals: ['Rekap keuangan', 'Totals and export'],
  balancesHeld: ['Uang saku dan tabungan semua santri', 'All students’ pocket money and savings'],
  confirmedPayments: ['Pembayaran yang diterima', 'Payments received'],
  paymentCount: ['{{count}} pembayaran', '{{count}} payment', '{{count}} payments'],

  billing: ['Tagihan bulanan', 'Monthly bills'],
  perStudent: ['SPP per santri', 'Tuition per student'],
  dueDate: ['Jatuh tempo', 'Due date'],
  duePassed: [
    'Tanggal ini sudah lewat, jadi tagihannya langsung menjadi tunggakan.',
    'This date has passed, so the bills will be in arrears at once.',
  ],
  preview: {
    atOwnRate: ['{{count}} dengan SPP khusus', '{{count}} at a special rate'],
    exempt: ['{{count}} dibebaskan', '{{count}} exempt'],
    alreadyBilled: ['{{count}} sudah ditagih', '{{count}} already billed'],
  },
  generate: ['Buat tagihan', 'Generate bills'],
  generateQuestion: ['Buat {{count}} tagihan?', 'Generate {{count}} bill?', 'Generate {{count}} bills?'],
  generateEffect: [
    '{{month}}, seluruhnya {{total}}. Para wali akan diberi tahu.',
    '{{month}}, {{total}} in all. The guardians will be told.',
  ],
  yesGenerate: ['Ya, buat', 'Yes, generate'],
  generated: ['{{count}} tagihan dibuat', '{{count}} bill generated', '{{count}} bills generated'],
  nothingToBill: ['Tidak ada santri yang belum ditagih', 'No student is left to bill'],
  void: ['Batalkan tagihan', 'Void the bills'],
  voidMonth: ['Batalkan tagihan {{month}}', 'Void the bills for {{month}}'],
  voidMonthText: ['Jika jumlah atau tanggalnya keliru', 'If the amount or the date was wrong'],
  voidMonthEffect: [
    '{{scope}}. Yang sudah lunas tidak berubah. Pembayaran yang masih menunggu ikut dibatalkan, jadi konfirmasikan dahulu yang uangnya sudah masuk.',
    '{{scope}}. Paid bills stay as they are. Pending payments are cancelled too, so first confirm those whose money has arrived.',
  ],
  voided: ['{{count}} tagihan dibatalkan', '{{count}} bill voided', '{{count}} bills voided'],
  checkoutsCancelled: [
    'Pembayaran yang menunggu dibatalkan, dan pembayarnya diberi tahu: {{names}}.',
    'Pending payments were cancelled, and their payers told: {{names}}.',
  ],
  rates: ['SPP khusus', 'Special tuition rates'],
  ratesText: ['Untuk beasiswa, keringanan atau pembebasan', 'For scholarships, discounts and exemptions'],
  noRates: ['Semua santri ditagih sama', 'Every student is billed alike'],
  perMonth: ['SPP per bulan', 'Tuition per month'],
  rateHint: [
    'Berlaku untuk tagihan berikutnya. Isi 0 untuk membebaskan.',
    'Applies to future bills. Enter 0 to exempt the student.',
  ],
  removeRate: ['Pakai SPP umum', 'Use the common amount'],

  destinations: ['Rekening pesantren', 'School’s accounts'],
  destinationsText: [
    'Pembayar mengirim uang ke rekening ini. Periksa nomornya dengan teliti.',
    'Payers send their money here. Check the number carefully.',
  ],
  noDestination: ['Belum diisi.', 'Not set yet.'],
  provider: { bank_transfer: ['Nama bank', 'Bank'], e_wallet: ['Nama layanan', 'Provider'] },
  accountNumber: ['Nomor tujuan', 'Account number'],
  accountName: ['Atas nama', 'Account holder'],
  removeDestination: [
    'Hapus rekening ini dari halaman pembayaran?',
    'Remove this account from the checkout page?',
  ],
} satisfies Wording;
