import type { FaultCode } from '@pesantren/contract';
import type { Phrase, Wording } from './wording';

/** A refusal's details fill the blanks: instants as school time, and byte counts as megabytes. */
export const coreErrorTexts = {
  unreachable: [
    'Server tidak terjangkau. Periksa sinyal Anda, lalu coba lagi.',
    'The server cannot be reached. Check your signal and try again.',
  ],
  not_a_pdf: ['Berkas ini bukan PDF, atau tidak utuh.', 'This file is not a PDF, or it is damaged.'],
  empty_file: ['Berkas ini kosong. Pilih berkas lain.', 'This file is empty. Choose another.'],
  pdf_needs_password: [
    'PDF ini dikunci dengan kata sandi, jadi pembaca tidak dapat membukanya. Simpan salinan tanpa kata sandi.',
    'This PDF needs a password, so readers could not open it. Save a copy without one.',
  ],
  pdf_too_heavy: [
    'PDF ini terlalu berat untuk dibaca. Pecah, atau cetak ulang menjadi PDF baru.',
    'This PDF is too heavy to read. Split it, or print it to a new PDF.',
  ],
  recorded_earlier: [
    'Isian sebelumnya sudah tercatat. Yang ini tidak dicatat.',
    'Your earlier entry is recorded. This one was not.',
  ],
  pdf_unpacks_too_large: [
    'Isi PDF ini melebihi 100 MB setelah dibuka. Cetak ulang menjadi PDF baru.',
    'This PDF unpacks to more than 100 MB. Print it to a new PDF.',
  ],
  too_many_changes: [
    'Satu akun dapat melakukan ini {{limit}} kali sehari. Coba lagi besok.',
    'One account can do this {{limit}} times a day. Try again tomorrow.',
  ],
  too_many_files: [
    'Terlalu banyak berkas Anda yang masih diproses. Coba lagi setelah selesai.',
    'Too many of your files are under way. Try again once they are done.',
  ],
  server_busy: [
    'Antrean berkas di server sedang penuh. Coba lagi satu menit lagi.',
    'Too many files are waiting for the server. Try again in a minute.',
  ],
  unexpected: ['Terjadi kesalahan. Coba lagi.', 'Something went wrong. Try again.'],
  bad_request: ['Permintaan tidak terbaca. Coba lagi.', 'The request could not be read. Try again.'],
  idempotency_key_needed: [
    'Permintaan tidak lengkap. Perbarui aplikasi.',
    'The request was incomplete. Update the app.',
  ],
  idempotency_key_reused: [
    'Ini berbeda dari yang tadi dikirim. Periksa yang sudah tercatat, lalu ulangi.',
    'This differs from what was sent before. Check what was recorded, then try again.',
  ],
  app_outdated: [
    'Versi aplikasi ini sudah terlalu lama. Perbarui aplikasi, atau muat ulang halaman jika memakai peramban.',
    'This version of the app is too old. Update the app, or reload the page if you use a browser.',
  ],
  unauthenticated: ['Silakan masuk kembali.', 'Please sign in again.'],
  forbidden: ['Peran Anda tidak mengizinkan tindakan ini.', 'Your role does not allow this.'],
  feature_off: ['Tidak tersedia untuk akun Anda.', 'Not available for your account.'],
  not_author: [
    'Hanya pencatat atau admin yang dapat mengubah catatan ini.',
    'Only its author or an admin can change this record.',
  ],
  not_found: [
    'Data tidak ditemukan, atau tidak lagi dapat Anda lihat.',
    'This was not found, or is no longer open to you.',
  ],
  wrong_status: [
    'Statusnya sudah berubah, jadi langkah ini tidak dapat dilakukan.',
    'Its status has changed, so this step is not possible.',
  ],
  too_large: ['Ukurannya melebihi batas {{limitBytes}}.', 'It is larger than the limit of {{limitBytes}}.'],
  invalid_input: ['Ada isian yang tidak sah.', 'Something that was entered is not valid.'],
  server_error: ['Server sedang bermasalah. Coba lagi.', 'The server ran into a problem. Try again.'],
  unavailable: [
    'Server sedang tidak siap. Coba lagi sebentar lagi.',
    'The server is not ready. Try again shortly.',
  ],
  disk_full: [
    'Penyimpanan server penuh. Beri tahu kantor pesantren, lalu coba lagi nanti.',
    'The server’s disk is full. Tell the school office, and try again later.',
  ],
  disk_failing: [
    'Penyimpanan server bermasalah. Beri tahu kantor pesantren, lalu coba lagi nanti.',
    'The server’s disk is not working. Tell the school office, and try again later.',
  ],
} satisfies Wording;

