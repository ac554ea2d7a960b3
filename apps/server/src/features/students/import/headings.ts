/** `NIS*`, `N I S` and ` Nis (wajib)` are one heading. */
export const plainWords = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

const PUPIL = '(santri|santriwati|siswa|murid|pesertadidik)';

const headings = {
  studentNo: `nis(lokal|m|${PUPIL})?|nipd|(no|nomor|nomer)(nis|induk${PUPIL}?|santri)|(no|nomor)?stambuk|student(no|number|id)|admission(no|number)`,
  nisn: '(no|nomor)?nisn|(no|nomor)induksiswanasional',
  name: `nama(lengkap)?${PUPIL}?|(students?)?(full)?name`,
  class: '(nama)?(kelas|rombel)(saatini)?|kls|rombonganbelajar|(tingkat|kelas)rombel|class(name|room)?',
  dorm: '(nama)?asrama|dorm(itory)?|hostel|boardinghouse',
  room: 'kamar|room',
  halaqah: '(nama|kelompok)?halaq[ao]h?(group)?|kelompoktahfid?z',
  status: `status(${PUPIL}|keaktifan)?|studentstatus`,
  subject: '(nama)?(matapelajaran|mapel)|pelajaran|bidangstudi|subject',
  score: 'nilai(akhir|rapor|raport)?|angka|skor|(final)?(score|mark)',
  term: 'semester|term',
};

type StaffColumnKind = 'phone' | 'roles' | 'led' | 'taught';
export type ColumnKind = keyof typeof headings | StaffColumnKind;

/** A hint in brackets is left out, as in `Nama (sesuai ijazah)`. */
export const headingKey = (heading: string) => plainWords(heading.slice(0, 200).replace(/\(.*\)|\[.*\]/, ''));

export function columnFinder(sources: Partial<Record<ColumnKind, string>>) {
  const patterns = Object.entries(sources).map(
    ([kind, pattern]) => [kind as ColumnKind, new RegExp(`^(${pattern})$`)] as const,
  );
  return (heading: string): ColumnKind | undefined => {
    const key = headingKey(heading);
    return patterns.find(([, pattern]) => pattern.test(key))?.[0];
  };
}

export const columnKindOf = columnFinder(headings);

const BESIDE_THE_SUBJECTS = new RegExp(
  `^(${[
    '(no|nomor|nomer)(urut|absen|presensi|hp|peserta|ujian)?|number|id|index|nik|hp|wa|telp|telepon|phone|alamat|tingkat|umur|usia|age',
    '(kelas|kls)(diniyah|madin)|jk|lp|jeniskelamin|gender|sex|(tanggal|tgl|tempat|tahun).*|date|year',
    '(nilai)?(jumlah|jml|total|ratarata|rata2|rerata|average|avg|mean|sum)(nilai|score)?',
    'rank|rang?king|peringkat.*|predikat|kkm|ket|keterangan|catatan|deskripsi|notes?|remarks?|comments?',
    '[hsia]|hadir|sakit|i[zj]in|alp?[pfh]a|absen|absensi|(ketidak|ke)hadiran|tanpaketerangan',
  ].join('|')})$`,
);

/** A ledger's columns that hold numbers, but no subject's grades. */
export const isBesideTheSubjects = (heading: string): boolean =>
  BESIDE_THE_SUBJECTS.test(headingKey(heading));
