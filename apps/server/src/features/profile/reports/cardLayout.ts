import { attendanceRate, averageScore, formatScore, hasPassed } from '@pesantren/contract';
import { amountOf } from '@pesantren/islamic';
import { Flow, type FlowCell } from '../../../tools/printing/flow';
import { Paper } from '../../../tools/printing/paper';
import { ink } from '../../../tools/printing/theme';
import { printedDate, printedNumber, printedTerm } from '../../../tools/printing/wording';
import type { CardContent } from './cardContent';

const NOT_RECORDED = 'Belum ada catatan pada semester ini.';
const tableHead = { bold: true, fill: ink.tint };

function drawHeading(flow: Flow, { school, student, term }: CardContent, edition: string): void {
  flow.row([{ text: school.name }], { size: 16, bold: true, color: ink.accent, align: 'center', padding: 0 });
  if (school.address)
    flow.row([{ text: school.address }], { size: 9, color: ink.muted, align: 'center', padding: 0 });
  flow.moveDown(6);
  flow.rule(ink.accent, 1.5);
  flow.row([{ text: `LAPORAN HASIL BELAJAR SANTRI${edition}` }], {
    size: 12,
    bold: true,
    align: 'center',
    padding: 8,
  });

  const fact = (label: string, text: string, width?: number): FlowCell[] => [
    { text: label, width: 62, color: ink.muted },
    { text: text || '–', width, bold: true, align: 'left' },
  ];
  flow.row([...fact('Nama', student.name), ...fact('Kelas', student.class, 110)], { padding: 1 });
  flow.row([...fact('NIS', student.studentNo), ...fact('Semester', printedTerm(term), 110)], { padding: 1 });
}

function startSection(flow: Flow, title: string): void {
  flow.moveDown(8);
  flow.keepTogether(66);
  flow.row([{ text: title }], { size: 10.5, bold: true, color: ink.accent });
}

const drawNothing = (flow: Flow) => flow.row([{ text: NOT_RECORDED }], { color: ink.muted });

function drawFigures(flow: Flow, figures: Record<string, string>): void {
  flow.row(
    Object.keys(figures).map((text) => ({ text })),
    { ...tableHead, align: 'center' },
  );
  flow.row(
    Object.values(figures).map((text) => ({ text })),
    { align: 'center', ruled: true },
  );
}

function drawGrades(flow: Flow, { scores, school: { passMark } }: CardContent): void {
  if (!scores.length) return drawNothing(flow);
  const cells = (
    place: string,
    subject: string,
    score: string,
    verdict: string,
    color?: string,
  ): FlowCell[] => [
    { text: place, width: 34, align: 'right' },
    { text: subject, align: 'left' },
    { text: score, width: 70, align: 'center', bold: true, color },
    { text: verdict, width: 140, color },
  ];
  flow.row(
    cells('No', 'Mata pelajaran', 'Nilai', `Keterangan (KKM ${formatScore(passMark, 'id')})`),
    tableHead,
  );
  scores.forEach(({ subject, score, passMark: own }, index) => {
    const [verdict, color] = hasPassed(score, own ?? passMark)
      ? ['Tuntas', ink.text]
      : ['Belum tuntas', ink.alert];
    flow.row(
      cells(
        String(index + 1),
        subject,
        formatScore(score, 'id'),
        own === undefined ? verdict : `${verdict} (KKM ${formatScore(own, 'id')})`,
        color,
      ),
      {
        ruled: true,
        padding: 1.5,
      },
    );
  });
  const average = averageScore(scores.map(({ score }) => score));
  flow.row(cells('', 'Rata-rata', formatScore(average, 'id'), ''), { bold: true, ruled: true });
}

function drawAttendance(flow: Flow, { attendance }: CardContent): void {
  const rate = attendanceRate(attendance);
  if (!rate) return drawNothing(flow);
  const sessions = (count: number) => `${printedNumber(count)} sesi`;
  drawFigures(flow, {
    Hadir: sessions(attendance.present),
    Sakit: sessions(attendance.sick),
    Izin: sessions(attendance.permitted),
    Alpa: sessions(attendance.absent),
    Kehadiran: `${rate.percent}%`,
  });
}

function drawMemorisation(flow: Flow, { memorisation }: CardContent): void {
  const { juz, verses, wholeJuz, newVerses, sittings } = memorisation;
  if (!verses && !sittings) return drawNothing(flow);
  drawFigures(flow, {
    'Jumlah hafalan':
      amountOf(memorisation).unit === 'juz'
        ? `${printedNumber(juz)} juz (${printedNumber(verses)} ayat)`
        : `${printedNumber(verses)} ayat`,
    'Juz yang selesai': wholeJuz.length ? `Juz ${wholeJuz.join(', ')}` : '–',
    'Hafalan baru': `${printedNumber(newVerses)} ayat`,
    'Setoran semester ini': `${printedNumber(sittings)} kali`,
  });
}

function drawActivities(flow: Flow, { activities }: CardContent): void {
  if (!activities.length) return drawNothing(flow);
  const cells = (activity?: CardContent['activities'][number]): FlowCell[] => [
    { text: activity?.title ?? '', align: 'left' },
    { text: activity ? `${activity.times} kali` : '', width: 56, color: ink.muted },
  ];
  for (let index = 0; index < activities.length; index += 2)
    flow.row([...cells(activities[index]), ...cells(activities[index + 1])], { ruled: true, padding: 1.5 });
}

const drawNote = (flow: Flow, { note }: CardContent) =>
  note ? flow.row([{ text: note }]) : drawNothing(flow);

function drawSignatures(flow: Flow, date: string): void {
  const signers = ['Orang tua / wali', 'Wali kelas', 'Pimpinan pesantren'];
  const row = (texts: string[]) =>
    flow.row(
      texts.map((text) => ({ text })),
      { align: 'center', padding: 0 },
    );
  flow.moveDown(12);
  flow.keepTogether(80);
  row(['', '', printedDate(date)]);
  row(signers);
  flow.moveDown(36);
  row(signers.map(() => `(${'.'.repeat(48)})`));
}

const sections = {
  'A. Nilai akademik': drawGrades,
  'B. Kehadiran': drawAttendance,
  'C. Hafalan Al-Qur’an': drawMemorisation,
  'D. Kegiatan': drawActivities,
  'E. Catatan wali kelas': drawNote,
};

export interface CardOrder {
  content: CardContent;
  /** A draft and a correction say so in their title. */
  revision: number | 'draft';
  now: string;
  today: string;
}

export async function drawCard({ content, revision, now, today }: CardOrder): Promise<Buffer> {
  const title = `Rapor ${printedTerm(content.term)} · ${content.student.studentNo} · ${content.student.name}`;
  const paper = await Paper.open(title, now);
  const flow = new Flow(paper);
  drawHeading(flow, content, revision === 'draft' ? ' (DRAF)' : revision > 1 ? ` (REVISI ${revision})` : '');
  for (const [heading, draw] of Object.entries(sections)) {
    startSection(flow, heading);
    draw(flow, content);
  }
  drawSignatures(flow, today);
  flow.addFooters(title);
  return paper.finish();
}