export const fault = {
  required: ['Wajib diisi.', 'This is required.'],
  invalid: ['Isian ini tidak sah.', 'This is not valid.'],
  unknown_field: [
    'Ada isian yang tidak dikenal server. Perbarui aplikasi.',
    'The server does not know one of the fields. Update the app.',
  ],
  not_a_choice: ['Pilih salah satu.', 'Choose one.'],
  not_a_number: ['Isi dengan angka.', 'Enter a number.'],
  not_whole: ['Isi dengan bilangan bulat.', 'Enter a whole number.'],
  too_long: ['Paling banyak {{limit}} karakter.', 'At most {{limit}} characters.'],
  too_small: ['Paling sedikit {{limit}}.', 'At least {{limit}}.'],
  too_large: ['Paling banyak {{limit}}.', 'At most {{limit}}.'],
  not_above: ['Harus lebih dari {{limit}}.', 'Must be more than {{limit}}.'],
  too_few: ['Isi paling sedikit {{limit}}.', 'Enter at least {{limit}}.'],
  too_many: ['Paling banyak {{limit}} entri.', 'At most {{limit}} entries.'],
  too_precise: ['Paling banyak {{limit}} angka di belakang koma.', 'At most {{limit}} decimals.'],
  repeated: ['Ada isian yang berulang.', 'An entry is repeated.'],
  digits: ['Isi dengan {{limit}} angka.', 'Enter {{limit}} digits.'],
  bad_phone: [
    'Nomor telepon tidak sah. Contoh: 0812 3456 7890.',
    'This is not a phone number. Example: 0812 3456 7890.',
  ],
  bad_date: ['Pilih tanggal yang sah.', 'Choose a valid date.'],
  bad_month: ['Pilih bulan yang sah.', 'Choose a valid month.'],
  bad_time: ['Pilih jam yang sah.', 'Choose a valid time.'],
  bad_instant: ['Pilih tanggal dan jam.', 'Choose a date and a time.'],
  bad_term: ['Pilih semester yang sah.', 'Choose a valid term.'],
  bad_link_code: ['Kode terdiri atas 8 huruf dan angka.', 'The code has 8 letters and digits.'],
  in_future: ['Tidak boleh di masa depan.', 'This cannot be in the future.'],
  unlikely_age: [
    'Periksa tahunnya: usia harus 2 sampai 70 tahun.',
    'Check the year: the age must be 2 to 70.',
  ],
  in_past: ['Waktu ini sudah lewat.', 'This time has passed.'],
  before_start: ['Harus sesudah awalnya.', 'This must come after the start.'],
  before_last_entry: [
    'Tidak boleh sebelum kunjungan atau perkembangan terakhir.',
    'This must not be before the last visit or follow-up.',
  ],
  after_next_entry: [
    'Tidak boleh setelah perkembangan atau catatan sembuh.',
    'This must not be after a follow-up or the recovery.',
  ],
  too_many_days: ['Paling jauh {{limit}} hari ke depan.', 'At most {{limit}} days ahead.'],
  period_too_long: ['Paling lama {{limit}} hari.', 'The period can be {{limit}} days at most.'],
  past_surah_end: ['Surah ini hanya {{limit}} ayat.', 'This surah has only {{limit}} verses.'],
  not_whole_juz: ['Ujian tasmi’ mencakup juz yang utuh.', 'A tasmi’ exam covers whole juz.'],
  consent_needed: ['Persetujuan Anda diperlukan.', 'Your consent is needed.'],
  mismatch: ['Isian tidak sama.', 'The entries do not match.'],
} satisfies Record<FaultCode, Phrase>;
