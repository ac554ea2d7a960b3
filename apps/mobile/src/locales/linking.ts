import type { Wording } from './wording';

export const linking = {
  title: ['Hubungkan santri', 'Link a student'],
  text: [
    'Pindai lembar kode dari pesantren, atau ketik nomor induk dan kodenya.',
    'Scan the school’s code slip, or type the student number and the code.',
  ],
  scan: ['Pindai kode QR', 'Scan the QR code'],
  scanHint: ['Arahkan kamera ke kode QR pada lembar.', 'Point the camera at the QR code on the slip.'],
  notASlip: ['Itu bukan kode QR dari lembar pesantren.', 'That is not the QR code of a school slip.'],
  noCamera: [
    'Kamera tidak dapat dibuka. Izinkan kamera di pengaturan HP, atau ketik kodenya.',
    'The camera could not be opened. Allow it in the phone’s settings, or type the code.',
  ],
  studentNo: ['Nomor induk santri', 'Student number'],
  code: ['Kode penghubung', 'Linking code'],
  demoHint: [
    'Demo: coba nomor 0024099 dengan kode K7MP-4XRA.',
    'Demo: try number 0024099 with code K7MP-4XRA.',
  ],
  relation: ['Hubungan dengan santri', 'Relation to the student'],
  consent: [
    'Saya wali santri ini dan menyetujui pengolahan datanya oleh pesantren.',
    'I am this student’s guardian, and agree to the school processing their data.',
  ],
  submit: ['Hubungkan', 'Link'],
  linked: ['{{name}} sudah terhubung', '{{name}} is now linked'],
} satisfies Wording;
