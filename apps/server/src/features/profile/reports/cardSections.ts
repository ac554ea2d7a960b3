import { attendanceRate, type CardPart, type Target, termParts } from '@pesantren/contract';
import { type Amount, amountOf, type Extent } from '@pesantren/islamic';
import { type Flow, type FlowCell, following, type Strip } from '../../../tools/printing/flow';
import { ink } from '../../../tools/printing/theme';
import { printedDate, printedNumber } from '../../../tools/printing/wording';
import type { CardContent } from './cardContent';

export interface Section {
  title: string;
  /** The column headings, which every page of the section repeats. */
  head?: Strip[];
  body: Strip[];
  /** Too short to open a page, where it would be the signatures' only company. */
  follows?: boolean;
}

export const BOXED = { boxed: true };
export const TABLE_HEAD = { ...BOXED, bold: true, fill: ink.tint };

const NOT_RECORDED = 'Belum tercatat';

const prose = (flow: Flow, title: string, cell: FlowCell): Section => ({
  title,
  body: flow.row([cell], { ...BOXED, padding: 4 }),
});

export const nothingRecorded = (flow: Flow, title: string): Section =>
  prose(flow, title, { text: 'Belum ada catatan pada semester ini.', color: ink.muted });

export const footnote = (flow: Flow, text: string): Strip[] =>
  following(flow.row([{ text }], { size: 7.5, color: ink.muted, padding: 2 }));

function figures(flow: Flow, title: string, values: Record<string, string>): Section {
  const cells = (texts: string[]): FlowCell[] => texts.map((text) => ({ text, align: 'center' }));
  return {
    title,
    head: flow.row(cells(Object.keys(values)), TABLE_HEAD),
    body: flow.row(cells(Object.values(values)), BOXED),
  };
}

const units = { juz: 'juz', pages: 'halaman', verses: 'ayat' };
const amountText = ({ count, unit }: Amount) => `${printedNumber(count)} ${units[unit]}`;

/** `1, 2, 3, 30` as `Juz 1–3, 30`. */
function juzText(numbers: readonly number[]): string {
  const starts = numbers.filter((juz) => !numbers.includes(juz - 1));
  const ends = numbers.filter((juz) => !numbers.includes(juz + 1));
  const runs = starts.map((first, index) => (first === ends[index] ? first : `${first}–${ends[index]}`));
  return runs.length ? `Juz ${runs.join(', ')}` : '–';
}

function attainment(learnt: Extent, { unit, count }: Target): string {
  if (learnt[unit] >= count) return 'Tercapai';
  if (!learnt.verses) return NOT_RECORDED;
  return `${Math.max(1, Math.floor((learnt[unit] * 100) / count))}% dari target`;
}

function memorisationSection(flow: Flow, { memorisation }: CardContent): Section[] {
  if (!memorisation) return [];
  const title = 'Hafalan Al-Qur’an';
  const { total, wholeJuz, passedJuz, learnt, sittings, target } = memorisation;
  if (!total.verses && !sittings && !target) return [nothingRecorded(flow, title)];
  const isInPages = target?.unit === 'pages';
  return [
    figures(flow, title, {
      ...(target && { Target: amountText(target) }),
      'Hafalan baru': sittings
        ? amountText(amountOf(isInPages ? { ...learnt, juz: 0 } : learnt))
        : NOT_RECORDED,
      ...(target ? { Capaian: attainment(learnt, target) } : { Setoran: `${printedNumber(sittings)} kali` }),
      'Jumlah hafalan': sittings || total.verses ? amountText(amountOf(total)) : NOT_RECORDED,
      'Juz selesai': juzText(wholeJuz),
      ...(passedJuz.length > 0 && { 'Lulus tasmi’': juzText(passedJuz) }),
    }),
  ];
}

function activitySection(flow: Flow, { activities, achievements }: CardContent): Section {
  const title = achievements.length ? 'Prestasi dan kegiatan' : 'Kegiatan';
  const cells = (activity?: CardContent['activities'][number]): FlowCell[] => [
    { text: activity?.title ?? '', align: 'left' },
    { text: activity ? `${activity.times} kali` : '', width: 52, align: 'center' },
  ];
  const body = [
    ...achievements.map(({ title: text, date }): FlowCell[] => [
      { text, bold: true, align: 'left' },
      { text: `Prestasi, ${printedDate(date)}`, width: 150, align: 'center' },
    ]),
    ...activities.flatMap((activity, index) =>
      index % 2 ? [] : [[...cells(activity), ...cells(activities[index + 1])]],
    ),
  ].flatMap((row) => flow.row(row, BOXED));
  return body.length ? { title, body } : nothingRecorded(flow, title);
}

const conductWords = { A: 'Sangat baik', B: 'Baik', C: 'Cukup', D: 'Perlu bimbingan' };

/** Conduct and attendance share one table, which often saves a page. */
function bearingSection(flow: Flow, { conduct, attendance, style }: CardContent): Section[] {
  const [hasConduct, hasDays] = [!style.leftOut.includes('conduct'), !style.leftOut.includes('attendance')];
  if (!hasConduct && !hasDays) return [];
  const days = (count: number) => (attendanceRate(attendance) ? `${count} hari` : NOT_RECORDED);
  const title = hasConduct ? `Sikap${hasDays ? ' dan kehadiran' : ''}` : 'Kehadiran';
  return [
    figures(flow, title, {
      ...(hasConduct && {
        'Akhlak dan adab': conduct ? `${conduct} (${conductWords[conduct]})` : 'Belum dinilai',
      }),
      ...(hasDays && {
        Hadir: days(attendance.present),
        Sakit: days(attendance.sick),
        Izin: days(attendance.permitted),
        'Tanpa keterangan': days(attendance.absent),
      }),
    }),
  ];
}

function noteSection(flow: Flow, { note }: CardContent): Section {
  const title = 'Catatan wali kelas';
  return note ? prose(flow, title, { text: note }) : nothingRecorded(flow, title);
}

function decisionSection(flow: Flow, { decision, student }: CardContent): Section {
  const section = (cell: FlowCell) => ({ ...prose(flow, 'Keputusan', cell), follows: true });
  if (!decision) return section({ text: 'Belum ditetapkan.', color: ink.muted });
  const text = {
    promoted: `Naik ke kelas ${decision.to}`,
    retained: `Tinggal di kelas ${decision.to || student.class || student.diniyah}`,
    graduated: 'Lulus',
    withdrawn: 'Tidak melanjutkan di pesantren ini',
  }[decision.outcome];
  return section({ text, bold: true, size: 10 });
}

/** What follows the grades. */
export function otherSections(flow: Flow, card: CardContent): Section[] {
  const part = (name: CardPart, section: typeof noteSection) =>
    card.style.leftOut.includes(name) ? [] : [section(flow, card)];
  return [
    ...memorisationSection(flow, card),
    ...part('activities', activitySection),
    ...bearingSection(flow, card),
    ...part('note', noteSection),
    ...(termParts(card.term).isOdd ? [] : part('decision', decisionSection)),
  ];
}
