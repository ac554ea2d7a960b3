import { type AssessmentKind, limits } from '@pesantren/contract';
import type { SheetRow } from '../../../tools/spreadsheets/sheet';
import { headingKey, plainWords, withPlainDashes } from '../../students/import/headings';

const whole = (...patterns: string[]) => new RegExp(`^(${patterns.join('|')})$`);

const BESIDE_THE_SUBJECTS = whole(
  '(no|nomor|nomer)(urut|absen|presensi|hp|peserta|ujian)?|number|index|hp|wa|telp|telepon|phone|alamat|tingkat|umur|usia|age',
  '(id|kode)(siswa|santri|guru|kelas|mapel|rombel|nilai)|(siswa|santri|guru|student|teacher|user)id|(nama)?(guru|pengajar|pengampu)(mapel)?',
  '(kelas|kls)(diniyah|madin)|jk|lp|jeniskelamin|gender|sex|(tanggal|tgl|tempat|tahun).*|date|year|smt|jp|bobot',
  '(nilai)?(jumlah|jml|jlh|total|ratarata|rata2|rerata).*|(average|avg|mean|sum)(nilai|score)?|nilaiter(tinggi|endah)',
  'rank|rang?king.*|peringkat.*|pred(ikat)?|huruf|kkm.*|kktp|kbm|ket|keterangan|catatan|deskripsi.*|notes?|remarks?|comments?',
  '[hsia]|hadir|sakit|i[zj]in|alp?[pfh]a|absen|absensi|(ketidak|ke)hadiran|tanpaketerangan',
);
const IDENTIFIER =
  /(^|[^\p{L}])(id|uuid|kode|code|nip|niy|nuptk|npk|nik|npsn|nsm)([^\p{L}]|$)|^(no|nomor)[^\p{L}]/iu;

/** A ledger's columns that hold numbers, but no subject's grades. */
export const isBesideTheSubjects = (heading: string): boolean =>
  BESIDE_THE_SUBJECTS.test(headingKey(heading)) || IDENTIFIER.test(heading.slice(0, limits.nameLength));

const TEST = '(ujian|ulangan|penilaian|sumatif|asesmen|assessment|asesmensumatif|imtihan)';
const SHORT_PARTS = whole('[pk]|(uh|ph|tp)\\d*|uts|pts|sts|uas|pas|sas|pat|na');

/**
 * What a heading under a subject can say. `grade` is the term's grade, `plain` says only that it is a score, and
 * an `aspect` is a grade for one side of the subject, such as knowledge (P) or skill (K).
 */
const roles = {
  grade: whole(
    'n?akhir|nilaiakhir(semester|rapor|raport)?|na|nr|(nilai)?(rapor|raport|rapot)|hpa|final(score|mark|grade)',
  ),
  plain: whole('n|nilai|nil|angka|nilaiangka|skor|score|mark|grade'),
  mean: whole('(nilai)?(ratarata|rata2|rerata|rt2)(nilai)?|average|avg|mean'),
  aspect: whole(
    '(nilai|n|na)?(p|k|peng|pengetahuan|ketr|ktr|keter|ke?te?rampilan|ki[34]|kognitif|psikomotor(ik)?|knowledge|skills?)',
  ),
  midterm: whole(`(nilai|n|h)?(uts|pts|sts|asts|ats|mid(term|semester)?|${TEST}?tengahsemester)`),
  final: whole(
    `(nilai|n|h)?(uas|pas|sas|asas|aas|pat|sat|asat|ukk|${TEST}(akhir)?(semester|tahun)|${TEST}akhir|akhirsemester|final(exam|test)?)`,
  ),
  daily: whole(
    `(nilai|n|h)?(uh|ph|nh|tp|kd|lm|slm|bab|materi|tugas|tgs|kuis|quiz|formatif|${TEST}(harian|lingkupmateri)?|harian|daily|praktik|praktek|proyek|projek|portofolio|lisan|tulis|tertulis|(non)?test?)(ke)?(\\d*|i{1,3}|iv|vi{0,3})`,
    '[tsfu]?\\d{1,2}',
  ),
};
export type ScoreRole = keyof typeof roles;

export const roleOf = (label: string): ScoreRole | undefined =>
  (Object.keys(roles) as ScoreRole[]).find((role) =>
    [plainWords(label), headingKey(label)].some((key) => roles[role].test(key)),
  );

export const assessmentKindOf = (labels: readonly string[]): AssessmentKind =>
  labels.map(roleOf).find((role) => role === 'midterm' || role === 'final') ?? 'daily';

