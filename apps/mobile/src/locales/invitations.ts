import type { Wording } from './wording';

export const invitations = {
  title: ['Undangan SMS', 'Text invitations'],
  entryHint: [
    'Kirim tautan ke keluarga yang belum terhubung',
    'Send a link to families that have not linked',
  ],
  stage: {
    linked: ['Sudah terhubung', 'Linked'],
    sent: ['Terkirim, belum terhubung', 'Sent, not linked yet'],
    waiting: ['Menunggu dikirim', 'Waiting to be sent'],
    failed: ['Gagal dikirim', 'Could not be sent'],
    unsent: ['Belum diundang', 'Not invited yet'],
    noNumber: ['Tanpa nomor HP', 'No number to text'],
  },
  state: {
    sent: ['terkirim {{when}}', 'sent {{when}}'],
    waiting: ['menunggu sejak {{when}}', 'waiting since {{when}}'],
    failed: ['gagal {{when}}', 'failed {{when}}'],
    unsent: ['belum dikirimi', 'not texted'],
    outdated: ['tautannya tidak berlaku lagi', 'its link no longer works'],
    unlinked: ['tidak dikirimi: pernah diputuskan kantor', 'not texted: the office unlinked this person'],
    overused: [
      'tidak dikirimi: nomor ini dipakai banyak santri',
      'not texted: too many students have this number',
    ],
  },
  noneAtStage: ['Tidak ada santri di sini', 'No student is in this list'],
  noNumberHint: [
    'Ketuk santri untuk mengisi nomor HP walinya, atau impor daftar santri dengan kolom No HP Wali.',
    'Tap a student to add a guardian’s number, or import the roster with the column No HP Wali.',
  ],
  sentHint: [
    'Terkirim berarti gateway SMS sudah menerima pesannya, belum tentu sampai di HP.',
    'Sent means that the SMS gateway took the message. It may still not have reached the phone.',
  ],
  sample: ['Contoh pesan', 'A message as it will go'],
  siblingsHint: [
    'Tiap nomor mendapat satu pesan untuk semua anaknya, juga yang di kelas lain. Lembar kode yang sudah dicetak tetap berlaku.',
    'Each number gets one message for all its children, in other classes too. Printed slips keep working.',
  ],
  noLinks: [
    'Pesan berisi nomor induk dan kode untuk diketik. Agar berisi tautan, pengelola server perlu mengisi PUBLIC_URL.',
    'Messages hold a number and a code to type. For links, whoever runs the server has to set PUBLIC_URL.',
  ],
  remind: ['Ingatkan yang belum terhubung', 'Remind those who have not linked'],
  remindHint: [
    '{{count}} nomor dikirimi {{days}} hari lalu atau lebih',
    '{{count}} number was texted {{days}} or more days ago',
    '{{count}} numbers were texted {{days}} or more days ago',
  ],
  nothingDue: ['Tidak ada pesan yang perlu dikirim sekarang.', 'There is no message to send now.'],
  send: ['Kirim {{count}} pesan', 'Send {{count}} message', 'Send {{count}} messages'],
  question: ['Kirim {{count}} pesan?', 'Send {{count}} message?', 'Send {{count}} messages?'],
  cost: [
    'Pesantren membayar {{count}} SMS. Pesan di atas 160 karakter dihitung lebih dari satu.',
    'The school pays for {{count}} SMS. A message over 160 characters counts as more than one.',
  ],
  confirm: ['Kirim sekarang', 'Send now'],
  queued: ['{{count}} pesan masuk antrean', '{{count}} message is queued', '{{count}} messages are queued'],
  alreadySent: ['Semua undangan sudah dikirim sebelumnya', 'Every invitation had already been sent'],
  share: {
    title: ['Undang wali lain', 'Invite another guardian'],
    text: [
      'Siapa pun yang memegang tautan ini dapat melihat data anak Anda. Kirim hanya kepada ayah, ibu atau walinya, jangan ke grup. Anda akan dikabari saat ia terhubung.',
      'Whoever has this link can see your child’s records. Send it only to a parent or guardian, never to a group. You will be told when they link.',
    ],
    siblings: ['Sertakan saudaranya', 'Include siblings'],
    button: ['Bagikan tautan', 'Share the link'],
    message: [
      '{{school}}: lihat kabar {{names}} di {{link}}\nBerlaku sampai {{until}}. Khusus keluarga, jangan disebar.',
      '{{school}}: follow {{names}} at {{link}}\nValid until {{until}}. For the family only; please do not spread it.',
    ],
    copied: [
      'Pesan disalin. Tempelkan di WhatsApp atau SMS.',
      'The message was copied. Paste it into WhatsApp or a text.',
    ],
    copyByHand: [
      'Salin pesan ini, lalu kirim lewat WhatsApp atau SMS',
      'Copy this message, and send it by WhatsApp or text',
    ],
  },
} satisfies Wording;
