import { batchOutcomes } from './fileBatch';
import type { Wording } from './wording';

export const reports = {
  cards: {
    title: ['Terbitkan rapor', 'Publish reports'],
    publish: ['Terbitkan', 'Publish'],
    publishAll: ['Terbitkan semua kelas', 'Publish all classes'],
    publishClass: ['Terbitkan kelas {{name}}', 'Publish class {{name}}'],
    publishOne: ['Terbitkan dari data', 'Publish from the records'],
    publishQuestion: ['Terbitkan rapor {{name}}?', 'Publish the report for {{name}}?'],
    uploadQuestion: ['Terbitkan {{file}} untuk {{name}}?', 'Publish {{file}} for {{name}}?'],
    publishEffect: [
      'Wali langsung dapat membaca rapor {{term}}.',
      'Guardians can read the report for {{term}} at once.',
    ],
    replaceEffect: [
      'Rapor {{term}} yang sudah terbit diganti, dan wali melihatnya sebagai revisi.',
      'The published report for {{term}} is replaced, and guardians see it as a revision.',
    ],
    runEffect: [
      'Rapor yang isinya berubah terbit sebagai revisi. PDF unggahan tidak diganti.',
      'A card whose content has changed becomes a revision. Uploaded PDFs stay.',
    ],
    running: ['Menerbitkan: {{done}} dari {{total}}', 'Publishing: {{done}} of {{total}}'],
    finished: ['Selesai: {{done}} dari {{total}}', 'Finished: {{done}} of {{total}}'],
    mayLeave: [
      'Penerbitan tetap berjalan walau aplikasi ditutup.',
      'Publishing goes on if you close the app.',
    ],
    outcome: {
      published: ['terbit', 'published'],
      unchanged: ['tidak berubah', 'unchanged'],
      uploaded: ['unggahan tetap', 'kept as uploaded'],
      empty: ['tanpa data', 'without records'],
      failed: ['gagal, coba lagi', 'failed, try again'],
      withdrawn: ['ditarik', 'withdrawn'],
    },
    gradeCount: ['{{count}} nilai', '{{count}} grade', '{{count}} grades'],
    noNote: ['tanpa catatan', 'no note'],
    notPublished: ['Belum', 'Not yet'],
    published: ['Terbit', 'Published'],
    uploaded: ['Unggahan', 'Uploaded'],
    revision: ['Revisi {{number}}', 'Revision {{number}}'],
    viewPublished: ['Lihat rapor yang terbit', 'View the published report'],
    viewDraft: ['Lihat draf rapor', 'View a draft of the card'],
    draft: ['Draf', 'Draft'],
    draftHint: ['Dari data saat ini; wali tidak melihatnya', 'From today’s records; guardians don’t see it'],
    upload: ['Unggah PDF', 'Upload a PDF'],
    withdraw: ['Tarik', 'Withdraw'],
    withdrawOne: ['Tarik rapor', 'Withdraw the report'],
    withdrawQuestion: ['Tarik rapor {{name}}?', 'Withdraw the report for {{name}}?'],
    withdrawAll: ['Tarik rapor semua kelas', 'Withdraw all classes’ reports'],
    withdrawClass: ['Tarik rapor kelas {{name}}', 'Withdraw class {{name}}’s reports'],
    withdrawEffect: [
      'Rapor {{term}} dan pemberitahuannya hilang dari aplikasi keluarga. Salinan yang sudah mereka simpan di luar aplikasi tidak ikut terhapus. Jika diterbitkan lagi, rapor terbit sebagai revisi.',
      'The report for {{term}} and its notice leave the family’s app. A copy that they saved outside the app stays with them. Published again, it is a revision.',
    ],
    withdrawManyEffect: [
      'PDF unggahan dan rapor santri yang sudah keluar ikut ditarik. Penerbitan yang masih berjalan dihentikan.',
      'Uploaded PDFs and the reports of students who have left go too. Publishing that is under way stops.',
    ],
    withdrawn: ['{{count}} rapor ditarik', '{{count}} report withdrawn', '{{count}} reports withdrawn'],
    publishedOne: ['Rapor sudah terbit', 'The report is published'],
    sameAsBefore: ['Rapor yang sama sudah terbit', 'The same report is published already'],
  },
  gaps: {
    title: ['Yang belum lengkap', 'What is missing'],
    none: ['Catatan dan nilai sudah lengkap', 'No note or grade is missing'],
    note: ['Catatan wali kelas', 'Homeroom note'],
    grades: ['Semua nilai', 'All grades'],
    noClass: ['Tanpa kelas', 'No class'],
    noTeacher: ['Belum ada guru yang ditugaskan', 'No teacher is assigned'],
    teacher: ['Guru: {{names}}', 'Teacher: {{names}}'],
    count: ['{{count}} santri', '{{count}} student', '{{count}} students'],
    others: ['dan {{count}} lainnya', 'and {{count}} other', 'and {{count}} others'],
    soFar: [
      '{{count}} nilai masih sementara',
      '{{count}} grade is only so far',
      '{{count}} grades are only so far',
    ],
    warning: ['Rapor belum lengkap:', 'The cards are not complete:'],
    publishAnyway: ['Tetap terbitkan', 'Publish anyway'],
  },
  outdated: {
    title: ['Rapor yang perlu direvisi', 'Cards that are out of date'],
    pill: ['Perlu revisi', 'Out of date'],
    hint: [
      'Datanya berubah setelah rapor terbit. PDF unggahan tidak diperiksa.',
      'Their records changed after they were published. Uploaded PDFs are not checked.',
    ],
    none: ['Tidak ada rapor yang perlu direvisi', 'No card is out of date'],
    publish: ['Terbitkan {{count}} revisi', 'Publish {{count}} revision', 'Publish {{count}} revisions'],
  },
  print: {
    title: ['Cetak rapor sekelas', 'Print a class’s cards'],
    chooseClass: ['Pilih satu kelas dahulu', 'Choose one class first'],
    oneSided: ['Satu sisi', 'One-sided'],
    twoSided: ['Bolak-balik', 'Two-sided'],
    twoSidedHint: [
      'Diberi halaman kosong agar tiap rapor mulai di lembar baru',
      'With blank pages, so that each card starts on a new sheet',
    ],
  },
  upload: {
    title: ['Unggah banyak PDF', 'Upload many PDFs'],
    naming: ['Namai tiap PDF dengan NIS atau NISN', 'Name each PDF by NIS or NISN'],
    namingText: [
      'Misalnya 0024017.pdf atau Rapor 0024017 Ahmad Fauzan.pdf. Satu santri per berkas, paling besar 20 MB. Anda memeriksa hasilnya sebelum wali dapat membacanya.',
      'For example 0024017.pdf or Rapor 0024017 Ahmad Fauzan.pdf. One student per file, up to 20 MB. You check the matches before guardians can read them.',
    ],
    resumeHint: [
      'Jika unggahan terputus, pilih lagi PDF yang sama. Yang sudah terbit tidak dikirim ulang.',
      'If an upload is cut short, choose the same PDFs again. Those already published are not sent twice.',
    ],
    choose: ['Pilih PDF', 'Choose PDFs'],
    startOver: ['Pilih PDF lain', 'Choose other PDFs'],
    outcome: {
      ...batchOutcomes,
      unchanged: ['Terbit', 'Published'],
      unmatched: [
        'Tidak ada santri dengan nomor ini pada semester ini.',
        'No student of this term has this number.',
      ],
      wrong_type: ['Bukan PDF.', 'Not a PDF.'],
      too_large: ['Lebih besar dari 20 MB.', 'Larger than 20 MB.'],
    },
    progress: [
      '{{stored}} dari {{count}} rapor terbit',
      '{{stored}} of {{count}} report published',
      '{{stored}} of {{count}} reports published',
    ],
    noneMatched: ['Tidak ada PDF yang cocok', 'No PDF matches a student'],
    send: ['Terbitkan {{count}} rapor', 'Publish {{count}} report', 'Publish {{count}} reports'],
    resume: ['Terbitkan {{count}} rapor lagi', 'Publish {{count}} more', 'Publish {{count}} more'],
  },
  notes: {
    title: ['Catatan wali kelas', 'Homeroom notes'],
    saveAndView: ['Simpan dan lihat draf', 'Save and view the draft'],
    none: ['Belum ada catatan', 'No note yet'],
    label: ['Catatan untuk rapor', 'Note for the report card'],
    hint: [
      'Keluarga membacanya setelah rapor diterbitkan.',
      'The family reads it once the card is published.',
    ],
  },
} satisfies Wording;

export const reportErrorTexts = {
  not_the_lead: [
    'Catatan ini hanya ditulis oleh wali kelas atau admin.',
    'Only the class’s lead or an admin writes this note.',
  ],
  none_published: [
    'Belum ada rapor kelas ini yang terbit pada semester itu.',
    'This class has no published report for that term.',
  ],
  class_pdf_too_large: [
    'Rapor kelas ini terlalu besar untuk satu PDF (60 MB). Cetak satu per satu.',
    'This class’s reports are too large for one PDF (60 MB). Print them one by one.',
  ],
  nothing_to_report: [
    'Belum ada catatan santri ini pada semester itu.',
    'Nothing is recorded for this student in that term.',
  ],
} satisfies Wording;
