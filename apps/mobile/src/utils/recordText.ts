import {
  type AttendanceStatus,
  formatScore,
  type Role,
  staffRoles,
  type Student,
  termParts,
} from '@pesantren/contract';
import { type Passage, surahName } from '@pesantren/islamic';
import { currentLanguage, t } from '../locales/translate';

/** `1.250` and `3,4` in Indonesian. */
export const numberText = (value: number): string => value.toLocaleString(currentLanguage());

export const scoreText = (score: number): string => formatScore(score, currentLanguage());

/** `0812…` for an Indonesian number. */
export const phoneText = (phone: string): string => phone.replace(/^\+62/, '0');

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

export const versesText = ({ fromVerse, toVerse }: Passage): string =>
  fromVerse === toVerse ? `${fromVerse}` : `${fromVerse}–${toVerse}`;

/** `Al-Baqarah 60–64` */
export const passageText = (passage: Passage): string => `${surahName(passage.surah)} ${versesText(passage)}`;

export const attendanceLetter = (status: AttendanceStatus): string =>
  t(`records.attendance.${status}`).charAt(0);

export const staffRolesText = (held: readonly Role[]): string =>
  joinWithDots(...staffRoles.map((role) => held.includes(role) && t(`records.role.${role}`)));
