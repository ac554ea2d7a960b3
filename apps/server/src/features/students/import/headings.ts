/** `NIS*`, `N I S` and ` Nis (wajib)` are one heading. */
export const plainWords = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export const withPlainDashes = (text: string): string => text.replace(/[\p{Pd}\u2212\u2043\u2500]/gu, '-');

/** A dash is how offices write "none". */
export function valueIn(cells: readonly string[], index: number): string {
  const cell = cells[index] ?? '';
  return /^(-+|n\/a|nan|null)$/i.test(withPlainDashes(cell)) ? '' : cell;
}

const PUPIL = '(santri|santriwati|siswa|murid|pesertadidik)';

const NIS = `(nis(lokal|m|madrasah|sekolah|pondok|${PUPIL})?|nipd|(no|nomor|nomer)(nis|induk${PUPIL}?(lokal|madrasah|sekolah|pondok)?|santri)|induk|(no|nomor)?stambuk|student(no|number|id)|admission(no|number))`;
const NISN = '((no|nomor)?nisn|((no|nomor)induk(siswa)?|nis)nasional)';

const headings = {
  studentNo: NIS,
  nisn: NISN,
  bothNumbers: `${NIS}(dan|atau)?${NISN}|${NISN}(dan|atau)?${NIS}`,
  name: `nama(lengkap)?${PUPIL}?|(students?)?(full)?name`,
  class:
    '(nama)?(kelas|rombel)(saatini|formal)?|kls|rombonganbelajar|(tingkat|kelas)rombel|class(name|room)?',
  dorm: '(nama)?asrama|dorm(itory)?|hostel|boardinghouse',
  room: 'kamar|room',
  halaqah: '(nama|kelompok)?halaq[ao]h?(group)?|kelompoktahfid?z',
  status: `status(${PUPIL}|keaktifan)?|studentstatus`,
  subject: '(nama)?(matapelajaran|mapel)|pelajaran|bidangstudi|subject',
  score: 'nilai(akhir|rapor|raport)?|angka|skor|(final)?(score|mark)',
  term: 'semester|term',
};

export const isColumnKind = (word: string): word is keyof typeof headings => Object.hasOwn(headings, word);

type StaffColumnKind = 'phone' | 'roles' | 'led' | 'taught';
export type ColumnKind = keyof typeof headings | StaffColumnKind;

/** A hint in brackets is left out, as in `Nama (sesuai ijazah)`. */
export const headingKey = (heading: string) => plainWords(heading.slice(0, 200).replace(/\(.*\)|\[.*\]/, ''));

export function columnFinder(sources: Partial<Record<ColumnKind, string>>) {
  const patterns = Object.entries(sources).map(
    ([kind, pattern]) => [kind as ColumnKind, new RegExp(`^(${pattern})$`)] as const,
  );
  return (heading: string): ColumnKind | undefined => {
    // `NIS (NISN)` is more than a hint.
    const keys = [plainWords(heading.slice(0, 200)), headingKey(heading)];
    return keys.flatMap((key) => patterns.find(([, pattern]) => pattern.test(key))?.[0] ?? [])[0];
  };
}

export const columnKindOf = columnFinder(headings);

const MERE_GROUP = new RegExp(`^(no|nomor|nomer|(data|biodata|identitas)(diri|pribadi)?${PUPIL}?|${PUPIL})$`);

/** A heading over several columns that adds nothing to theirs. */
export const isMereGroup = (heading: string): boolean =>
  MERE_GROUP.test(headingKey(heading)) || /^(no|nomor|nomer)induk/.test(headingKey(heading));

/** What stands under such a heading is not the student's own. */
export const isAboutOthers = (heading: string): boolean =>
  /(^|[^a-z])(ayah|bapak|ibu|wali|orang ?tua|ortu|saudara|guru|asal|father|mother|guardian|parent)s?([^a-z]|$)/i.test(
    heading.slice(0, 200).replace(/\(.*\)/, ''),
  );
