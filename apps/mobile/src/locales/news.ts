import type { Wording } from './wording';

export const news = {
  tab: ['Berita', 'News'],
  latest: ['Pengumuman terbaru', 'Latest announcements'],
  type: {
    announcement: ['Pengumuman', 'Announcement'],
    news: ['Berita', 'News'],
    schedule: ['Jadwal', 'Schedule'],
  },
  empty: ['Belum ada kabar', 'No news yet'],
  emptyText: [
    'Pengumuman, berita dan jadwal dari pesantren akan muncul di sini.',
    'The school’s announcements, news and schedules will appear here.',
  ],
  posted: ['Terbit: {{day}}', 'Posted: {{day}}'],
  edited: ['diubah {{when}}', 'edited {{when}}'],
  write: ['Tulis pengumuman', 'Write an announcement'],
  edit: ['Ubah tulisan', 'Edit this item'],
  kind: ['Jenis', 'Type'],
  title: ['Judul', 'Title'],
  body: ['Isi', 'Text'],
  eventDate: ['Tanggal kegiatan', 'Date of the event'],
  push: ['Kirim pemberitahuan', 'Send a notice'],
  pushHint: [
    'Masuk ke kotak pemberitahuan semua pembaca. HP tidak berbunyi saat aplikasi tertutup.',
    'Goes to every reader’s inbox. Phones do not ring while the app is closed.',
  ],
  publish: ['Terbitkan', 'Publish'],
  published: ['Sudah terbit di tab Berita', 'Published on the News tab'],
  withdraw: ['Tarik tulisan', 'Withdraw'],
  withdrawQuestion: ['Tarik tulisan ini?', 'Withdraw this item?'],
  withdrawEffect: [
    'Tulisan dihapus dari Berita dan dari semua kotak pemberitahuan.',
    'It is removed from News and from every inbox.',
  ],
  gone: ['Tulisan ini sudah ditarik pesantren', 'The school has withdrawn this item'],
  withdrawn: ['Tulisan sudah ditarik', 'Withdrawn'],
} satisfies Wording;
