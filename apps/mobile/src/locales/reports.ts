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
    gradesMissing: [
      'Ada santri yang belum punya nilai pada semester ini.',
      'Some students have no grades for this term.',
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
  nothing_to_report: [
    'Belum ada catatan santri ini pada semester itu.',
    'Nothing is recorded for this student in that term.',
  ],
} satisfies Wording;