const GROUP_OF_SUBJECTS = whole(
  '(nilai)?(matapelajaran|mapel|pelajaran|bidangstudi|subjects?)(umum|agama|diniyah|wajib|pilihan|pondok)?',
  'kelompok.*|muatan(lokal|nasional)|mulok|(daftar|rekap|leger|legger|hasil).*|aspek(penilaian)?|semester.*',
);

/** A heading that says nothing about which subject or which score stands under it. */
export const isFiller = (label: string): boolean =>
  GROUP_OF_SUBJECTS.test(headingKey(label)) || !plainWords(withoutDecoration(label));

const DECORATIONS = [
  /[([]?\b(kkm|kktp|kbm)\b\s*[:=.-]?\s*\d+([.,]\d+)?\s*[)\]]?/gi,
  /[([]\s*([\d\s.,-]{2,}|\d+ ?(%|jp|sks)|(ust|ustadz|ustadzah|ustaz|guru|bpk|bapak|ibu|pak|bu)\b[^)\]]*)[)\]]/gi,
  /^(\d{1,2}[.)]|\d{1,2} -)\s*(?=\p{L})/u,
  /^(nilai|mapel|mata pelajaran)[\s:_-]+(?=\p{L})/iu,
  /^[\s*:,/|-]+|[\s*:,/|-]+$/g,
];

/** `Fikih` from `1. Fikih (KKM 75)`. Other brackets stay, since `Matematika (Peminatan)` is a subject of its own. */
export const withoutDecoration = (label: string): string =>
  DECORATIONS.reduce((text, pattern) => text.replace(pattern, ''), withPlainDashes(label.slice(0, 200)));

/** `UTS Fikih` and `Fikih (P)` as a subject and its part. A long word may belong to the name: `Praktik Ibadah`. */
export function splitPart(label: string, isSubject: (text: string) => boolean): string[] {
  const words = withoutDecoration(label)
    .split(/[\s_()/:]+|-(?![\p{L}]{4})/u)
    .filter((word) => plainWords(word));
  for (let at = 1; at < words.length; at++) {
    const [start, end] = [words.slice(0, at).join(' '), words.slice(at).join(' ')];
    for (const [subject, part] of [[start, end] as const, [end, start] as const]) {
      if (!roleOf(part) || /^\d+$/.test(part) || roleOf(subject)) continue;
      if (isSubject(subject) || SHORT_PARTS.test(plainWords(part))) return [subject, part];
    }
  }
  return [label];
}

const SUBJECT_LABEL =
  /(?:^|[\t|,;-] ?)(?:nama )?(?:mata ?pelajaran|mapel|bidang studi|pelajaran|subject)\b[\s:=-]*([^\t|;]*)/i;
const SUBJECT_IN_SENTENCE = /\bnilai\b.*\b(?:mata ?pelajaran|mapel)\b[\s:=-]*([^\t|;]*)/i;
const NEXT_FACT = /[\s,(/-]*\b(kelas|semester|tahun|guru|kkm)\b.*/i;

/** The subject that a title such as `Mapel : Fikih` names, in one cell or in several. */
export function subjectInTitles(titles: readonly SheetRow[]): string | undefined {
  for (const { cells } of titles) {
    const line = withPlainDashes(cells.filter(Boolean).join('\t').slice(0, limits.textLength));
    const typed = (SUBJECT_LABEL.exec(line) ?? SUBJECT_IN_SENTENCE.exec(line))?.[1] ?? '';
    const name = withoutDecoration(typed.replace(NEXT_FACT, ''));
    if (/\p{L}/u.test(name) && !/^(semua|all)\b/i.test(name)) return name;
  }
  return undefined;
}

/** Short names that every school uses. It is a closed list: `BI` could be either of two languages. */
const shortNames: [RegExp, string][] = [
  [/^(b|bhs|bah|bs)[\s._-]+/, 'bahasa '],
  [/\b(ind|indo)$/, 'indonesia'],
  [/\b(ing|ingg)$/, 'inggris'],
  [/^(mtk|mat|mate|matem|mtmk)$/, 'matematika'],
  [/^ipa$/, 'ilmu pengetahuan alam'],
  [/^ips$/, 'ilmu pengetahuan sosial'],
  [/^ski$/, 'sejarah kebudayaan islam'],
  [/^pai$/, 'pendidikan agama islam'],
  [/^(p?pkn|pendidikan kewarganegaraan)$/, 'pendidikan pancasila dan kewarganegaraan'],
  [/^(penjas|penjaskes|penjasorkes)$/, 'pjok'],
];

export const spelledOut = (name: string): string =>
  shortNames.reduce(
    (text, [short, full]) => text.replace(short, full),
    name.toLowerCase().replace(/\.$/, ''),
  );
