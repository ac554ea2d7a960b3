import { roleNames } from './roles';
import type { Wording } from './wording';

export const auth = {
  welcome: ['Selamat datang', 'Welcome'],
  welcomeText: [
    'Ikuti kabar putra-putri Anda di pesantren, dari mana saja.',
    'Follow your child’s life at the pesantren, from anywhere.',
  ],
  language: ['Bahasa', 'Language'],
  phone: ['Nomor HP', 'Phone number'],
  phoneHint: [
    'Kami mengirim kode masuk lewat SMS. Nomor luar negeri diawali tanda +.',
    'We text you a sign-in code. Start a foreign number with +.',
  ],
  sendCode: ['Kirim kode', 'Send code'],
  demoTitle: ['Pesantren demo', 'Demo school'],
  demoText: [
    'Semua data di sini rekaan. Pilih peran di bawah, lalu masuk dengan kode 000000 dan PIN 123456.',
    'All data here is made up. Choose a role below, then sign in with code 000000 and PIN 123456.',
  ],
  demoRole: ['Masuk sebagai', 'Sign in as'],
  role: roleNames,
  codeTitle: ['Masukkan kode', 'Enter the code'],
  codeText: [
    'Enam angka dikirim ke {{phone}} dan berlaku lima menit.',
    'Six digits were sent to {{phone}}. They last five minutes.',
  ],
  code: ['Kode SMS', 'One-time code'],
  resend: ['Kirim ulang kode', 'Send a new code'],
  resent: ['Kode baru sudah dikirim', 'A new code was sent'],
  haveCode: ['Saya sudah menerima kode', 'I have a code already'],
  resetTitle: ['Buat PIN baru', 'Set a new PIN'],
  resetText: [
    'PIN akun ini telah diatur ulang. Masukkan kode yang Anda terima, lalu buat PIN baru.',
    'This account’s PIN was reset. Enter the code that you were given, and choose a new PIN.',
  ],
  resetCode: ['Kode atur ulang', 'Reset code'],
  resetCodeHint: [
    'Delapan huruf dan angka, bukan kode SMS. Belum punya? Mintalah ke kantor pesantren.',
    'Eight letters and digits, not the texted code. If you have none, ask the school office.',
  ],
  accountTitle: ['Buat akun', 'Create your account'],
  accountText: [
    'PIN melindungi data santri dan setiap transaksi Anda.',
    'The PIN protects your child’s records and each of your transactions.',
  ],
  name: ['Nama lengkap', 'Full name'],
  newPin: ['PIN baru (6 angka)', 'New PIN (6 digits)'],
  repeatPin: ['Ulangi PIN', 'Repeat the PIN'],
  start: ['Mulai', 'Get started'],
  pinTitle: ['Masukkan PIN', 'Enter your PIN'],
  pinText: [
    'Lupa PIN? Kantor pesantren dapat mengaturnya ulang.',
    'Forgot it? The school office can reset it.',
  ],
  callOffice: ['Telepon kantor', 'Call the office'],
  noDialler: [
    'Perangkat ini tidak dapat menelepon. Nomornya {{phone}}.',
    'This device cannot make calls. The number is {{phone}}.',
  ],
  privacyPolicy: ['Kebijakan privasi', 'Privacy policy'],
  noBrowser: ['Tidak ada peramban untuk membuka halaman ini.', 'There is no browser to open this page.'],
  signOut: ['Keluar', 'Sign out'],
  signOutQuestion: ['Keluar dari akun ini?', 'Sign out of this account?'],
  signOutEffect: [
    'Data yang tersimpan di HP ini akan dihapus.',
    'The data kept on this phone will be erased.',
  ],
  signOutUnsent: [
    '{{count}} entri belum terkirim dan akan hilang.',
    '{{count}} entry has not been sent and will be lost.',
    '{{count}} entries have not been sent and will be lost.',
  ],
} satisfies Wording;

export const authErrorTexts = {
  wrong_code: ['Kode salah atau sudah kedaluwarsa.', 'The code is wrong or has expired.'],
  code_used_up: [
    'Kode ini sudah kedaluwarsa atau terlalu sering salah. Ketuk Kirim ulang kode.',
    'This code has expired or had too many wrong tries. Tap Send a new code.',
  ],
  pin_unchanged: ['PIN baru harus berbeda dari PIN lama.', 'The new PIN must differ from the old one.'],
  pin_required: ['Masukkan PIN Anda dahulu.', 'Enter your PIN first.'],
  pin_token_invalid: ['Masukkan PIN Anda sekali lagi.', 'Enter your PIN once more.'],
  pin_already_set: ['Akun ini sudah memiliki PIN.', 'This account already has a PIN.'],
  pin_not_set: ['Akun ini belum memiliki PIN.', 'This account has no PIN yet.'],
  wrong_pin: ['PIN salah. Sisa {{attemptsLeft}} percobaan.', 'Wrong PIN. Attempts left: {{attemptsLeft}}.'],
  reset_code_needed: [
    'Akun ini tidak punya kode yang masih berlaku. Mintalah kode baru ke kantor pesantren.',
    'This account has no code that is still valid. Ask the school office for a new one.',
  ],
  wrong_reset_code: [
    'Kode atur ulang salah. Sisa {{attemptsLeft}} percobaan.',
    'Wrong reset code. Attempts left: {{attemptsLeft}}.',
  ],
  too_many_pin_checks: [
    'PIN dimasukkan {{limit}} kali dalam semenit. Tunggu sebentar, lalu coba lagi.',
    'The PIN was entered {{limit}} times within a minute. Wait a moment and try again.',
  ],
  pin_locked: [
    'PIN terkunci selama 30 menit karena lima kali salah. Terbuka lagi: {{lockedUntil}}.',
    'The PIN is locked for 30 minutes after five wrong entries. It unlocks: {{lockedUntil}}.',
  ],
  pin_reset_needed: [
    'Terlalu banyak PIN salah. Minta kantor pesantren mengatur ulang PIN Anda.',
    'Too many wrong PINs. Ask the school office to reset your PIN.',
  ],
  too_many_codes: [
    'Terlalu sering meminta kode. Coba lagi: {{retryAt}}. Agar lebih cepat, beralihlah antara Wi-Fi dan data seluler, atau hubungi kantor pesantren.',
    'Too many codes were requested. Try again: {{retryAt}}. To get in sooner, switch between Wi-Fi and mobile data, or call the school office.',
  ],
  code_not_sent: ['SMS gagal dikirim. Coba lagi.', 'The text message could not be sent. Try again.'],
} satisfies Wording;
