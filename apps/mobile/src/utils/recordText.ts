import {
  type AttendanceStatus,
  formatScore,
  type RecitationKind,
  type Role,
  staffRoles,
  type Student,
  termParts,
} from '@pesantren/contract';
import { type Amount, type Passage, spanOf, surahName, wholeDivisions } from '@pesantren/islamic/quran';
import { currentLanguage, t } from '../locales/translate';

/** `1.250` and `3,4` in Indonesian. */
export const numberText = (value: number): string => value.toLocaleString(currentLanguage());

export const scoreText = (score: number): string => formatScore(score, currentLanguage());

export { phoneText } from './phoneText';

export const pdfSizeText = (bytes: number): string => `PDF ${numberText(Math.ceil(bytes / 1000))} kB`;

/** The parts that are there, with dots between. */
export const joinWithDots = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** A student's name, with their number if another of the group has the same name. */
export const distinctName = ({ id, name, studentNo }: Student, group: readonly Student[]): string =>
  joinWithDots(name, group.some((other) => other.name === name && other.id !== id) && studentNo);

export const semesterText = (term: string): string =>
  t(termParts(term).isOdd ? 'records.oddTerm' : 'records.evenTerm');

/** `2026/2027 Ganjil` */
export const termText = (term: string): string => `${termParts(term).year} ${semesterText(term)}`;

export const rangeText = (first: number, last: number): string =>
  first === last ? `${first}` : `${first}–${last}`;

export const versesText = ({ fromVerse, toVerse }: Passage): string => rangeText(fromVerse, toVerse);

/** `Al-Baqarah 60–64` or `An-Naba' 31 – An-Nazi'at 15` */
export function surahsText(passage: Passage): string {
  const { surah, fromVerse, toSurah = surah, toVerse } = passage;
  return toSurah === surah
    ? `${surahName(surah)} ${versesText(passage)}`
    : `${surahName(surah)} ${fromVerse} – ${surahName(toSurah)} ${toVerse}`;
}

/** Like `surahsText`, but whole juz are `Juz 29–30`. */
export function passageText(passage: Passage): string {
  const juz = wholeDivisions('juz', spanOf(passage));
  return juz ? t('profile.recitation.juz', { number: rangeText(juz.first, juz.last) }) : surahsText(passage);
}

/** `1,5 juz`, `3 halaman` or `12 ayat` */
export const amountText = ({ unit, count }: Amount): string =>
  t(`recitation.amount.${unit}`, { count, number: numberText(count) });

export const recitationKindText = ({
  kind,
  isExam,
}: {
  kind?: RecitationKind;
  isExam?: boolean;
}): string | undefined => (isExam ? t('recitation.exam') : kind && t(`records.recitationKind.${kind}`));

export const attendanceLetter = (status: AttendanceStatus): string =>
  t(`records.attendance.${status}`).charAt(0);

export const staffRolesText = (held: readonly Role[]): string =>
  joinWithDots(...staffRoles.map((role) => held.includes(role) && t(`records.role.${role}`)));
